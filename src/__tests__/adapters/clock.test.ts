import { getCalendars } from 'expo-localization';
import { createSystemClock } from '../../adapters/clock';
import { getNow } from '../../domain/instants';

jest.mock('expo-localization', () => ({ getCalendars: jest.fn() }));

describe('createSystemClock', () => {
  it('follows a time zone change that the JavaScript engine has not noticed', () => {
    jest.spyOn(Date, 'now').mockReturnValue(Date.parse('2026-07-01T04:15:30Z'));
    jest.mocked(getCalendars).mockReturnValue([{ timeZone: 'Europe/Paris' }]);
    const clock = createSystemClock();

    jest.mocked(getCalendars).mockReturnValue([{ timeZone: 'America/Toronto' }]);

    expect(getNow(clock)).toBe('2026-07-01T00:15:30-04:00');
  });
});
