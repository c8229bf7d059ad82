export const analyses = {
  showChart: 'Chart',
  showTable: 'Table',
};
