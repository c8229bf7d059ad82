export const settings = {
  display: 'Display',
  language: 'Language',
  theme: 'Theme',
  themes: { system: 'Automatic', dark: 'Dark', light: 'Light' },
  systemThemeHint: 'Follows your phone, and turns dark during an attack.',
  notifications: {
    title: 'Notifications',
    on: 'Reminders are on. They never name a medication or a symptom.',
    off: 'Notifications are off, so Accalmie cannot remind you of anything.',
    allow: 'Allow notifications',
  },
};
