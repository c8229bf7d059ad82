export const shield = {
  title: 'Today’s shield',
  spokenScore: 'Shield: {{score}}%, {{tier}}',
  tiers: {
    green: { label: 'Strong', description: 'Little counts against you today.' },
    amber: { label: 'Reduced', description: 'Several things add up today. Go gently if you can.' },
    red: { label: 'Low', description: 'A lot adds up today. It is a day to be careful.' },
  },
  noScore: {
    title: 'Not enough data',
    message: 'The shield needs at least one of the values below.',
  },
  noPenalty: 'Nothing lowers it',
  missingCount_one: '{{count}} value missing',
  missingCount_other: '{{count}} values missing',
  sections: {
    penalized: 'What lowers it',
    unpenalized: 'What is fine',
    missing: 'Missing, so not counted',
    formula: 'How it is calculated',
  },
  inputs: {
    pressure: {
      label: 'Air pressure',
      penalty: 'Falling pressure',
      value: '{{value}}\u00a0hPa in 24\u00a0h',
      missing: 'No weather for today yet',
      rule: 'Pressure down more than 6\u00a0hPa in 24\u00a0h',
    },
    sleep: {
      label: 'Sleep',
      penalty: 'Short night',
      value: '{{value}} last night',
      missing: 'No sleep recorded for last night',
      rule: 'Under 6\u00a0h of sleep',
    },
    hrv: {
      label: 'Heart rate variability',
      penalty: 'Low heart rate variability',
      value: '{{value}}\u00a0ms today',
      missing: 'Needs a value today, and 7 in the previous 30 days',
      rule: 'Heart rate variability more than one standard deviation below your 30-day mean',
    },
    habit: {
      label: '{{habitName}}',
      penalty: '{{habitName}}',
      value: 'Answered {{value}} today',
      missing: 'Not answered today',
      rule: 'Each habit answered Yes that has r\u00a0≥\u00a00.3 over 90 days',
    },
  },
  formula:
    'The score starts at 100. It is strong from 70, reduced from 40 to 69, and low under 40.',
  limits:
    'The shield is a reminder to be careful. It is not the probability of an attack, and not a reason to take or change a medication.',
};
