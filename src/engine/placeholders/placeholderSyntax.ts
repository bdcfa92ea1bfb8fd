import type { PrivateValue } from '../../types/detection';
import type { TextSpan } from '../../types/page';

const UNDERSCORE = String.raw`\\?_`;
const SPACE = '[ \u00a0\u202f]';
const SEPARATOR = `(?:${UNDERSCORE}|${SPACE}|[-\u2011])`;
// [NAME_1], \[NAME\_1\], [ name 1 ]
const BRACKETED = String.raw`\\?\[${SPACE}{0,3}([a-z]+(?:${SEPARATOR}[a-z]+){0,3}${SEPARATOR}\d+)${SPACE}{0,3}\\?\]`;
// NAME_1 and _NAME_1_, but not LAST_NAME_1 or NAME_1_OLD
const BARE = String.raw`(?<![a-z\d](?:${UNDERSCORE})?)((?:[a-z]+${UNDERSCORE}){1,4}\d+)(?!(?:${UNDERSCORE})?[a-z\d])`;
const PLACEHOLDER_PATTERN = new RegExp(`${BRACKETED}|${BARE}`, 'gi');
const SEPARATOR_PATTERN = new RegExp(SEPARATOR, 'g');

export function getPlaceholderLabel({ type, subtype }: Omit<PrivateValue, 'value'>): string {
  return (subtype ?? type).toUpperCase();
}

/** Finds placeholders in the spellings that models use, and gives each one's standard form. */
export function findPlaceholders(text: string): (TextSpan & { placeholder: string })[] {
  return [...text.matchAll(PLACEHOLDER_PATTERN)].flatMap((match) => {
    const [matchedText, bracketedName, bareName] = match;
    const charEnd = match.index + matchedText.length;
    // A text that ends in "[NAME_1" may have been cut inside "[NAME_12]".
    if (bareName && text[match.index - 1] === '[' && charEnd === text.length) return [];
    const name = (bracketedName ?? bareName).replace(SEPARATOR_PATTERN, '_').toUpperCase();
    return [{ charStart: match.index, charEnd, placeholder: `[${name}]` }];
  });
}
