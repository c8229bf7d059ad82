export const reminders = {
  channelName: 'Rappels',
  attack: {
    title: 'Comment vous sentez-vous\u00a0?',
    body: 'Une entrée de votre agenda est encore ouverte. Touchez pour la terminer et noter ce qui a aidé.',
  },
  injectionTomorrow: {
    title: 'Prévu demain',
    body: 'Ouvrez votre calendrier pour voir l’échéance.',
  },
  injectionToday: {
    title: 'Prévu aujourd’hui',
    body: 'Ouvrez votre calendrier, puis notez quand c’est fait.',
  },
  preventiveDose: { title: 'Votre rappel quotidien', body: 'Touchez pour le cocher aujourd’hui.' },
};
