import { registerRootComponent } from 'expo';
import { createElement } from 'react';
import { enableScreens } from 'react-native-screens';
import { createDevEnvironment } from './createDevEnvironment';
import { DevApp } from './DevApp';

// On by default on a phone. In a browser it keeps inactive routes out of the tab order.
enableScreens();

// Hermes has no scheduler.yield. With Chromium's, key derivation would run ahead of every other task.
Object.assign(globalThis, { scheduler: undefined });

const environment = createDevEnvironment();

registerRootComponent(() => createElement(DevApp, { environment }));
