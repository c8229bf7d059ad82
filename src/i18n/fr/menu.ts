export const menu = {
  sections: {
    journal: 'Agenda',
    app: 'Application',
    help: 'Aide',
    tracking: 'Suivi',
    data: 'Vos données',
    legal: 'Crédits',
  },
  routes: {
    Habits: {
      label: 'Habitudes',
      description: 'Des questions Oui/Non pour tester vos déclencheurs',
    },
    Reports: { label: 'Rapports', description: 'Un PDF pour votre neurologue' },
    Cycle: { label: 'Cycle', description: 'Mode de suivi et dates des règles' },
    Settings: { label: 'Réglages', description: 'Langue, autorisations, sauvegarde et export' },
    QuickStartGuide: {
      label: 'Widgets et raccourcis',
      description: 'Noter une crise sans ouvrir l’app',
    },
    UrgentHelp: { label: 'Aide urgente', description: 'Quand un mal de tête ne peut pas attendre' },
    About: { label: 'À propos', description: 'Avertissement, confidentialité et licences' },
    Licenses: { label: 'Licences', description: 'Logiciels libres et polices' },
    DataSources: { label: 'Sources de données', description: 'Santé, position et météo' },
    TrackedDays: { label: 'Jours suivis', description: 'Début de l’agenda et interruptions' },
    Security: { label: 'Verrouillage', description: 'Protéger l’agenda comme votre téléphone' },
    Backup: { label: 'Sauvegarde', description: 'Une copie chiffrée dans votre propre cloud' },
    Restore: { label: 'Restaurer', description: 'Depuis une sauvegarde ou un export' },
    Export: { label: 'Exporter', description: 'Tout l’agenda en JSON et CSV' },
    Import: { label: 'Importer', description: 'Depuis Migraine Buddy ou un tableur' },
    DeleteData: {
      label: 'Supprimer toutes les données',
      description: 'Effacer l’agenda de ce téléphone',
    },
  },
};
