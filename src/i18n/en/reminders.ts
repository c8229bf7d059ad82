// A lock screen shows these, so none names a medication, a symptom or the condition.
export const reminders = {
  channelName: 'Reminders',
  attack: {
    title: 'How are you feeling?',
    body: 'Your journal entry is still open. Tap to close it and note what helped.',
  },
  injectionTomorrow: {
    title: 'Planned for tomorrow',
    body: 'Open your calendar to see what is due.',
  },
  injectionToday: {
    title: 'Planned for today',
    body: 'Open your calendar, and log it once it is done.',
  },
  preventiveDose: { title: 'Your daily reminder', body: 'Tap to tick it off for today.' },
};
