import assert from 'node:assert/strict';
import { readFileSync } from 'node:fs';
import path from 'node:path';
import { listExpoModules, type NativeChecks } from './project';
import { readPlist, readTargets, type TargetSummary } from './xcodeTargets';

const APP_GROUPS = { 'com.apple.security.application-groups': ['group.com.accalmie.app'] };

const EXPECTED_TARGETS: Record<string, TargetSummary> = {
  Accalmie: {
    bundleId: 'com.accalmie.app',
    deploymentTarget: 'iOS 16.4',
    embeddedProducts: ['AccalmieWatch.app', 'AccalmieWidget.appex'],
    sourceDirectories: ['Store', 'app', 'shared'],
    entitlements: { ...APP_GROUPS, 'com.apple.developer.healthkit': true },
  },
  AccalmieWidget: {
    bundleId: 'com.accalmie.app.widget',
    deploymentTarget: 'iOS 18.0',
    embeddedProducts: [],
    sourceDirectories: ['Store', 'shared', 'shared-widget', 'widget'],
    entitlements: APP_GROUPS,
  },
  AccalmieWatch: {
    bundleId: 'com.accalmie.app.watch',
    deploymentTarget: 'watchOS 11.0',
    embeddedProducts: ['AccalmieWatchWidget.appex'],
    sourceDirectories: ['Store', 'shared', 'watch'],
    entitlements: APP_GROUPS,
  },
  AccalmieWatchWidget: {
    bundleId: 'com.accalmie.app.watch.widget',
    deploymentTarget: 'watchOS 11.0',
    embeddedProducts: [],
    sourceDirectories: ['Store', 'shared', 'shared-widget', 'watch-widget'],
    entitlements: APP_GROUPS,
  },
};

const EXPECTED_PURPOSE_KEYS = [
  'NSFaceIDUsageDescription',
  'NSHealthShareUsageDescription',
  'NSHealthUpdateUsageDescription',
  'NSLocationWhenInUseUsageDescription',
  'NSMotionUsageDescription',
];

function readPurposeStrings(projectRoot: string): Record<string, unknown> {
  const entries = Object.entries(readPlist(projectRoot, 'Accalmie/Info.plist')).filter(
    // expo-dev-client adds the local network key, and removes it from release builds.
    ([key]) => key.endsWith('UsageDescription') && key !== 'NSLocalNetworkUsageDescription',
  );
  return Object.fromEntries(entries);
}

function readLocalizedStrings(projectRoot: string, language: string): Record<string, string> {
  const filePath = `ios/Accalmie/Supporting/${language}.lproj/InfoPlist.strings`;
  const content = readFileSync(path.join(projectRoot, filePath), 'utf8');
  const matches = [...content.matchAll(/^(\w+) = "(.+)";$/gm)];
  return Object.fromEntries(matches.map((match) => match.slice(1)));
}

export const IOS_CHECKS: NativeChecks = {
  'iOS targets, embedding, bundle ids, sources and entitlements'(projectRoot) {
    assert.deepEqual(readTargets(projectRoot), EXPECTED_TARGETS);
  },

  'iOS purpose strings in English'(projectRoot) {
    const purposeStrings = readPurposeStrings(projectRoot);
    assert.deepEqual(Object.keys(purposeStrings), EXPECTED_PURPOSE_KEYS);
    assert.deepEqual(readLocalizedStrings(projectRoot, 'en'), purposeStrings);
  },

  'iOS purpose strings in French'(projectRoot) {
    const englishStrings = readPurposeStrings(projectRoot);
    const translatedKeys = Object.entries(readLocalizedStrings(projectRoot, 'fr'))
      .filter(([key, text]) => text !== englishStrings[key])
      .map(([key]) => key);
    assert.deepEqual(translatedKeys, EXPECTED_PURPOSE_KEYS);
  },

  'iOS background modes'(projectRoot) {
    const { UIBackgroundModes } = readPlist(projectRoot, 'Accalmie/Info.plist');
    assert.deepEqual(UIBackgroundModes, ['fetch', 'processing']);
  },

  'iOS local modules, including the backup exclusion'(projectRoot) {
    const classNames = listExpoModules(projectRoot, 'apple')
      .filter(({ packageName }) => packageName.startsWith('accalmie-'))
      .flatMap(({ modules = [], appDelegateSubscribers = [] }) => [
        ...modules.map((module) => module.class),
        ...appDelegateSubscribers,
      ]);
    assert.deepEqual(classNames, [
      'AccalmieStorageModule',
      'SurfacesModule',
      'SurfacesAppDelegateSubscriber',
    ]);
  },
};
