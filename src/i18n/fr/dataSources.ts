export const dataSources = {
  latestData: 'Dernières données',
  today: 'Aujourd’hui',
  noRecentData: 'Rien de récent',
  health: {
    step: {
      title: 'Sommeil, cœur et activité',
      message:
        'Accalmie lit ces données dans {{storeName}} pour chercher vos déclencheurs, sans rien y écrire.',
    },
    stores: { healthKit: 'Apple Santé', healthConnect: 'Santé Connect' },
    types: {
      sleep: 'Sommeil',
      hrv: 'Variabilité cardiaque',
      restingHr: 'Pouls au repos',
      wristTemperature: 'Température du poignet',
      activeEnergy: 'Énergie active',
      workouts: 'Séances d’exercice',
      menstrualFlow: 'Règles',
    },
    noAccess: 'Pas d’accès',
    allow: 'Autoriser l’accès',
    open: 'Ouvrir {{storeName}}',
    openFailed: 'Impossible d’ouvrir {{storeName}}',
    help: {
      healthKit:
        'Apple Santé n’indique pas aux apps ce que vous avez refusé. S’il manque des données, vérifiez-y Profil › Apps › Accalmie.',
      healthConnect:
        'S’il manque des données, vérifiez dans Santé Connect les autorisations d’Accalmie et de l’app de votre montre.',
    },
    unavailable: {
      healthKit:
        'Apple Santé n’est pas disponible sur cet appareil. Le reste d’Accalmie fonctionne normalement.',
      healthConnect:
        'Santé Connect n’est pas disponible sur ce téléphone. Installez-le ou mettez-le à jour depuis Google Play, puis autorisez l’accès dans Réglages › Sources de données.',
    },
  },
  weather: {
    step: {
      title: 'La météo locale',
      message:
        'Avec votre position, Accalmie note la pression, la température, l’humidité et la qualité de l’air.',
      noHistory: 'Accalmie ne garde aucun historique de vos déplacements.',
    },
    enable: 'Enregistrer la météo',
    privacy: 'Le service météo reçoit votre position à 1\u00a0km près, et rien de votre agenda.',
    off: 'Accalmie ne lit pas votre position et ne contacte pas le service météo. La météo déjà notée dans votre agenda est conservée.',
    airQuality: 'Qualité de l’air',
    needsLocation: 'La météo a besoin de votre position approximative.',
    allow: 'Autoriser la position',
    failures: {
      noLocation:
        'Votre téléphone n’a pas trouvé sa position. Vérifiez que la localisation est activée.',
      unreachable:
        'Le service météo est injoignable. Accalmie réessaiera à la prochaine ouverture.',
    },
  },
};
