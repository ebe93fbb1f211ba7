/** Markup that is safe to print. Only `html` and `markAsSafe` produce it. */
export interface SafeHtml {
  readonly markup: string;
}

type HtmlValue = SafeHtml | string | number | false | null | undefined | readonly HtmlValue[];

function renderValue(value: HtmlValue): string {
  if (value === false || value === null || value === undefined) {
    return '';
  }
  if (typeof value !== 'object') {
    return String(value).replace(/[&<>"']/g, character => `&#${character.charCodeAt(0)};`);
  }
  return 'markup' in value ? value.markup : value.map(renderValue).join('');
}

/** A template tag that escapes every interpolated string. */
export function html(parts: TemplateStringsArray, ...values: HtmlValue[]): SafeHtml {
  return { markup: parts.map((part, index) => part + renderValue(values[index])).join('') };
}

/** For constants in the source code, never for text from a user. */
export function markAsSafe(markup: string): SafeHtml {
  return { markup };
}
