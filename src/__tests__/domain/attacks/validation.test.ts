import { validateAttackTimes } from '../../../domain/attacks/validation';

describe('validateAttackTimes at 15:00 in Paris', () => {
  it.each([
    ['10:00:00+02:00', '10:00:00+02:00', null],
    ['10:00:00+02:00', '05:00:00-04:00', null],
    ['10:00:00+02:00', '09:59:00+02:00', { endAt: 'endBeforeStart' }],
    ['10:00:00+02:00', '15:01:00+02:00', { endAt: 'endInFuture' }],
    ['15:01:00+02:00', '15:02:00+02:00', { startAt: 'startInFuture' }],
  ])('from %s to %s gives %j', (startTime, endTime, expectedErrors) => {
    const times = { startAt: `2026-06-30T${startTime}`, endAt: `2026-06-30T${endTime}` };

    expect(validateAttackTimes(times, '2026-06-30T15:00:00+02:00')).toEqual(expectedErrors);
  });
});
