import { getTranslator } from '../../i18n';
import { createFormatter } from '../../i18n/formatter';

const english = createFormatter('en', true);
const french = createFormatter('fr', true);

describe('formatter', () => {
  it('uses a decimal comma in French', () => {
    expect(french.formatNumber(6.25, 2)).toBe('6,25');
  });

  it('drops the sign of a value that rounds to zero', () => {
    expect(english.formatNumber(-0.004, 2)).toBe('0.00');
  });

  it('shows an instant at its own offset', () => {
    expect(french.formatDateTime('2026-07-01T01:00:00-04:00')).toBe('1er juil. 2026 à 01:00');
  });

  it('follows a 12-hour phone in English', () => {
    expect(createFormatter('en', false).formatTimeOfDay('21:05')).toBe('9:05 PM');
  });

  it.each([
    [45, '45\u00a0min'],
    [119.6, '2\u00a0h'],
    [1830, '30\u00a0h 30\u00a0min'],
  ])('formats %d minutes as %s', (durationMin, expectedText) => {
    expect(english.formatDuration(durationMin)).toBe(expectedText);
  });
});

describe('plurals', () => {
  it.each([
    ['en', 0, '0 attacks'],
    ['en', 1, '1 attack'],
    ['fr', 0, '0 crise'],
    ['fr', 2, '2 crises'],
  ] as const)('in %s, %i reads %j', (language, count, expectedText) => {
    expect(getTranslator(language)('common.attackCount', { count })).toBe(expectedText);
  });
});
