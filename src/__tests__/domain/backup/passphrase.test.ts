import { validatePassphrase } from '../../../domain/backup/passphrase';

describe('validatePassphrase', () => {
  it.each([
    ['8 characters', '12345678', '12345678', null],
    ['7 characters', '1234567', '1234567', 'tooShort'],
    ['spaces only', ' '.repeat(8), ' '.repeat(8), 'tooShort'],
    ['4 emoji', '🤕🤕🤕🤕', '🤕🤕🤕🤕', 'tooShort'],
    ['a different letter case', 'quiet morning', 'Quiet morning', 'mismatch'],
    ['two encodings of an accent', '\u00e9t\u00e9 calme', 'e\u0301te\u0301 calme', null],
  ])('with %s', (_description, passphrase, confirmation, expectedError) => {
    expect(validatePassphrase(passphrase, confirmation)).toBe(expectedError);
  });
});
