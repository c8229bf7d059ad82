export const onboarding = {
  progress: 'Step {{stepNumber}} of {{stepCount}}',
  skip: 'Skip',
  welcome: {
    log: 'Log an attack in one tap',
    analyze: 'Tell real triggers from chance',
    report: 'Give your neurologist a report',
    accept: 'Accept and continue',
  },
  reminders: {
    title: 'Discreet reminders',
    message: 'Notifications keep your journal complete. They never name a medication or a symptom.',
    attack: '24 hours after an attack starts, to close it',
    treatment: 'Before an injection, and for daily doses if you wish',
  },
};
