export const deleteData = {
  deleted: {
    title: 'Effacé de ce téléphone',
    journal: 'Crises, notes, traitements et habitudes',
    context: 'Relevés de météo, de santé et de cycle, et votre dernière position',
    settings: 'Réglages, rappels et clé de sauvegarde',
  },
  kept: {
    title: 'Non effacé',
    message:
      'Les sauvegardes de votre cloud, les fichiers que vous avez partagés et les données de l’app de santé du téléphone.',
  },
  exportFirst: 'Exporter une copie',
  confirm: {
    title: 'Tout supprimer\u00a0?',
    message: 'Tout votre agenda sera effacé de ce téléphone. Cette action est définitive.',
    action: 'Supprimer définitivement',
  },
  done: 'Toutes les données sont supprimées',
  failed: 'Certaines données n’ont pas pu être supprimées',
};
