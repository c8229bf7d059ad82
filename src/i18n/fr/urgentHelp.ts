export const urgentHelp = {
  emergency: 'Appelez les secours sans attendre',
  consultation: 'Consultez rapidement',
  signs: {
    suddenPain: 'Une douleur brutale, maximale en moins de cinq minutes',
    fever: 'Un mal de tête avec de la fièvre',
    deficit: 'Une faiblesse, un trouble de la parole ou de la vue inhabituels',
    confusion: 'Une confusion ou une somnolence',
    injury: 'Un mal de tête après un choc récent à la tête',
    patternChange: 'Un net changement de vos maux de tête habituels',
    longAttack: 'Une crise qui dure plus de 72\u00a0heures',
  },
  note: 'Cette liste, tirée de la recommandation NICE CG150, n’est pas exhaustive. Dans le doute, appelez. À l’étranger, composez le 112 ou le numéro d’urgence local.',
  call: 'Appeler le {{phoneNumber}}',
  callFailed: 'L’appel n’a pas pu être lancé. Composez vous-même le {{phoneNumber}}.',
};
