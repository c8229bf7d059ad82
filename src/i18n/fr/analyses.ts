export const analyses = {
  period: 'Période',
  showChart: 'Graphique',
  showTable: 'Tableau',
  correlations: {
    notable: 'Notable',
    sampleWarning: 'Peut être un hasard, ou un effet de la crise',
    nullReasons: {
      insufficientData: 'Pas assez de données',
      onlyYesAnswers: 'Seulement des Oui\u00a0: il faut aussi vos jours Non',
      constantFactor: 'La même valeur chaque jour',
      noAttackDay: 'Aucune crise ces jours-là',
      onlyAttackDays: 'Une crise chacun de ces jours',
    },
  },
};
