import type { TimeOfDay } from '../../../types/primitives';

export const END_OF_DAY = '24:00';

const TIME_PREFIX = /^(?:(?:a|at|vers|around|about) |[~@] ?)/;
const TIME_PATTERN =
  /^(\d{1,2}) ?(?:[:.h]|heures?)? ?([0-5]\d)?(?::\d\d(?:\.\d+)?| ?min)? ?(?:([ap])\.?m?\.?)?$/;

const TIME_RANGE = /^(?:de |from )?(.+?)(?: ?[-–] ?| a | to )(.+)$/;
const MERIDIEM = /\d ?[ap]/;

/** "0.25" is either 00:25 or a spreadsheet's fraction of a day. */
const DAY_FRACTION = /^0\./;

const NAMED_TIMES = new Map([
  ['noon', '12:00'],
  ['midday', '12:00'],
  ['midi', '12:00'],
  ['midnight', '00:00'],
  ['minuit', '00:00'],
]);

/** Reads a normalized "14:30", "14h30", "14h", "1430" or "2:30 pm". May return `END_OF_DAY`. */
export function parseTime(value: string): TimeOfDay | null {
  const bareValue = value.replace(TIME_PREFIX, '');
  const match = TIME_PATTERN.exec(bareValue);
  if (match === null || DAY_FRACTION.test(bareValue)) {
    return NAMED_TIMES.get(bareValue) ?? null;
  }
  const [, hourText, minutes = '00', meridiem] = match;
  let hour = Number(hourText);
  if (meridiem !== undefined && hour <= 12) {
    hour = (hour % 12) + (meridiem === 'p' ? 12 : 0);
  }
  const time = `${String(hour).padStart(2, '0')}:${minutes}`;
  return time <= END_OF_DAY ? time : null;
}

/** Reads "14h-18h" or "2pm to 6pm". Returns null for "2-6pm", whose first time is ambiguous. */
export function parseTimeRange(value: string): [start: TimeOfDay, end: TimeOfDay] | null {
  const [, startText, endText] = TIME_RANGE.exec(value) ?? [];
  if (!startText || !endText || MERIDIEM.test(startText) !== MERIDIEM.test(endText)) {
    return null;
  }
  const startTime = parseTime(startText);
  const endTime = parseTime(endText);
  return startTime && endTime ? [startTime, endTime] : null;
}
