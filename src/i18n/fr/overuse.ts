export const overuse = {
  groups: {
    triptan: 'Triptans',
    simpleAnalgesic: 'Antalgiques simples et AINS',
    combinationAnalgesic: 'Antalgiques associés',
    opioid: 'Opioïdes',
    ergot: 'Dérivés de l’ergot',
    multipleClasses: 'Plusieurs classes cumulées',
  },
};
