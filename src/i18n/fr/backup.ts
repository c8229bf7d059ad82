export const backup = {
  now: 'Sauvegarder maintenant',
  share: 'Partager une sauvegarde',
  chooseDirectory: 'Utiliser plutôt un dossier',
  changeDirectory: 'Changer de dossier',
  progress: 'Sauvegarde en cours…',
  done: 'Sauvegarde enregistrée et vérifiée',
  failed: 'La sauvegarde n’a pas pu être faite',
  failureAdvice:
    'Les sauvegardes précédentes sont intactes. Vérifiez qu’il reste de la place dans votre cloud, ou choisissez à nouveau le dossier. Cause\u00a0: {{cause}}',
  postpone: 'Plus tard',
  destination: 'Destination',
  destinations: {
    directory: {
      label: 'Un dossier de votre cloud',
      description: 'Automatique, une fois par jour. Vous choisirez le dossier ensuite.',
    },
    shareSheet: {
      label: 'Un fichier à partager',
      description: 'Manuel, si votre cloud ne permet pas de choisir un dossier.',
    },
  },
  passphrase: {
    label: 'Phrase secrète',
    confirmation: 'Répétez la phrase secrète',
    show: 'Afficher la saisie',
    warningTitle: 'Une phrase secrète perdue est irrécupérable',
    warning:
      'Sans elle, personne ne peut ouvrir vos sauvegardes. Choisissez plusieurs mots et gardez-les hors de ce téléphone.',
    tooShort: 'Utilisez au moins {{minLength}}\u00a0caractères.',
    mismatch: 'Les deux phrases sont différentes.',
  },
  setup: {
    introduction:
      'La sauvegarde est désactivée. Activez-la pour garder une copie chiffrée dans votre cloud.',
    encryption: 'Chiffrement',
    action: 'Activer la sauvegarde',
    progress: 'Création de votre clé…',
    progressHint: 'Cela peut prendre une minute, une seule fois. Accalmie reste utilisable.',
  },
  status: {
    title: 'Sauvegarde chiffrée',
    automatic: 'Activée',
    manual: 'Manuelle',
    failing: 'En échec',
    lastBackup: 'Dernière copie',
    lastShared: 'Dernier fichier',
    never: 'Pas encore',
    directory: 'Dossier',
    automaticHint:
      'Accalmie sauvegarde une fois par jour si votre agenda a changé, et garde les {{fileCount}}\u00a0derniers fichiers.',
    manualHint:
      'Accalmie ne peut pas savoir si un fichier partagé a été enregistré. Vérifiez qu’il est bien dans votre cloud.',
  },
  disable: {
    action: 'Désactiver la sauvegarde',
    title: 'Désactiver la sauvegarde\u00a0?',
    message:
      'La clé est retirée de ce téléphone. Les sauvegardes restent dans votre cloud, et votre phrase secrète les ouvre toujours.',
    confirm: 'Désactiver',
    done: 'Sauvegarde désactivée',
  },
  notices: {
    failed: {
      title: 'La dernière sauvegarde a échoué',
      message: 'Vos dernières saisies ne sont peut-être que sur ce téléphone.',
      action: 'Vérifier la sauvegarde',
    },
    keyMissing: {
      title: 'La sauvegarde est arrêtée',
      message:
        'Ce téléphone n’a plus la clé. Votre phrase secrète ouvre toujours les sauvegardes précédentes.',
      action: 'Réactiver la sauvegarde',
    },
    setupSuggested: {
      title: 'Votre agenda n’est que sur ce téléphone',
      message: 'Une sauvegarde chiffrée le protège si vous perdez le téléphone.',
      action: 'Configurer la sauvegarde',
    },
    shareSuggested: {
      title: 'Pensez à sauvegarder',
      message:
        'Vos sauvegardes sont manuelles\u00a0: vos dernières saisies ne sont peut-être que sur ce téléphone.',
      action: 'Faire une sauvegarde',
    },
  },
  onboarding: {
    title: 'Votre agenda n’est que sur ce téléphone',
    message:
      'Il n’y a pas de compte, et les sauvegardes du téléphone ne l’incluent pas. Si vous perdez le téléphone ou supprimez l’app, l’agenda disparaît aussi.',
    advice: 'Pour garder une copie, activez la sauvegarde chiffrée dans les Réglages.',
    restore: 'Restaurer une sauvegarde',
  },
};
