import createConfig from '../../app.config';

function createExtra(variables) {
  jest.replaceProperty(process, 'env', variables);
  return createConfig().extra;
}

afterEach(() => jest.restoreAllMocks());

it('passes the weather settings to the app', () => {
  const extra = createExtra({
    WEATHER_BASE_URL: 'https://weather.example',
    AIR_QUALITY_BASE_URL: 'https://air.example',
    WEATHER_ATTRIBUTION: 'Weather data by Example',
  });

  expect(extra).toMatchObject({
    weatherBaseUrl: 'https://weather.example',
    airQualityBaseUrl: 'https://air.example',
    weatherAttribution: 'Weather data by Example',
  });
});

it('defaults the air quality URL to the weather URL', () => {
  const extra = createExtra({ WEATHER_BASE_URL: 'https://weather.example' });

  expect(extra.airQualityBaseUrl).toBe('https://weather.example');
});

it('accepts a missing weather URL outside production', () => {
  expect(createExtra({}).weatherBaseUrl).toBeUndefined();
});

it.each([undefined, ''])('fails a production build whose weather URL is %p', (url) => {
  const variables = { EAS_BUILD_PROFILE: 'production', WEATHER_BASE_URL: url };

  expect(() => createExtra(variables)).toThrow(
    'WEATHER_BASE_URL must be set for a production build',
  );
});

it.each([
  ['WEATHER_BASE_URL', 'weather.example'],
  ['WEATHER_BASE_URL', 'https://'],
  ['AIR_QUALITY_BASE_URL', 'http://air.example'],
])('rejects %s=%s', (variableName, value) => {
  expect(() => createExtra({ [variableName]: value })).toThrow(
    `${variableName} must be an https:// URL, got "${value}"`,
  );
});
