/**
 * Returns a function that gives the first key with a term that matches a whole normalized text.
 * Terms are regular expression sources.
 */
export function createTermMatcher<Key extends string>(
  termsByKey: Partial<Record<Key, string[]>>,
): (normalizedText: string) => Key | null {
  const patterns = (Object.entries(termsByKey) as [Key, string[]][]).map(([key, terms]) => ({
    key,
    pattern: new RegExp(`^(?:${terms.join('|')})$`),
  }));
  return (normalizedText) =>
    patterns.find(({ pattern }) => pattern.test(normalizedText))?.key ?? null;
}
