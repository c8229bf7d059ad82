import { resolveColorScheme } from '../../domain/colorScheme';

describe('resolveColorScheme on a phone in light mode', () => {
  it.each([
    ['system', false, 'light'],
    ['system', true, 'dark'],
    ['light', true, 'light'],
    ['dark', false, 'dark'],
  ] as const)(
    'with preference %s and an open attack %s, is %s',
    (preference, hasOpenAttack, expectedScheme) => {
      expect(resolveColorScheme(preference, 'light', hasOpenAttack)).toBe(expectedScheme);
    },
  );
});
