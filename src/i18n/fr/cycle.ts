export const cycle = {
  step: {
    title: 'Votre cycle',
    message: 'Accalmie peut vérifier si vos crises suivent un cycle. Ce choix reste modifiable.',
  },
  mode: 'Mode de suivi',
  saving: 'Mise à jour de l’agenda…',
  modes: {
    health: {
      label: 'Cycle menstruel',
      description: 'Depuis {{storeName}}, ou avec vos propres dates',
    },
    male: { label: 'Cycle masculin', description: 'Un décompte répété de 20 à 40\u00a0jours' },
    off: { label: 'Désactivé', description: 'Aucun cycle n’est suivi' },
  },
  male: {
    length: 'Durée du cycle',
    shorten: 'Raccourcir le cycle d’un jour',
    lengthen: 'Allonger le cycle d’un jour',
    start: 'Premier jour d’un cycle',
    explanation:
      'Ce mode compte seulement les jours du calendrier. Il ne dit rien de vos hormones.',
  },
  today: {
    title: 'Aujourd’hui',
    day: 'Jour {{cycleDay}}',
    usualLength: 'Durée habituelle',
    estimate:
      'Les phases sont estimées d’après vos dates. Ne les utilisez pas comme contraception.',
  },
  periods: {
    title: 'Règles',
    empty: 'Ajoutez le premier jour de vos dernières règles pour commencer le décompte.',
    add: 'Ajouter des règles',
    edit: 'Modifier ces règles',
    allow: 'Lire depuis {{storeName}}',
    manual: 'Date saisie par vous',
    showEarlier: 'Voir les dates précédentes',
    firstDay: 'Premier jour',
    conflict:
      'Cette date est trop proche des règles du {{date}}. Choisissez-en une autre, ou modifiez ces règles.',
    fromStore:
      'Une date enregistrée ici remplace celle lue dans {{storeName}}. Pour retirer ces règles définitivement, supprimez-les aussi là-bas.',
    deleted: 'Date supprimée',
  },
};
