export const tracking = {
  explanation:
    'Un jour suivi où rien n’est noté compte comme un jour sans crise. Les autres jours sont exclus des jours sans crise et de la recherche de déclencheurs.',
  start: { title: 'Début de l’agenda', label: 'Premier jour suivi' },
  breaks: {
    title: 'Interruptions',
    empty: 'Aucune interruption. Ajoutez les périodes où vous n’avez pas tenu votre agenda.',
    add: 'Ajouter une interruption',
    edit: 'Modifier l’interruption',
    firstDay: 'Premier jour',
    lastDay: 'Dernier jour',
    reversed: 'Le dernier jour ne peut pas précéder le premier.',
    remove: 'Compter à nouveau ces jours',
  },
  gap: {
    title: 'Ces jours étaient-ils sans crise\u00a0?',
    message:
      'Cet agenda n’a pas été ouvert du {{startDate}} au {{endDate}}. Pour l’instant, ces jours sont exclus de vos analyses.',
    attackFree: 'Oui, il ne manque aucune crise',
    untracked: 'Non, ou je ne sais plus',
  },
};
