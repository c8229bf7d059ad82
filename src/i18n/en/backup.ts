export const backup = {
  now: 'Back up now',
  share: 'Share a backup file',
  chooseDirectory: 'Back up to a folder instead',
  changeDirectory: 'Change folder',
  progress: 'Backing up…',
  done: 'Backup saved and checked',
  failed: 'The backup could not be made',
  failureAdvice:
    'Earlier backups are unchanged. Check that your drive has free space, or choose the folder again. Cause: {{cause}}',
  postpone: 'Not now',
  destination: 'Destination',
  destinations: {
    directory: {
      label: 'A folder on your drive',
      description: 'Automatic, once a day. You choose the folder next.',
    },
    shareSheet: {
      label: 'A file that you share',
      description: 'Manual, for drives where no folder can be chosen.',
    },
  },
  passphrase: {
    label: 'Passphrase',
    confirmation: 'Repeat the passphrase',
    show: 'Show what I type',
    warningTitle: 'A lost passphrase cannot be recovered',
    warning:
      'Without it, nobody can open your backups. Choose several words and keep them outside this phone.',
    tooShort: 'Use at least {{minLength}} characters.',
    mismatch: 'The two passphrases are different.',
  },
  setup: {
    introduction: 'Backup is off. Turn it on to keep an encrypted copy on your own drive.',
    encryption: 'Encryption',
    action: 'Turn on backup',
    progress: 'Creating your key…',
    progressHint: 'This happens once and can take a minute. You can keep using Accalmie.',
  },
  status: {
    title: 'Encrypted backup',
    automatic: 'On',
    manual: 'Manual',
    failing: 'Failing',
    lastBackup: 'Last backup',
    lastShared: 'Last file created',
    never: 'Not yet',
    directory: 'Folder',
    automaticHint:
      'Accalmie backs up once a day when your journal has changed, and keeps the latest {{fileCount}} files.',
    manualHint:
      'Accalmie cannot tell whether a shared file was saved. Check that it reached your drive.',
  },
  disable: {
    action: 'Turn off backup',
    title: 'Turn off backup?',
    message:
      'The key is removed from this phone. The backups on your drive stay, and your passphrase still opens them.',
    confirm: 'Turn off',
    done: 'Backup turned off',
  },
  notices: {
    failed: {
      title: 'The last backup failed',
      message: 'Your latest entries may be only on this phone.',
      action: 'Check backup',
    },
    keyMissing: {
      title: 'Backup has stopped',
      message: 'This phone no longer has the key. Your passphrase still opens the earlier backups.',
      action: 'Set up backup again',
    },
    setupSuggested: {
      title: 'Your journal is only on this phone',
      message: 'An encrypted backup keeps it safe if the phone is lost.',
      action: 'Set up backup',
    },
    shareSuggested: {
      title: 'Time for a new backup',
      message: 'Your backups are manual, so your latest entries may be only on this phone.',
      action: 'Make a backup',
    },
  },
  onboarding: {
    title: 'Your journal is only on this phone',
    message:
      'There is no account, and your phone’s own backups leave the journal out. If you lose the phone or delete the app, the journal goes with it.',
    advice: 'To keep a copy, turn on the encrypted backup in Settings.',
    restore: 'Restore a backup',
  },
};
