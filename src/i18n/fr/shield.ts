export const shield = {
  title: 'Bouclier du jour',
  spokenScore: 'Bouclier\u00a0: {{score}}\u00a0%, {{tier}}',
  tiers: {
    green: { label: 'Solide', description: 'Peu de choses jouent contre vous aujourd’hui.' },
    amber: {
      label: 'Réduit',
      description: 'Plusieurs éléments s’additionnent. Ménagez-vous si possible.',
    },
    red: {
      label: 'Faible',
      description: 'Beaucoup d’éléments s’additionnent. La prudence est de mise.',
    },
  },
  noScore: {
    title: 'Pas assez de données',
    message: 'Le bouclier a besoin d’au moins une des valeurs ci-dessous.',
  },
  noPenalty: 'Rien ne l’abaisse',
  missingCount_one: '{{count}} valeur manquante',
  missingCount_other: '{{count}} valeurs manquantes',
  sections: {
    penalized: 'Ce qui l’abaisse',
    unpenalized: 'Rien à signaler',
    missing: 'Manquant, donc non compté',
    formula: 'Mode de calcul',
  },
  inputs: {
    pressure: {
      label: 'Pression atmosphérique',
      penalty: 'Baisse de pression',
      value: '{{value}}\u00a0hPa en 24\u00a0h',
      missing: 'Pas encore de météo pour aujourd’hui',
      rule: 'Pression en baisse de plus de 6\u00a0hPa en 24\u00a0h',
    },
    sleep: {
      label: 'Sommeil',
      penalty: 'Nuit courte',
      value: '{{value}} la nuit dernière',
      missing: 'Aucun sommeil enregistré la nuit dernière',
      rule: 'Moins de 6\u00a0h de sommeil',
    },
    hrv: {
      label: 'Variabilité cardiaque (VFC)',
      penalty: 'Variabilité cardiaque basse',
      value: '{{value}}\u00a0ms aujourd’hui',
      missing: 'Il faut une valeur aujourd’hui, et 7 sur les 30 jours précédents',
      rule: 'VFC à plus d’un écart type sous votre moyenne sur 30 jours',
    },
    habit: {
      label: '{{habitName}}',
      penalty: '{{habitName}}',
      value: 'Réponse du jour\u00a0: {{value}}',
      missing: 'Sans réponse aujourd’hui',
      rule: 'Chaque habitude cochée Oui dont r\u00a0≥\u00a00,3 sur 90 jours',
    },
  },
  formula:
    'Le score part de 100. Il est solide à partir de 70, réduit de 40 à 69 et faible sous 40.',
  limits:
    'Le bouclier invite à la prudence. Ce n’est ni la probabilité d’une crise, ni une raison de prendre ou de modifier un traitement.',
};
