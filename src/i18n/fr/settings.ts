export const settings = {
  display: 'Affichage',
  language: 'Langue',
  theme: 'Thème',
  themes: { system: 'Automatique', dark: 'Sombre', light: 'Clair' },
  systemThemeHint: 'Suit votre téléphone, et passe en sombre pendant une crise.',
  notifications: {
    title: 'Notifications',
    on: 'Les rappels sont activés. Ils ne nomment jamais un médicament ni un symptôme.',
    off: 'Les notifications sont désactivées\u00a0: Accalmie ne peut vous envoyer aucun rappel.',
    allow: 'Autoriser les notifications',
  },
};
