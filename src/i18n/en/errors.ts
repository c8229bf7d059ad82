export const errors = {
  technicalCause: 'Technical cause',
  crash: {
    title: 'Something went wrong',
    message: 'Everything you saved is still in your journal.',
  },
  database: {
    title: 'Your journal could not be opened',
    message:
      'Nothing was changed. Check that your phone has free storage, then try again. Do not uninstall Accalmie: that would delete the journal.',
  },
  newerDatabase: {
    title: 'Update Accalmie to open your journal',
    message: 'It was saved by a newer version of the app. Nothing was changed.',
  },
  background: {
    ingestStartRequests: 'Taps on the widget or the watch could not be read',
    syncReminders: 'Reminders could not be scheduled',
    publishSurfaceState: 'The widget or the watch could not be updated',
    captureNewSnapshots: 'The context of an attack could not be captured',
    refreshContext: 'Weather or health data could not be updated',
    runAutomaticBackup: 'The automatic backup could not run',
    recordLaunch: 'Tracked days could not be updated',
    deleteTemporaryFiles: 'Temporary files could not be removed',
    applyPrivacyProtections: 'A privacy protection could not be turned on',
    backgroundTask: 'Background updates could not be set up',
    flags: 'Display preferences could not be read or saved',
  },
  backgroundRetry: 'Accalmie will try again. Cause: {{cause}}',
};
