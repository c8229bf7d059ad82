import { readFileSync } from 'node:fs';
import { AppRegistry, Linking } from 'react-native';
import { surfacesModule } from '../../../../modules/accalmie-surfaces';
import { registerStartRequestTask } from '../../../adapters/surfaces/startRequestTask';
import { createSurfaceBridge } from '../../../adapters/surfaces/surfaceBridge';
import { yieldToEventLoop } from '../../../services/yieldToEventLoop';

jest.mock('react-native', () => ({
  AppRegistry: { registerHeadlessTask: jest.fn() },
  Linking: { getInitialURL: jest.fn(), addEventListener: jest.fn() },
}));
jest.mock('../../../../modules/accalmie-surfaces', () => ({
  surfacesModule: { addListener: jest.fn(), publishState: jest.fn() },
}));

const SERVICE_PATH =
  'modules/accalmie-surfaces/android/src/main/java/com/accalmie/surfaces/StartRequestService.kt';

async function addLinkListener(initialUrl) {
  const listener = jest.fn();
  Linking.getInitialURL.mockResolvedValue(initialUrl);
  createSurfaceBridge().addStartLinkListener(listener);
  await yieldToEventLoop();
  return listener;
}

it('reports the start link that launched the app', async () => {
  expect(await addLinkListener('accalmie://start')).toHaveBeenCalledTimes(1);
});

it.each([
  ['accalmie://start', 1],
  ['accalmie://settings', 0],
])('reports the URL %s %i time(s) while the app runs', async (url, expectedCount) => {
  const listener = await addLinkListener(null);
  const [, emitUrl] = Linking.addEventListener.mock.lastCall;

  emitUrl({ url });

  expect(listener).toHaveBeenCalledTimes(expectedCount);
});

it('calls a new request listener, since a request can precede it', () => {
  const listener = jest.fn();

  createSurfaceBridge().addRequestListener(listener);

  expect(listener).toHaveBeenCalledTimes(1);
});

it('publishes the state as JSON', async () => {
  await createSurfaceBridge().publishState({ openAttackStartMs: 1000, handledRequestIds: ['a'] });

  expect(surfacesModule.publishState).toHaveBeenCalledWith(
    '{"openAttackStartMs":1000,"handledRequestIds":["a"]}',
  );
});

it('registers the headless task under the key that the Android service starts', () => {
  registerStartRequestTask(jest.fn());

  const [taskKey] = AppRegistry.registerHeadlessTask.mock.lastCall;
  expect(readFileSync(SERVICE_PATH, 'utf8')).toContain(`taskKey = "${taskKey}"`);
});
