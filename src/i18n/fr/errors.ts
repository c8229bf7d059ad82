export const errors = {
  technicalCause: 'Cause technique',
  crash: {
    title: 'Une erreur s’est produite',
    message: 'Tout ce que vous avez enregistré est toujours dans votre agenda.',
  },
  database: {
    title: 'Votre agenda n’a pas pu être ouvert',
    message:
      'Rien n’a été modifié. Vérifiez qu’il reste de l’espace sur votre téléphone, puis réessayez. Ne désinstallez pas Accalmie\u00a0: cela effacerait l’agenda.',
  },
  newerDatabase: {
    title: 'Mettez Accalmie à jour pour ouvrir votre agenda',
    message: 'Il a été enregistré par une version plus récente de l’app. Rien n’a été modifié.',
  },
  background: {
    ingestStartRequests: 'Les appuis sur le widget ou la montre n’ont pas pu être lus',
    syncReminders: 'Les rappels n’ont pas pu être programmés',
    publishSurfaceState: 'Le widget ou la montre n’ont pas pu être mis à jour',
    captureNewSnapshots: 'Le contexte d’une crise n’a pas pu être relevé',
    refreshContext: 'La météo ou les données de santé n’ont pas pu être mises à jour',
    runAutomaticBackup: 'La sauvegarde automatique n’a pas pu être lancée',
    recordLaunch: 'Les jours suivis n’ont pas pu être mis à jour',
    deleteTemporaryFiles: 'Les fichiers temporaires n’ont pas pu être supprimés',
    applyPrivacyProtections: 'Une protection de la vie privée n’a pas pu être activée',
    backgroundTask: 'Les mises à jour en arrière-plan n’ont pas pu être activées',
    flags: 'Les préférences d’affichage n’ont pas pu être lues ou enregistrées',
  },
  backgroundRetry: 'Accalmie réessaiera. Cause\u00a0: {{cause}}',
};
