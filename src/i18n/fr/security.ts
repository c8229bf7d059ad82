export const security = {
  unlock: 'Déverrouiller',
  prompt: 'Confirmez votre identité',
  startedHint: 'Déverrouillez quand vous voudrez ajouter des détails.',
  lock: {
    label: 'Verrouiller Accalmie',
    description: 'Demander votre visage, votre empreinte ou votre code à chaque ouverture.',
    startHint: 'Vous pouvez toujours noter une crise sans déverrouiller.',
    lockNow: 'Verrouiller maintenant',
  },
  results: {
    failed: 'Le téléphone n’a pas pu confirmer votre identité. Réessayez.',
    notEnrolled:
      'Ce téléphone n’a pas de code. Définissez-en un dans ses réglages, puis réessayez.',
  },
  protections: {
    title: 'Toujours actif',
    cover: {
      label: 'Masqué dans les apps récentes',
      description: 'Votre agenda n’apparaît pas quand vous changez d’app.',
    },
    systemBackup: {
      label: 'Exclu des sauvegardes du téléphone',
      description: 'La sauvegarde automatique du téléphone ne le reçoit pas.',
    },
  },
};
