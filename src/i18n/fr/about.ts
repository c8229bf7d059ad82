export const about = {
  version: 'Version {{version}}',
  disclaimer: 'Avertissement',
  catalog:
    'La liste de médicaments intégrée ne sert qu’à faciliter la saisie. Aucun médecin ni pharmacien ne l’a relue\u00a0: vérifiez chaque classe sur la notice.',
  privacy: {
    title: 'Confidentialité',
    storage: {
      label: 'Votre agenda reste sur ce téléphone',
      description:
        'Ni compte, ni traceur, ni publicité. L’agenda est aussi exclu des sauvegardes automatiques du téléphone.',
    },
    health: {
      label: 'Vos données de santé sont seulement lues',
      description:
        'Si vous l’autorisez, le sommeil, le cœur, la température, l’activité et le cycle sont comparés à vos crises, sur ce téléphone.',
    },
    weather: {
      label: 'Les requêtes météo sont anonymes',
      description:
        'Elles contiennent votre position arrondie à environ 1\u00a0km et une plage de dates. Comme tout site web, le serveur météo voit votre adresse IP.',
    },
    sharing: {
      label: 'Vous décidez de ce qui sort',
      description:
        'Rapports et exports ne sortent que si vous les partagez. Les sauvegardes sont chiffrées et vont dans l’espace que vous choisissez.',
    },
  },
};
