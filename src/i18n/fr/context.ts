export const context = {
  title: 'Contexte',
  sources: { weather: 'Météo', health: 'Santé', cycle: 'Cycle' },
  unknownValue: 'Inconnue',
  units: {
    hPa: '{{value}}\u00a0hPa',
    celsius: '{{value}}\u00a0°C',
    milliseconds: '{{value}}\u00a0ms',
    bpm: '{{value}}\u00a0bpm',
    kcal: '{{value}}\u00a0kcal',
  },
  missing: {
    badge: 'Données manquantes',
    fields: 'Il manque\u00a0: {{fieldNames}}',
    separator: '\u00a0; ',
    sources: {
      weather: 'Ni pression, ni météo, ni qualité de l’air',
      health: 'Aucune donnée de sommeil, de cœur ou d’activité',
      cycle: 'Jour du cycle inconnu',
    },
    reasons: {
      weatherUnconfigured: 'Cette version d’Accalmie n’a pas de service météo.',
      weatherOff: 'La météo est désactivée. Activez-la pour l’enregistrer désormais.',
      weatherNoPermission:
        'Autorisez votre position approximative pour enregistrer désormais la météo.',
      weatherPending:
        'Données pas encore reçues. Ouvrez Accalmie avant {{deadline}}, avec une connexion et la localisation activée, pour les ajouter.',
      weatherFinal:
        'Accalmie n’a pas reçu ces données à temps, ou ne sait pas où vous étiez au début de cette crise.',
      healthPending:
        'Ces données sont ajoutées dès leur arrivée dans {{storeName}}. Sinon, vérifiez qu’Accalmie y a accès et que votre montre les mesure.',
      healthFinal: 'Les données ne sont plus ajoutées à une crise de plus de 90\u00a0jours.',
      noPeriodStart: 'Ajoutez le premier jour du cycle pendant lequel cette crise a commencé.',
    },
    open: { DataSources: 'Voir les sources', Cycle: 'Voir le cycle' },
  },
  pressure: {
    title: 'Pression de l’air',
    past: 'Depuis 24\u00a0h',
    now: 'Maintenant',
    forecast: 'D’ici 24\u00a0h',
    time: 'Heure',
    summary:
      'La pression atmosphérique est de {{current}}. Variation depuis 24\u00a0heures\u00a0: {{past}}. Variation prévue d’ici 24\u00a0heures\u00a0: {{forecast}}.',
    stale: 'La météo n’a pas pu être mise à jour. Voici la dernière prévision reçue.',
  },
};
