/** At most one attack is open, so one id suffices. The Swift targets schedule under it too. */
export const ATTACK_REMINDER_ID = 'attack-reminder';

export const ATTACK_REMINDER_DELAY_HOURS = 24;
