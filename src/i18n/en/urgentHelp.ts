export const urgentHelp = {
  emergency: 'Get emergency help now',
  consultation: 'Get medical advice promptly',
  signs: {
    suddenPain: 'Sudden pain that peaks within five minutes',
    fever: 'A headache with fever',
    deficit: 'New weakness, or new trouble speaking or seeing',
    confusion: 'Confusion or drowsiness',
    injury: 'A headache after a recent head injury',
    patternChange: 'A marked change in your usual headaches',
    longAttack: 'An attack that lasts more than 72 hours',
  },
  note: 'This list, based on NICE guideline CG150, is not complete. If in doubt, call. Abroad, dial 112 or the local emergency number.',
  call: 'Call {{phoneNumber}}',
  callFailed: 'The call could not be started. Dial {{phoneNumber}} yourself.',
};
