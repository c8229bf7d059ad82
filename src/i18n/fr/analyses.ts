export const analyses = {
  showChart: 'Graphique',
  showTable: 'Tableau',
};
