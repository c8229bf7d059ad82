export type FakeWeatherSource = object;

export function createFakeWeatherSource(): FakeWeatherSource {
  return {};
}
