import { screen } from '@testing-library/react-native';
import { createBackupDependencies } from '../../../test/backupFixtures';
import { openTab, pressButton, pressSteps, renderApp } from '../../../test/renderApp';
import { buildPatientJournal } from '../../../test/reportJournals';
import { listScreenPaths } from '../../../test/screenPaths';
import { createHttpWeatherSource } from '../../adapters/weather/httpWeatherSource';
import { getTranslator } from '../../i18n';

const screenPaths = listScreenPaths(getTranslator('en'));

/** Replaces every network API of the runtime, and returns the list of requested URLs. */
function recordRequestUrls() {
  const urls: string[] = [];
  global.fetch = async (url) => {
    urls.push(url);
    return { ok: true, json: async () => ({ hourly: { time: [] } }) };
  };
  global.XMLHttpRequest = jest.fn(() => ({ open: (_method, url) => urls.push(url) }));
  global.WebSocket = jest.fn((url) => urls.push(url));
  return urls;
}

async function openScreen({ steps }) {
  while (screen.queryByRole('button', { name: 'Back' })) {
    await pressButton('Back');
  }
  await openTab('Home');
  await pressSteps(steps);
}

it('requests only weather and air quality during a full run', async () => {
  const urls = recordRequestUrls();
  const dependencies = await createBackupDependencies(buildPatientJournal('episodic'));
  const weather = createHttpWeatherSource({
    weatherBaseUrl: 'https://weather.invalid',
    airQualityBaseUrl: 'https://weather.invalid',
  });
  await renderApp({ ...dependencies, weather });

  for (const screenPath of Object.values(screenPaths)) {
    await openScreen(screenPath);
  }
  await openScreen(screenPaths.Reports);
  await pressButton('Preview the report');
  await pressButton('Share the PDF');
  await openScreen(screenPaths.Export);
  await pressButton('Export and share');
  await screen.findByRole('button', { name: 'Export and share' });
  await openScreen(screenPaths.Backup);
  await pressButton('Back up now');
  await screen.findByText('Backup saved and checked');

  expect(new Set(urls.map((url) => url.split('?')[0]))).toEqual(
    new Set(['https://weather.invalid/v1/forecast', 'https://weather.invalid/v1/air-quality']),
  );
});
