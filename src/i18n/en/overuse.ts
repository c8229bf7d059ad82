export const overuse = {
  title: 'Medication days',
  description: 'Against overuse thresholds',
  attacks_one: 'Attack',
  attacks_other: 'Attacks',
  mohDays_one: 'MOH day',
  mohDays_other: 'MOH days',
  mohHint:
    'MOH (medication-overuse headache) days: those with a triptan, or with a painkiller that reached its threshold.',
  acuteDays_one: 'Day with acute medication',
  acuteDays_other: 'Days with acute medication',
  period: 'Period',
  periods: { month: 'This month', last30Days: 'Last 30 days' },
  byGroup: 'Days of use / threshold',
  againstThreshold: '{{dayCount}} / {{threshold}}',
  groups: {
    triptan: 'Triptans',
    simpleAnalgesic: 'Simple painkillers and NSAIDs',
    combinationAnalgesic: 'Combination painkillers',
    opioid: 'Opioids',
    ergot: 'Ergot derivatives',
    multipleClasses: 'Several classes together',
  },
  usage: {
    month: '{{group}}: {{dayCount}} days this month (threshold:\u00a0{{threshold}}).',
    last30Days: '{{group}}: {{dayCount}} of the last 30 days (threshold:\u00a0{{threshold}}).',
  },
  reached: {
    title: 'Medication overuse threshold reached',
    badge: 'Threshold reached',
    advice: 'Frequent use can keep headaches going. Consider talking to a doctor or pharmacist.',
  },
  approaching: {
    title: 'Close to a medication threshold',
    badge: 'Close to the threshold',
    advice: 'A doctor or pharmacist can advise you.',
  },
  method: {
    title: 'How days are counted',
    thresholds:
      'A day counts once, however many doses you took. The thresholds come from the International Classification of Headache Disorders (ICHD-3). They are not dose limits, and reaching one is not a diagnosis.',
    mohDays:
      'MOH stands for medication-overuse headache. MOH days are your triptan days, plus the days of any other single group that reached its threshold.',
    multipleClasses:
      'When you use several groups and none reaches its own threshold, their days are also counted together.',
    uncounted:
      'Gepants, preventives, anti-CGRP treatments and the class “Other” are never counted.',
  },
};
