import { buildHabit } from '../../../test/builders';
import { countIncompleteDays, validateHabitName } from '../../domain/habits';

describe('validateHabitName', () => {
  it.each([
    ['', 'empty'],
    ['   ', 'empty'],
    ['a', null],
    ['a'.repeat(40), null],
    ['🍷'.repeat(40), null],
    ['a'.repeat(41), 'tooLong'],
    [' CAFE ', 'duplicate'],
  ])('with "Café" stored, gives %j the error %s', (name, expectedError) => {
    expect(validateHabitName(name, [buildHabit({ name: 'Café' })])).toBe(expectedError);
  });
});

describe('countIncompleteDays', () => {
  const dates = ['2026-06-27', '2026-06-28', '2026-06-29'];

  it('counts a No as an answer', () => {
    const habit = buildHabit();

    expect(
      countIncompleteDays(
        [habit],
        [{ habitId: habit.id, date: '2026-06-28', value: false }],
        dates,
      ),
    ).toBe(2);
  });

  it('ignores the days before a habit was created', () => {
    expect(
      countIncompleteDays([buildHabit({ createdAt: '2026-06-29T20:00:00+02:00' })], [], dates),
    ).toBe(1);
  });

  it('ignores an archived habit', () => {
    expect(countIncompleteDays([buildHabit({ archived: true })], [], dates)).toBe(0);
  });
});
