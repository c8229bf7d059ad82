export const context = {
  title: 'Context',
  sources: { weather: 'Weather', health: 'Health', cycle: 'Cycle' },
  unknownValue: 'Unknown',
  units: {
    hPa: '{{value}}\u00a0hPa',
    celsius: '{{value}}\u00a0°C',
    milliseconds: '{{value}}\u00a0ms',
    bpm: '{{value}}\u00a0bpm',
    kcal: '{{value}}\u00a0kcal',
  },
  missing: {
    badge: 'Missing data',
    fields: 'Missing: {{fieldNames}}',
    separator: '; ',
    sources: {
      weather: 'No pressure, weather or air quality',
      health: 'No sleep, heart or activity data',
      cycle: 'No cycle day',
    },
    reasons: {
      weatherUnconfigured: 'This version of Accalmie has no weather service.',
      weatherOff: 'Weather is turned off. Turn it on to record it from now on.',
      weatherNoPermission: 'Allow your approximate location to record the weather from now on.',
      weatherPending:
        'Not received yet. Open Accalmie before {{deadline}}, with a connection and location on, and it will be added.',
      weatherFinal:
        'Accalmie could not get it in time, or does not know where you were when this attack began.',
      healthPending:
        'This is added when it arrives from {{storeName}}. If it does not, check that Accalmie has access and that your watch records it.',
      healthFinal: 'Data is no longer added to an attack that is more than 90 days old.',
      noPeriodStart: 'Add the first day of the cycle in which this attack began.',
    },
    open: { DataSources: 'Open data sources', Cycle: 'Open cycle' },
  },
  pressure: {
    title: 'Air pressure',
    past: 'Past 24\u00a0h',
    now: 'Now',
    forecast: 'Next 24\u00a0h',
    time: 'Time',
    summary:
      'Air pressure is {{current}}. Change over the past 24 hours: {{past}}. Forecast change over the next 24 hours: {{forecast}}.',
    stale: 'The weather could not be updated. This is the last forecast received.',
  },
};
