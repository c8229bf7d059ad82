export const dataExport = {
  content: 'Un fichier zip avec',
  csv: {
    label: 'Des tableaux (CSV)',
    description:
      'Crises, prises, traitements, habitudes et contexte, pour Excel, Numbers ou Sheets.',
  },
  json: {
    label: 'L’agenda complet (JSON)',
    description: 'Pour d’autres logiciels. Accalmie peut aussi le restaurer.',
  },
  warning: {
    title: 'Un export n’est pas chiffré',
    message:
      'Toute personne qui obtient le fichier peut lire votre agenda. Il ne contient pas votre position.',
  },
  action: 'Exporter et partager',
  progress: 'Préparation de l’export…',
  failed: 'L’export n’a pas pu être créé',
};
