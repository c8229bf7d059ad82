export const security = {
  unlock: 'Unlock',
  prompt: 'Confirm that it is you',
  startedHint: 'Unlock whenever you are ready to add details.',
  lock: {
    label: 'Lock Accalmie',
    description: 'Ask for your face, fingerprint or passcode each time you open the app.',
    startHint: 'You can always start an attack without unlocking.',
    lockNow: 'Lock now',
  },
  results: {
    failed: 'Your phone could not confirm that it is you. Try again.',
    notEnrolled: 'This phone has no screen lock. Set a passcode in its settings, then try again.',
  },
  protections: {
    title: 'Always on',
    cover: {
      label: 'Hidden in the app switcher',
      description: 'Your journal does not show among your recent apps.',
    },
    systemBackup: {
      label: 'Left out of phone backups',
      description: 'Your phone’s automatic cloud backup does not receive it.',
    },
  },
};
