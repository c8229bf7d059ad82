export const evidence = {
  title: 'Trigger evidence',
  sentence:
    'An attack began on {{exposedCaseCount}} of {{exposedCount}} {{exposedDays}} ({{exposedRisk}}), and on {{unexposedCaseCount}} of {{unexposedCount}} other days ({{unexposedRisk}}).',
  levels: {
    supported: 'Linked with your attacks',
    possible: 'Possible link',
    none: 'No link seen so far',
    insufficientData: 'Needs more days',
  },
  unknownOrder: 'The order of events within the day is unknown.',
  possibleNote: 'This may still be chance.',
  datesAnalysed: 'Analysed from {{startDate}} to {{endDate}}.',
  factor: 'Factor',
  exposedDays: 'These days',
  otherDays: 'Other days',
  factorCount_one: '{{count}} factor',
  factorCount_other: '{{count}} factors',
  noLinkHint:
    'The share of days on which an attack began. Any rise is small enough to be chance, but a link may still appear with more days.',
  withoutData: 'No data yet: {{labels}}',
  noFinding: {
    title: 'Nothing stands out so far',
    message: 'A real link often takes 6 to 12 months of tracking to show. Keep going.',
  },
  untested: {
    title: 'Your triggers take time to show',
    message: 'The comparison starts after 30 days of weather, sleep or habit data, and 5 attacks.',
  },
  requirements: {
    days: '{{count}} of {{minCount}} days to compare',
    onsets: '{{count}} of {{minCount}} attacks to compare',
    exposedDays: '{{count}} of {{minCount}} days with the factor',
    unexposedDays: '{{count}} of {{minCount}} days without the factor',
  },
  method: {
    title: 'How links are found',
    onsets: {
      label: 'Only the start of an attack counts',
      description:
        'An attack changes your sleep, activity and heart rate. So these are read from the day before, and days that follow an attack day are left out.',
    },
    strata: {
      label: 'Nearby days are compared',
      description:
        'Up to two years are used, whatever period you select, in blocks of 8 weeks. A season or a new treatment is then unlikely to pass for a trigger.',
    },
    chance: {
      label: 'Chance is allowed for',
      description:
        'Among many factors, some line up with attacks by luck. “Linked” means that luck is an unlikely explanation. “Possible” means that it is too early to tell.',
    },
    association: {
      label: 'A link is not proof',
      description:
        'A craving or a poor night can be an early sign of the attack itself. Talk to your doctor before making big changes.',
    },
  },
  exposures: {
    pressureDrop: {
      label: 'Falling pressure',
      definition: 'Down more than 6\u00a0hPa in 24\u00a0h',
      days: 'days of falling pressure',
    },
    pressureRise: {
      label: 'Rising pressure',
      definition: 'Up more than 6\u00a0hPa in 24\u00a0h',
      days: 'days of rising pressure',
    },
    lowPressure: {
      label: 'Low pressure',
      definition: 'The lowest fifth of your days',
      days: 'days of low pressure',
    },
    highTemperature: {
      label: 'Warm weather',
      definition: 'The warmest fifth of your days',
      days: 'warm days',
    },
    highHumidity: {
      label: 'Humid weather',
      definition: 'The most humid fifth of your days',
      days: 'humid days',
    },
    highAqi: {
      label: 'Air pollution',
      definition: 'The most polluted fifth of your days',
      days: 'days of higher pollution',
    },
    shortSleep: {
      label: 'Short night',
      definition: 'Under 6\u00a0h of sleep',
      days: 'days after a short night',
    },
    longSleep: {
      label: 'Long night',
      definition: 'The longest fifth of your nights',
      days: 'days after a long night',
    },
    lowSleepEfficiency: {
      label: 'Restless night',
      definition: 'Sleep efficiency in your lowest fifth',
      days: 'days after a restless night',
    },
    irregularWakeTime: {
      label: 'Irregular wake times',
      definition: 'Variation over 7 nights in your highest fifth',
      days: 'days after irregular wake times',
    },
    lowHrv: {
      label: 'Low heart rate variability',
      definition: 'In your lowest fifth the day before',
      days: 'days after low heart rate variability',
    },
    highRestingHr: {
      label: 'High resting heart rate',
      definition: 'In your highest fifth the day before',
      days: 'days after a high resting heart rate',
    },
    highWristTemp: {
      label: 'High wrist temperature',
      definition: 'In your highest fifth the night before',
      days: 'days after a high wrist temperature',
    },
    highActivity: {
      label: 'Very active day',
      definition: 'In your highest fifth the day before',
      days: 'days after a very active day',
    },
    intenseWorkout: {
      label: 'Intense workout',
      definition: '20\u00a0min or more the day before',
      days: 'days after an intense workout',
    },
    perimenstrual: {
      label: 'Around the start of a period',
      definition: 'From 2 days before to 2 days after',
      days: 'days around the start of a period',
    },
    quarter1: {
      label: '$t(catalog.cyclePhases.quarter1)',
      definition: 'Counted in calendar days',
      days: 'days in the first quarter of the cycle',
    },
    quarter2: {
      label: '$t(catalog.cyclePhases.quarter2)',
      definition: 'Counted in calendar days',
      days: 'days in the second quarter of the cycle',
    },
    quarter3: {
      label: '$t(catalog.cyclePhases.quarter3)',
      definition: 'Counted in calendar days',
      days: 'days in the third quarter of the cycle',
    },
    quarter4: {
      label: '$t(catalog.cyclePhases.quarter4)',
      definition: 'Counted in calendar days',
      days: 'days in the last quarter of the cycle',
    },
    habitSameDay: {
      label: '{{habitName}}, the same day',
      definition: 'One of your habits',
      days: 'days with “{{habitName}}”',
    },
    habitPreviousDay: {
      label: '{{habitName}}, the day before',
      definition: 'One of your habits',
      days: 'days after “{{habitName}}”',
    },
  },
};
