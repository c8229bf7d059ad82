export const analyses = {
  period: 'Period',
  showChart: 'Chart',
  showTable: 'Table',
  correlations: {
    notable: 'Notable',
    sampleWarning: 'May be chance, or an effect of the attack',
    nullReasons: {
      insufficientData: 'Not enough data',
      onlyYesAnswers: 'Only Yes answers so far: it needs your No days too',
      constantFactor: 'The same value every day',
      noAttackDay: 'No attack on these days',
      onlyAttackDays: 'An attack on each of these days',
    },
  },
};
