export const tracking = {
  explanation:
    'On a tracked day with nothing logged, Accalmie counts no attack. Other days are left out of attack-free days and trigger analyses.',
  start: { title: 'Journal start', label: 'First tracked day' },
  breaks: {
    title: 'Breaks',
    empty: 'No break. Add one for any time when you did not keep your journal.',
    add: 'Add a break',
    edit: 'Edit the break',
    firstDay: 'First day',
    lastDay: 'Last day',
    reversed: 'The last day cannot be before the first day.',
    remove: 'Count these days again',
  },
  gap: {
    title: 'Were these days free of attacks?',
    message:
      'This journal was not opened from {{startDate}} to {{endDate}}. For now, these days are left out of your analyses.',
    attackFree: 'Yes, no attack is missing',
    untracked: 'No, or I am not sure',
  },
};
