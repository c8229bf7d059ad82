export const surfaces = {
  description: 'Noter une crise sans ouvrir l’app',
  since: 'depuis {{time}}',
  link: {
    title: 'Noter une crise maintenant\u00a0?',
    confirm: 'Oui, la noter',
    message:
      'Un lien a demandé à Accalmie de noter une crise. Rien n’est enregistré sans votre confirmation.',
  },
  guide: {
    introduction:
      'Installez-en un maintenant, tant que tout va bien. Pendant une crise, un seul geste note l’heure et le reste peut attendre.',
    device: 'Appareil',
    devices: { iphone: 'iPhone', watch: 'Apple Watch' },
    repeatedTaps: 'Appuyer deux fois ne note jamais deux crises.',
    lockScreen: {
      title: 'Écran verrouillé',
      step1: 'Maintenez le doigt sur l’écran verrouillé, puis touchez Personnaliser.',
      step2: 'Touchez la zone sous l’heure et choisissez Accalmie.',
      note: 'Le widget agit une fois l’iPhone déverrouillé. Pendant une crise, toute personne qui voit l’écran peut lire son heure de début. Nécessite iOS\u00a018.',
    },
    control: {
      title: 'Centre de contrôle',
      step1: 'Ouvrez le centre de contrôle, touchez +, puis Ajouter une commande.',
      step2: 'Cherchez Accalmie et choisissez «\u00a0Noter une crise\u00a0».',
      note: 'Cette commande peut aussi remplacer la lampe ou l’appareil photo sur l’écran verrouillé. Nécessite iOS\u00a018.',
    },
    actionButton: {
      title: 'Bouton Action et Siri',
      step1: 'Dans Réglages, ouvrez Bouton Action et balayez jusqu’à Raccourci.',
      step2: 'Choisissez Accalmie, puis «\u00a0Noter une crise\u00a0».',
      note: 'Avec Siri, rien à régler. Dites «\u00a0Note une crise dans Accalmie\u00a0».',
    },
    homeScreen: {
      title: 'Écran d’accueil',
      step1: 'Maintenez le doigt sur l’écran d’accueil, touchez Modifier, puis Ajouter un widget.',
      step2: 'Cherchez Accalmie et ajoutez son widget.',
      note: 'Pendant une crise, il affiche l’heure de début, et rien d’autre. Nécessite iOS\u00a018.',
    },
    watchApp: {
      title: 'App de la montre',
      step1: 'Dans l’app Watch de votre iPhone, installez Accalmie.',
      step2: 'Ouvrez-la une fois sur la montre. Tout l’écran sert de bouton.',
      note: 'Loin de l’iPhone, la montre garde l’heure de votre appui et l’envoie plus tard. Nécessite watchOS\u00a011.',
    },
    complication: {
      title: 'Cadran',
      step1: 'Maintenez le doigt sur le cadran, touchez Modifier et balayez jusqu’à Complications.',
      step2: 'Touchez un emplacement rond ou rectangulaire et choisissez Accalmie.',
      note: 'La crise peut mettre un moment à arriver sur l’iPhone. Ouvrez l’app de la montre pour l’envoyer aussitôt.',
    },
    androidWidget: {
      title: 'Widget d’écran d’accueil',
      step1: 'Maintenez le doigt sur une zone vide de l’écran d’accueil, puis touchez Widgets.',
      step2: 'Trouvez Accalmie et faites glisser son widget sur l’écran.',
      note: 'Pendant une crise, il affiche l’heure de début, et rien d’autre.',
    },
    androidShortcut: {
      title: 'Raccourci',
      step1: 'Maintenez le doigt sur l’icône d’Accalmie.',
      step2: 'Faites glisser «\u00a0Noter une crise\u00a0» sur l’écran d’accueil.',
      note: 'Une courte vibration confirme que la crise est notée.',
    },
    hardwareKey: {
      title: 'Bouton ou geste',
      step1:
        'Dans les paramètres du téléphone, trouvez un bouton ou un geste qui ouvre une app, comme le tapotement rapide.',
      step2: 'Choisissez Accalmie, puis son raccourci «\u00a0Noter une crise\u00a0».',
      note: 'Si les raccourcis ne sont pas proposés, utilisez le lien {{url}}. Il ouvre l’app et vous demande de confirmer.',
    },
  },
};
