export const surfaces = {
  // The widgets have their own copies of these two, which a test compares with them.
  description: 'Log an attack without opening the app',
  since: 'since {{time}}',
  link: {
    title: 'Start an attack now?',
    confirm: 'Yes, log it',
    message: 'A link asked Accalmie to log an attack. Nothing is saved unless you confirm.',
  },
  guide: {
    introduction:
      'Set one up now, while you feel well. During an attack, one tap records the time and the details can wait.',
    device: 'Device',
    devices: { iphone: 'iPhone', watch: 'Apple Watch' },
    repeatedTaps: 'Tapping twice never logs two attacks.',
    lockScreen: {
      title: 'Lock Screen',
      step1: 'Touch and hold the Lock Screen, then tap Customise.',
      step2: 'Tap the area under the clock and choose Accalmie.',
      note: 'The widget works once your iPhone is unlocked. During an attack, anyone who sees the screen can read its start time. Needs iOS\u00a018.',
    },
    control: {
      title: 'Control Centre',
      step1: 'Open Control Centre, tap +, then Add a Control.',
      step2: 'Search for Accalmie and choose “Start attack”.',
      note: 'It can also replace the torch or the camera on the Lock Screen. Needs iOS\u00a018.',
    },
    actionButton: {
      title: 'Action button and Siri',
      step1: 'In Settings, open Action Button and swipe to Shortcut.',
      step2: 'Choose Accalmie, then “Start attack”.',
      note: 'Siri needs no setup. Say “Log an attack in Accalmie”.',
    },
    homeScreen: {
      title: 'Home Screen',
      step1: 'Touch and hold the Home Screen, tap Edit, then Add Widget.',
      step2: 'Search for Accalmie and add it.',
      note: 'During an attack it shows the start time, and nothing else. Needs iOS\u00a018.',
    },
    watchApp: {
      title: 'Watch app',
      step1: 'In the Watch app on your iPhone, install Accalmie.',
      step2: 'Open it once on your watch. The whole screen is the button.',
      note: 'Away from your iPhone, the watch keeps the time of your tap and sends it later. Needs watchOS\u00a011.',
    },
    complication: {
      title: 'Watch face',
      step1: 'Touch and hold the watch face, tap Edit and swipe to Complications.',
      step2: 'Tap a round or rectangular slot and choose Accalmie.',
      note: 'The attack can take a while to reach your iPhone. Open the watch app to send it at once.',
    },
    androidWidget: {
      title: 'Home screen widget',
      step1: 'Touch and hold an empty part of the home screen, then tap Widgets.',
      step2: 'Find Accalmie and drag it to the screen.',
      note: 'During an attack it shows the start time, and nothing else.',
    },
    androidShortcut: {
      title: 'Shortcut',
      step1: 'Touch and hold the Accalmie icon.',
      step2: 'Drag “Start attack” to the home screen.',
      note: 'A short vibration tells you that the attack is logged.',
    },
    hardwareKey: {
      title: 'Button or gesture',
      step1:
        'In your phone’s settings, find a button or gesture that opens an app, such as Quick Tap.',
      step2: 'Choose Accalmie, then its “Start attack” shortcut.',
      note: 'If shortcuts are not offered, use the link {{url}}. It opens the app and asks you to confirm.',
    },
  },
};
