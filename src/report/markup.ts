const ENTITIES: Record<string, string> = {
  '&': '&amp;',
  '<': '&lt;',
  '>': '&gt;',
  '"': '&quot;',
  "'": '&#39;',
};

/** HTML or SVG whose text has been escaped. */
export interface Markup {
  readonly source: string;
}

/** As in JSX, a string is text, an array is concatenated, and null and false render nothing. */
export type Content = Markup | string | number | null | false | Content[];

function toSource(content: Content): string {
  if (content === null || content === false) {
    return '';
  }
  if (Array.isArray(content)) {
    return content.map(toSource).join('');
  }
  if (typeof content === 'string') {
    return content.replace(/[&<>"']/g, (character) => ENTITIES[character] ?? character);
  }
  return typeof content === 'number' ? String(content) : content.source;
}

/** A template tag that escapes every interpolated string, so user text cannot become markup. */
export function markup(literals: TemplateStringsArray, ...contents: Content[]): Markup {
  const source = literals.reduce(
    (result, literal, index) => result + toSource(contents[index - 1] ?? null) + literal,
  );
  return { source };
}
