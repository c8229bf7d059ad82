export const onboarding = {
  progress: 'Étape {{stepNumber}} sur {{stepCount}}',
  skip: 'Passer',
  welcome: {
    log: 'Notez une crise d’un seul geste',
    analyze: 'Distinguez vos vrais déclencheurs du hasard',
    report: 'Remettez un rapport à votre neurologue',
    accept: 'Accepter et continuer',
  },
  reminders: {
    title: 'Des rappels discrets',
    message:
      'Les notifications vous aident à tenir votre agenda. Elles ne nomment jamais un médicament ni un symptôme.',
    attack: '24\u00a0heures après le début d’une crise, pour la terminer',
    treatment: 'Avant une injection, et pour vos prises quotidiennes si vous le souhaitez',
  },
};
