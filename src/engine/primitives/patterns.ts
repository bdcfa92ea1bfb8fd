/**
 * Returns what `text.matchAll` does for the global `pattern`, which must not match an empty string.
 * `matchAll` copies its pattern, and compiling a copy can take longer than searching a page.
 */
export function findPatternMatches(text: string, pattern: RegExp): RegExpExecArray[] {
  const matches: RegExpExecArray[] = [];
  pattern.lastIndex = 0;
  for (let match = pattern.exec(text); match; match = pattern.exec(text)) {
    if (pattern.lastIndex <= match.index) {
      throw new Error(`${pattern} is not global or matches an empty string`);
    }
    matches.push(match);
  }
  return matches;
}
