import { once } from 'node:events';
import { createServer, type IncomingMessage, type Server, type ServerResponse } from 'node:http';
import type { AddressInfo } from 'node:net';
import { createHttpWeatherSource } from '../../adapters/weather/httpWeatherSource';

const QUERY = [
  45.764043,
  4.835659,
  Date.parse('2027-01-07T10:17:00+01:00'),
  Date.parse('2027-01-09T00:30:00+01:00'),
] as const;

const BODY = JSON.stringify({
  latitude: 45.76,
  hourly: {
    time: [1799280000, 1799283600],
    pressure_msl: [1016.4, null],
    temperature_2m: [2.1, 1.8],
    relative_humidity_2m: [88, 90],
    european_aqi: [27, null],
  },
});

let server: Server;

async function startServer(
  sendResponse = (response: ServerResponse): unknown => response.end(BODY),
) {
  const requests: IncomingMessage[] = [];
  server = createServer((request, response) => {
    requests.push(request);
    sendResponse(response);
  });
  await once(server.listen(0, '127.0.0.1'), 'listening');
  const baseUrl = `http://127.0.0.1:${(server.address() as AddressInfo).port}`;
  const source = createHttpWeatherSource({
    weatherBaseUrl: baseUrl,
    airQualityBaseUrl: `${baseUrl}/air/`,
  });
  return { source, requests };
}

afterEach(() => {
  jest.restoreAllMocks();
  server.closeAllConnections();
  server.close();
});

describe('the request', () => {
  it('for weather has only rounded coordinates and whole UTC days', async () => {
    const { source, requests } = await startServer();

    await source.getHourlyWeather(...QUERY);

    expect(requests.map(({ method, url }) => `${method} ${url}`)).toEqual([
      'GET /v1/forecast?latitude=45.76&longitude=4.84&hourly=pressure_msl,temperature_2m,relative_humidity_2m&start_date=2027-01-07&end_date=2027-01-08&timeformat=unixtime',
    ]);
  });

  it('for air quality goes to its own base URL', async () => {
    const { source, requests } = await startServer();

    await source.getAirQuality(...QUERY);

    expect(requests.map(({ method, url }) => `${method} ${url}`)).toEqual([
      'GET /air/v1/air-quality?latitude=45.76&longitude=4.84&hourly=european_aqi&start_date=2027-01-07&end_date=2027-01-08&timeformat=unixtime',
    ]);
  });

  it('has no header that identifies the app or the user', async () => {
    const { source, requests } = await startServer();

    await source.getHourlyWeather(...QUERY);

    expect(requests[0].headers).toEqual({
      host: expect.stringMatching(/^127\.0\.0\.1:/),
      connection: 'keep-alive',
      accept: '*/*',
      'accept-encoding': expect.any(String),
      'accept-language': '*',
      'cache-control': 'no-store',
      'sec-fetch-mode': 'cors',
      'user-agent': 'fetch',
    });
  });
});

describe('the response', () => {
  it('becomes weather samples that keep their null values', async () => {
    const { source } = await startServer();

    expect(await source.getHourlyWeather(...QUERY)).toEqual([
      { timestampMs: 1799280000000, pressureHpa: 1016.4, tempC: 2.1, humidity: 88 },
      { timestampMs: 1799283600000, pressureHpa: null, tempC: 1.8, humidity: 90 },
    ]);
  });

  it('becomes air quality samples', async () => {
    const { source } = await startServer();

    expect(await source.getAirQuality(...QUERY)).toEqual([
      { timestampMs: 1799280000000, aqi: 27 },
      { timestampMs: 1799283600000, aqi: null },
    ]);
  });

  it('gives null values for a variable that it lacks', async () => {
    const { source } = await startServer((response) => response.end('{"hourly":{"time":[3600]}}'));

    expect(await source.getAirQuality(...QUERY)).toEqual([{ timestampMs: 3600000, aqi: null }]);
  });

  it.each<[string, (response: ServerResponse) => unknown]>([
    ['status 400', (response) => response.writeHead(400).end('{"error":true,"reason":"range"}')],
    ['status 429', (response) => response.writeHead(429).end()],
    ['status 503', (response) => response.writeHead(503).end(BODY)],
    ['truncated JSON', (response) => response.end(BODY.slice(0, 60))],
    ['JSON of another shape', (response) => response.end('{"hourly":{"time":["2027-01-07"]}}')],
    ['a dropped connection', (response) => response.destroy()],
  ])('is null for %s', async (_, sendResponse) => {
    const { source } = await startServer(sendResponse);

    expect(await source.getHourlyWeather(...QUERY)).toBeNull();
  });

  it.each<[string, (response: ServerResponse) => unknown]>([
    ['headers', () => undefined],
    ['rest of the body', (response) => response.write(BODY.slice(0, 60))],
  ])('is null when the 8 s timeout expires before the %s', async (_, sendResponse) => {
    const { source } = await startServer(sendResponse);
    const shortSignal = AbortSignal.timeout(200);
    const createSignal = jest.spyOn(AbortSignal, 'timeout').mockReturnValue(shortSignal);

    expect(await source.getHourlyWeather(...QUERY)).toBeNull();
    expect(createSignal).toHaveBeenCalledWith(8_000);
  });
});
