export const cycle = {
  step: {
    title: 'Your cycle',
    message: 'Accalmie can check whether your attacks follow a cycle. You can change this later.',
  },
  mode: 'Cycle mode',
  saving: 'Updating your journal…',
  modes: {
    health: {
      label: 'Menstrual cycle',
      description: 'From {{storeName}}, or dates that you enter',
    },
    male: { label: 'Male cycle', description: 'A repeating count of 20 to 40 days' },
    off: { label: 'Off', description: 'No cycle is tracked' },
  },
  male: {
    length: 'Cycle length',
    shorten: 'Shorten the cycle by one day',
    lengthen: 'Lengthen the cycle by one day',
    start: 'First day of a cycle',
    explanation: 'This only counts calendar days. It says nothing about your hormones.',
  },
  today: {
    title: 'Today',
    day: 'Day {{cycleDay}}',
    usualLength: 'Usual length',
    estimate: 'Phases are estimated from your dates. Do not use them for contraception.',
  },
  periods: {
    title: 'Periods',
    empty: 'Add the first day of your last period to start counting.',
    add: 'Add a period',
    edit: 'Edit this period',
    allow: 'Read from {{storeName}}',
    manual: 'Entered by you',
    showEarlier: 'Show earlier periods',
    firstDay: 'First day',
    conflict: 'This is too close to the period of {{date}}. Choose another date, or edit that one.',
    fromStore:
      'A date that you save here replaces the one from {{storeName}}. To remove this period for good, delete it there too.',
    deleted: 'Period deleted',
  },
};
