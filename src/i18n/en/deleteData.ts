export const deleteData = {
  deleted: {
    title: 'Erased from this phone',
    journal: 'Attacks, notes, treatments and habits',
    context: 'Recorded weather, health and cycle data, and your last position',
    settings: 'Settings, reminders and the backup key',
  },
  kept: {
    title: 'Not erased',
    message:
      'Backups on your drive, files that you have shared, and the data in your phone’s health app.',
  },
  exportFirst: 'Export a copy first',
  confirm: {
    title: 'Delete all data?',
    message: 'Your whole journal will be erased from this phone. This cannot be undone.',
    action: 'Delete permanently',
  },
  done: 'All data deleted',
  failed: 'Some data could not be deleted',
};
