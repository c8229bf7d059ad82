/** Returns `text` in lower case without accents or extra spaces, for matching typed names. */
export function normalizeText(text: string): string {
  return text
    .normalize('NFD')
    .replace(/[\u0300-\u036f]/g, '')
    .toLowerCase()
    .replace(/œ/g, 'oe')
    .replace(/’/g, "'")
    .replace(/\s+/g, ' ')
    .trim();
}
