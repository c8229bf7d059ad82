export const dataSources = {
  latestData: 'Latest data',
  today: 'Today',
  noRecentData: 'None recently',
  health: {
    step: {
      title: 'Sleep, heart and activity',
      message:
        'Accalmie reads these from {{storeName}} to look for triggers. It never writes there.',
    },
    stores: { healthKit: 'Apple Health', healthConnect: 'Health Connect' },
    types: {
      sleep: 'Sleep',
      hrv: 'Heart rate variability',
      restingHr: 'Resting heart rate',
      wristTemperature: 'Wrist temperature',
      activeEnergy: 'Active energy',
      workouts: 'Workouts',
      menstrualFlow: 'Periods',
    },
    noAccess: 'No access',
    allow: 'Allow health data',
    open: 'Open {{storeName}}',
    openFailed: '{{storeName}} could not be opened',
    help: {
      healthKit:
        'Apple Health does not tell apps what you declined. If data is missing, open it and check Profile › Apps › Accalmie.',
      healthConnect:
        'If data is missing, open Health Connect and check the permissions of Accalmie and of your watch’s app.',
    },
    unavailable: {
      healthKit:
        'Apple Health is not available on this device. The rest of Accalmie works without it.',
      healthConnect:
        'Health Connect is not available on this phone. Install or update it from Google Play, then allow access in Settings › Data sources.',
    },
  },
  weather: {
    step: {
      title: 'Local weather',
      message:
        'With your location, Accalmie records pressure, temperature, humidity and air quality.',
      noHistory: 'Accalmie keeps no history of your places.',
    },
    enable: 'Record the weather',
    privacy:
      'The weather service gets your position to about 1\u00a0km, and nothing from your journal.',
    off: 'Accalmie does not read your location or contact the weather service. Weather already in your journal is kept.',
    airQuality: 'Air quality',
    needsLocation: 'Weather needs your approximate location.',
    allow: 'Allow location',
    failures: {
      noLocation: 'Your phone could not find its position. Check that location is turned on.',
      unreachable:
        'The weather service could not be reached. Accalmie will try again the next time you open it.',
    },
  },
};
