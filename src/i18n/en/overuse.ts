export const overuse = {
  groups: {
    triptan: 'Triptans',
    simpleAnalgesic: 'Simple painkillers and NSAIDs',
    combinationAnalgesic: 'Combination painkillers',
    opioid: 'Opioids',
    ergot: 'Ergot derivatives',
    multipleClasses: 'Several classes together',
  },
};
