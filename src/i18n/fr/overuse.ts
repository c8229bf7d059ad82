export const overuse = {
  title: 'Jours de prise',
  description: 'Face aux seuils d’abus',
  attacks_one: 'Crise',
  attacks_other: 'Crises',
  mohDays_one: 'Jour CAM',
  mohDays_other: 'Jours CAM',
  mohHint:
    'Jours CAM (céphalée par abus médicamenteux)\u00a0: ceux avec un triptan, ou un antidouleur ayant atteint son seuil.',
  acuteDays_one: 'Jour avec traitement de crise',
  acuteDays_other: 'Jours avec traitement de crise',
  period: 'Période',
  periods: { month: 'Ce mois-ci', last30Days: '30 derniers jours' },
  byGroup: 'Jours de prise / seuil',
  againstThreshold: '{{dayCount}} / {{threshold}}',
  groups: {
    triptan: 'Triptans',
    simpleAnalgesic: 'Antalgiques simples et AINS',
    combinationAnalgesic: 'Associations d’antalgiques',
    opioid: 'Opioïdes',
    ergot: 'Dérivés de l’ergot',
    multipleClasses: 'Plusieurs classes cumulées',
  },
  usage: {
    month: '{{group}}\u00a0: {{dayCount}} jours ce mois-ci (seuil\u00a0:\u00a0{{threshold}}).',
    last30Days:
      '{{group}}\u00a0: {{dayCount}} des 30 derniers jours (seuil\u00a0:\u00a0{{threshold}}).',
  },
  reached: {
    title: 'Seuil d’abus médicamenteux atteint',
    badge: 'Seuil atteint',
    advice:
      'Des prises fréquentes peuvent entretenir les maux de tête. Pensez à en parler à un médecin ou à un pharmacien.',
  },
  approaching: {
    title: 'Un seuil de prise approche',
    badge: 'Proche du seuil',
    advice: 'Un médecin ou un pharmacien peut vous conseiller.',
  },
  method: {
    title: 'Le décompte des jours',
    thresholds:
      'Un jour compte une seule fois, quel que soit le nombre de prises. Les seuils viennent de la Classification internationale des céphalées (ICHD-3). Ce ne sont pas des doses maximales, et en atteindre un n’est pas un diagnostic.',
    mohDays:
      'CAM signifie céphalée par abus médicamenteux. Les jours CAM sont vos jours de triptan, plus ceux de tout autre groupe ayant atteint son seuil à lui seul.',
    multipleClasses:
      'Si vous utilisez plusieurs groupes sans qu’aucun n’atteigne son seuil, leurs jours sont aussi comptés ensemble.',
    uncounted:
      'Les gépants, les traitements de fond, les anti-CGRP et la classe «\u00a0Autre\u00a0» ne sont jamais comptés.',
  },
};
