const NON_ASCII_PATTERN = /[\u0080-\uffff]/g;

/** Text that is mostly Devanagari would double in size if it were escaped. */
const MAX_ESCAPED_LENGTH_RATIO = 1.5;

function escapeCodeUnit(character: string): string {
  return `\\u${character.charCodeAt(0).toString(16).padStart(4, '0')}`;
}

/**
 * `JSON.stringify` with `\u` escapes, unless they would add much length. UTF-8 decoders are several
 * times faster on pure ASCII, and a single rupee sign takes a whole cache page off that path.
 */
export function serializeStoredJson(value: unknown): string {
  const json = JSON.stringify(value);
  const escapedJson = json.replace(NON_ASCII_PATTERN, escapeCodeUnit);
  return escapedJson.length <= json.length * MAX_ESCAPED_LENGTH_RATIO ? escapedJson : json;
}
