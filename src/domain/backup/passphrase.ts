export const MIN_PASSPHRASE_LENGTH = 8;

export type PassphraseError = 'tooShort' | 'mismatch';

/** Keyboards encode an accented letter as one code point or two; both must give the same key. */
export function normalizePassphrase(passphrase: string): string {
  return passphrase.normalize('NFC');
}

/** Returns null if `passphrase` can protect a backup. */
export function validatePassphrase(
  passphrase: string,
  confirmation: string,
): PassphraseError | null {
  const normalizedPassphrase = normalizePassphrase(passphrase);
  if ([...normalizedPassphrase.trim()].length < MIN_PASSPHRASE_LENGTH) {
    return 'tooShort';
  }
  return normalizedPassphrase === normalizePassphrase(confirmation) ? null : 'mismatch';
}
