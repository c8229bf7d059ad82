export const restore = {
  introduction: {
    title: 'Retrouvez votre agenda',
    message:
      'Choisissez une sauvegarde (.accalmie) ou un export (.zip). Vous verrez son contenu avant toute modification.',
  },
  pick: 'Choisir un fichier',
  pickAnother: 'Choisir un autre fichier',
  open: 'Ouvrir la sauvegarde',
  opening: 'Ouverture du fichier…',
  summary: {
    title: 'Comparez les agendas',
    stored: 'Téléphone',
    file: 'Fichier',
    attacks: 'Crises',
    medicationIntakes: 'Prises',
    preventiveDoses: 'Prises de fond',
    injections: 'Injections',
    habitEntries: 'Habitudes notées',
    firstAttackDate: 'Première crise',
    lastAttackDate: 'Dernière crise',
    none: 'Aucune',
  },
  warning: 'Le fichier remplace l’agenda de ce téléphone, sans fusion.',
  exportFirst: 'Exporter l’agenda actuel',
  action: 'Restaurer ce fichier',
  confirm: {
    title: 'Remplacer votre agenda\u00a0?',
    message:
      'Tout ce qui est sur ce téléphone sans être dans le fichier sera perdu. Cette action est définitive.',
    action: 'Remplacer l’agenda',
  },
  progress: 'Restauration…',
  done: 'Agenda restauré',
  failed: 'La restauration a échoué. Votre agenda est inchangé.',
  errors: {
    decryptionFailed: {
      title: 'Phrase secrète incorrecte ou fichier endommagé',
      message:
        'Vérifiez les majuscules, les accents et les espaces. S’ils sont corrects, essayez une sauvegarde plus ancienne.',
    },
    unknownFormat: {
      title: 'Ce n’est pas une sauvegarde Accalmie',
      message:
        'Choisissez un fichier .accalmie ou un .zip exporté par Accalmie. Pour un fichier CSV, utilisez Importer dans les Réglages.',
    },
    newerVersion: {
      title: 'Créé par une version plus récente',
      message: 'Mettez Accalmie à jour, puis choisissez à nouveau ce fichier.',
    },
    invalidContent: {
      title: 'Ce fichier est endommagé',
      message: 'Essayez une autre copie ou une sauvegarde plus ancienne.',
    },
    tooLarge: {
      title: 'Ce fichier est trop volumineux',
      message:
        'Accalmie ouvre les fichiers jusqu’à {{maxFileSizeMb}}\u00a0Mo, ou {{maxUnzippedSizeMb}}\u00a0Mo une fois décompressés. Vérifiez que c’est le bon fichier.',
    },
    unreadable: {
      title: 'Ce fichier n’a pas pu être lu',
      message: 'S’il est dans un cloud, téléchargez-le sur ce téléphone et réessayez.',
    },
  },
};
