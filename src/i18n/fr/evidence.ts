export const evidence = {
  title: 'Facteurs associés',
  sentence:
    'Une crise a débuté lors de {{exposedCaseCount}} des {{exposedCount}} {{exposedDays}} ({{exposedRisk}}), et de {{unexposedCaseCount}} des {{unexposedCount}} autres jours ({{unexposedRisk}}).',
  levels: {
    supported: 'Associé à vos crises',
    possible: 'Lien possible',
    none: 'Aucun lien observé à ce jour',
    insufficientData: 'Il faut plus de jours',
  },
  unknownOrder: 'L’ordre des événements dans la journée est inconnu.',
  possibleNote: 'Il peut encore s’agir d’un hasard.',
  datesAnalysed: 'Analysé du {{startDate}} au {{endDate}}.',
  factor: 'Facteur',
  exposedDays: 'Ces jours-là',
  otherDays: 'Autres jours',
  factorCount_one: '{{count}} facteur',
  factorCount_other: '{{count}} facteurs',
  noLinkHint:
    'Part des jours où une crise a débuté. Les hausses sont assez faibles pour tenir du hasard, mais un lien peut encore apparaître avec le temps.',
  withoutData: 'Pas encore de données\u00a0: {{labels}}',
  noFinding: {
    title: 'Rien ne ressort pour l’instant',
    message: 'Un vrai lien met souvent 6 à 12 mois de suivi à apparaître. Continuez.',
  },
  untested: {
    title: 'Repérer vos déclencheurs prend du temps',
    message:
      'Accalmie compare vos journées à partir de 30 jours de météo, de sommeil ou d’habitudes, et de 5 crises.',
  },
  requirements: {
    days: 'Jours à comparer\u00a0: {{count}} sur {{minCount}}',
    onsets: 'Crises à comparer\u00a0: {{count}} sur {{minCount}}',
    exposedDays: 'Jours avec le facteur\u00a0: {{count}} sur {{minCount}}',
    unexposedDays: 'Jours sans le facteur\u00a0: {{count}} sur {{minCount}}',
  },
  method: {
    title: 'Comment les liens sont repérés',
    onsets: {
      label: 'Seul le début d’une crise compte',
      description:
        'Une crise modifie le sommeil, l’activité et le rythme cardiaque. Ils sont donc lus la veille, et les lendemains d’un jour de crise sont écartés.',
    },
    strata: {
      label: 'Des jours proches sont comparés',
      description:
        'Jusqu’à deux ans sont utilisés, quelle que soit la période choisie, par blocs de 8 semaines. Une saison ou un nouveau traitement risque ainsi peu de passer pour un déclencheur.',
    },
    chance: {
      label: 'Le hasard est pris en compte',
      description:
        'Parmi de nombreux facteurs, certains coïncident par hasard avec les crises. «\u00a0Associé\u00a0» signifie que le hasard est une explication peu probable, «\u00a0possible\u00a0» qu’il est trop tôt pour conclure.',
    },
    association: {
      label: 'Un lien n’est pas une preuve',
      description:
        'Une fringale ou une mauvaise nuit peut être un signe annonciateur de la crise. Parlez-en à votre médecin avant tout grand changement.',
    },
  },
  exposures: {
    pressureDrop: {
      label: 'Baisse de pression',
      definition: 'Plus de 6\u00a0hPa en 24\u00a0h',
      days: 'jours de baisse de pression',
    },
    pressureRise: {
      label: 'Hausse de pression',
      definition: 'Plus de 6\u00a0hPa en 24\u00a0h',
      days: 'jours de hausse de pression',
    },
    lowPressure: {
      label: 'Basse pression',
      definition: 'Les 20\u00a0% de vos jours où elle est la plus basse',
      days: 'jours de basse pression',
    },
    highTemperature: {
      label: 'Temps chaud',
      definition: 'Les 20\u00a0% de vos jours les plus chauds',
      days: 'jours chauds',
    },
    highHumidity: {
      label: 'Temps humide',
      definition: 'Les 20\u00a0% de vos jours les plus humides',
      days: 'jours humides',
    },
    highAqi: {
      label: 'Pollution de l’air',
      definition: 'Les 20\u00a0% de vos jours les plus pollués',
      days: 'jours les plus pollués',
    },
    shortSleep: {
      label: 'Nuit courte',
      definition: 'Moins de 6\u00a0h de sommeil',
      days: 'jours suivant une nuit courte',
    },
    longSleep: {
      label: 'Nuit longue',
      definition: 'Les 20\u00a0% de vos nuits les plus longues',
      days: 'jours suivant une nuit longue',
    },
    lowSleepEfficiency: {
      label: 'Nuit agitée',
      definition: 'Les 20\u00a0% de vos nuits au sommeil le moins efficace',
      days: 'jours suivant une nuit agitée',
    },
    irregularWakeTime: {
      label: 'Heures de réveil irrégulières',
      definition: 'Écart sur 7 nuits parmi vos 20\u00a0% les plus hauts',
      days: 'jours suivant des réveils irréguliers',
    },
    lowHrv: {
      label: 'Variabilité cardiaque (VFC) basse',
      definition: 'La veille, parmi vos 20\u00a0% de valeurs les plus basses',
      days: 'jours suivant une VFC basse',
    },
    highRestingHr: {
      label: 'Fréquence cardiaque au repos élevée',
      definition: 'La veille, parmi vos 20\u00a0% de valeurs les plus hautes',
      days: 'jours suivant une fréquence au repos élevée',
    },
    highWristTemp: {
      label: 'Température du poignet élevée',
      definition: 'La nuit précédente, parmi vos 20\u00a0% de valeurs les plus hautes',
      days: 'jours suivant une température du poignet élevée',
    },
    highActivity: {
      label: 'Journée très active',
      definition: 'La veille, parmi vos 20\u00a0% de jours les plus actifs',
      days: 'jours suivant une journée très active',
    },
    intenseWorkout: {
      label: 'Séance de sport intense',
      definition: '20\u00a0min ou plus, la veille',
      days: 'jours suivant une séance intense',
    },
    perimenstrual: {
      label: 'Autour du début des règles',
      definition: 'De 2 jours avant à 2 jours après',
      days: 'jours autour du début des règles',
    },
    quarter1: {
      label: '$t(catalog.cyclePhases.quarter1)',
      definition: 'Compté en jours du calendrier',
      days: 'jours du premier quart du cycle',
    },
    quarter2: {
      label: '$t(catalog.cyclePhases.quarter2)',
      definition: 'Compté en jours du calendrier',
      days: 'jours du deuxième quart du cycle',
    },
    quarter3: {
      label: '$t(catalog.cyclePhases.quarter3)',
      definition: 'Compté en jours du calendrier',
      days: 'jours du troisième quart du cycle',
    },
    quarter4: {
      label: '$t(catalog.cyclePhases.quarter4)',
      definition: 'Compté en jours du calendrier',
      days: 'jours du dernier quart du cycle',
    },
    habitSameDay: {
      label: '{{habitName}}, le jour même',
      definition: 'Une de vos habitudes',
      days: 'jours avec «\u00a0{{habitName}}\u00a0»',
    },
    habitPreviousDay: {
      label: '{{habitName}}, la veille',
      definition: 'Une de vos habitudes',
      days: 'jours suivant «\u00a0{{habitName}}\u00a0»',
    },
  },
};
