export const restore = {
  introduction: {
    title: 'Bring back your journal',
    message:
      'Choose a backup (.accalmie) or an export (.zip). You see what it holds before anything changes.',
  },
  pick: 'Choose a file',
  pickAnother: 'Choose another file',
  open: 'Open backup',
  opening: 'Opening the file…',
  summary: {
    title: 'Compare the journals',
    stored: 'This phone',
    file: 'File',
    attacks: 'Attacks',
    medicationIntakes: 'Intakes',
    preventiveDoses: 'Preventive doses',
    injections: 'Injections',
    habitEntries: 'Habit answers',
    firstAttackDate: 'First attack',
    lastAttackDate: 'Last attack',
    none: 'None',
  },
  warning: 'The file replaces the journal on this phone. The two are not merged.',
  exportFirst: 'Export current journal',
  action: 'Restore this file',
  confirm: {
    title: 'Replace your journal?',
    message: 'Anything on this phone that is not in the file will be lost. This cannot be undone.',
    action: 'Replace journal',
  },
  progress: 'Restoring…',
  done: 'Journal restored',
  failed: 'The restore failed. Your journal is unchanged.',
  errors: {
    decryptionFailed: {
      title: 'Wrong passphrase or damaged file',
      message: 'Check capitals, accents and spaces. If they are right, try an earlier backup.',
    },
    unknownFormat: {
      title: 'Not an Accalmie backup',
      message:
        'Choose an .accalmie file or a .zip exported by Accalmie. For a CSV file, use Import in Settings.',
    },
    newerVersion: {
      title: 'Made by a newer version',
      message: 'Update Accalmie, then choose this file again.',
    },
    invalidContent: {
      title: 'This file is damaged',
      message: 'Try another copy or an earlier backup.',
    },
    tooLarge: {
      title: 'This file is too large',
      message:
        'Accalmie opens files of up to {{maxFileSizeMb}}\u00a0MB, or {{maxUnzippedSizeMb}}\u00a0MB once unzipped. Check that you chose the right one.',
    },
    unreadable: {
      title: 'This file could not be read',
      message: 'If it is on a cloud drive, download it to this phone and try again.',
    },
  },
};
