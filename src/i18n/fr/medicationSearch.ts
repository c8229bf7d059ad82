export const medicationSearch = {
  title: 'Quel médicament\u00a0?',
  name: 'Nom ou marque',
  addCustom: 'Ajouter «\u00a0{{name}}\u00a0»',
  class: 'Classe',
  chooseClass: 'Choisir une classe',
  classHint:
    'La classe détermine le décompte des jours de prise. Consultez la notice ou un pharmacien.',
  confirmCustom: 'Ajouter ce médicament',
};
