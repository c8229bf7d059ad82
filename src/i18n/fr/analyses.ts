export const analyses = {
  period: 'Période',
  periodSection: 'Chiffres de la période',
  showChart: 'Graphique',
  showTable: 'Tableau',
  showMore: 'En afficher {{count}} de plus',
  showLess: 'En afficher moins',
  createReport: 'Créer un rapport',
  kpis: {
    attacks: 'Crises',
    attackDays: 'Jours de crise',
    headacheDays: 'Jours de mal de tête',
    attackFreeDays: 'Jours sans crise',
    medianDuration: 'Durée médiane',
    meanIntensity: 'Intensité moyenne',
    acuteMedicationDays: 'Jours de traitement de crise',
    mohDays: 'Jours CAM',
    triptanEfficacy_zero: 'Efficacité du triptan',
    triptanEfficacy_one:
      'Efficacité du triptan\u00a0: bonne ou complète, sur {{count}} crise évaluée',
    triptanEfficacy_other:
      'Efficacité du triptan\u00a0: bonne ou complète, sur {{count}} crises évaluées',
    trackedDays_one: '{{count}} jour suivi.',
    trackedDays_other: '{{count}} jours suivis.',
  },
  months: {
    title: 'Mois par mois',
    month: 'Mois',
    empty: 'Aucune crise ces mois-ci.',
    partial: 'Mois incomplet',
    attackDayCount_one: '{{count}} jour de crise',
    attackDayCount_other: '{{count}} jours de crise',
  },
  heatmap: {
    title: 'Zones douloureuses',
    zone: 'Zone',
    empty:
      'Aucune zone sur cette période. Indiquez où vous avez mal dans une crise pour la voir ici.',
  },
  onsets: {
    timeOfDay: { title: 'Heure de début', header: 'Moment' },
    weekday: { title: 'Jour de début', header: 'Jour' },
    dayParts: { night: 'Nuit', morning: 'Matin', afternoon: 'Après-midi', evening: 'Soir' },
    untimed_one: '{{count}} crise importée sans heure de début connue n’est pas comptée.',
    untimed_other: '{{count}} crises importées sans heure de début connue ne sont pas comptées.',
    dayPartFrom: '{{name}}, dès {{time}}',
  },
  correlations: {
    title: 'Corrélations',
    trigger: 'Déclencheur possible',
    notable: 'Notable',
    sampleWarning: 'Peut être un hasard, ou un effet de la crise',
    progress: 'Jours avec météo, santé ou habitudes\u00a0: {{count}} sur {{minCount}}',
    explanation:
      'r va de −1 à 1\u00a0: au-dessus de 0, la valeur est plus haute les jours de crise. Il est notable dès 0,3, dans les deux sens. n est le nombre de jours comparés\u00a0; il en faut 30 par ligne. Une corrélation ne dit pas ce qui déclenche une crise.',
    nullReasons: {
      insufficientData: 'Pas assez de données',
      onlyYesAnswers: 'Seulement des Oui\u00a0: il faut aussi vos jours Non',
      constantFactor: 'La même valeur chaque jour',
      noAttackDay: 'Aucune crise ces jours-là',
      onlyAttackDays: 'Une crise chacun de ces jours',
    },
  },
  response: {
    title: 'Réponse au traitement de fond',
    rate: 'Jours de crise par 28 jours',
    startedOn: 'Commencé le {{date}}',
    before: 'Avant ({{count}} jours)',
    onTreatment: 'Sous traitement ({{count}} derniers jours)',
    insufficientData:
      'Il faut {{minCount}} jours suivis de chaque côté. Vous en avez {{before}} avant et {{onTreatment}} sous traitement.',
    explanation:
      'Les crises varient aussi d’elles-mêmes\u00a0: un écart peut avoir d’autres raisons. Parlez-en à votre médecin.',
  },
};
