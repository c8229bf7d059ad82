export const reportScreen = {
  introduction:
    'Un PDF pour votre consultation. Sa première page résume vos crises et vos traitements, les suivantes donnent le détail.',
  language: 'Langue du rapport',
  patientName: 'Votre nom (facultatif)',
  contentCard: 'À inclure',
  includesCycle: { label: 'Cycle', description: 'Dates des règles et liens avec le cycle' },
  includesHabits: { label: 'Habitudes', description: 'Leurs noms et leurs liens avec les crises' },
  includesAppendix: { label: 'Liste des crises', description: 'Une ligne par crise, à la fin' },
  includesNotes: {
    label: 'Vos notes',
    description: 'Mot pour mot, même si elles parlent de votre cycle ou d’une habitude',
  },
  privacy:
    'Le rapport est créé sur ce téléphone. Rien n’est envoyé tant que vous ne le partagez pas.',
  createReport: 'Voir le rapport',
  preview: 'Aperçu',
  previewLabel: 'Aperçu du rapport',
  zoomHint: 'Écartez deux doigts pour agrandir',
  share: 'Partager le PDF',
  preparing: 'Préparation du PDF…',
  shareFailed: 'Le PDF n’a pas pu être partagé. Réessayez.',
};
