import escapeHtml from 'escape-html';

/** HTML that `markup` inserts without escaping. */
export interface Markup {
  readonly html: string;
}

type MarkupValue = Markup | string | null | undefined | false | MarkupValue[];

function convertToHtml(value: MarkupValue): string {
  if (!value) return '';
  if (typeof value === 'string') return escapeHtml(value);
  return Array.isArray(value) ? value.map(convertToHtml).join('') : value.html;
}

/**
 * A template tag that escapes every interpolated string. It is not named `html`, because Prettier
 * would then reformat the templates and change the whitespace of `pre-wrap` elements.
 */
export function markup(literals: TemplateStringsArray, ...values: MarkupValue[]): Markup {
  return {
    html: literals.map((literal, index) => literal + convertToHtml(values[index])).join(''),
  };
}
