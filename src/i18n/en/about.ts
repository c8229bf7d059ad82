export const about = {
  version: 'Version {{version}}',
  disclaimer: 'Disclaimer',
  catalog:
    'The built-in medication list only helps you type. No clinician or pharmacist has reviewed it, so check each class against the leaflet.',
  privacy: {
    title: 'Privacy',
    storage: {
      label: 'Your journal stays on this phone',
      description:
        'There is no account, tracker or advert. The journal is also left out of your phone’s automatic backups.',
    },
    health: {
      label: 'Health data is only read',
      description:
        'If you allow it, sleep, heart, temperature, activity and cycle data are compared with your attacks, on this phone.',
    },
    weather: {
      label: 'Weather requests are anonymous',
      description:
        'They hold your position rounded to about 1\u00a0km and a range of dates. Like any website, the weather server sees your IP address.',
    },
    sharing: {
      label: 'You decide what leaves',
      description:
        'Reports and exports leave only when you share them. Backups are encrypted and go to the drive you choose.',
    },
  },
};
