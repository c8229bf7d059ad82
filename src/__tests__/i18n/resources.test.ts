import { en } from '../../i18n/en';
import { fr } from '../../i18n/fr';

function listMessages(resource: object, prefix = ''): [string, string][] {
  return Object.entries(resource).flatMap(([key, value]) =>
    typeof value === 'string' ? [[prefix + key, value]] : listMessages(value, `${prefix}${key}.`),
  );
}

function listPlaceholdersByKey(resource: object) {
  return Object.fromEntries(
    listMessages(resource).map(([key, text]) => [key, new Set(text.match(/{{(?!count}})\w+/g))]),
  );
}

describe('translations', () => {
  it('have the same keys and placeholders in both languages', () => {
    expect(listPlaceholdersByKey(fr)).toEqual(listPlaceholdersByKey(en));
  });

  it.each([
    ['the word « attaque »', /attaque/i],
    ['a straight apostrophe', /'/],
    ['a breaking space before punctuation', / [?!:;%»]/],
  ])('do not use %s in French', (_description, pattern) => {
    expect(listMessages(fr).filter(([, text]) => pattern.test(text))).toEqual([]);
  });
});
