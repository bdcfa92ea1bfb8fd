import type { AnalyzedPage } from '../../types/document';
import type { TextSpan } from '../../types/page';
import { getMarkedText } from '../redaction/coverage';
import { isSpanInside } from '../redaction/propagation';

export const MIN_QUERY_LENGTH = 2;
const MAX_CONTEXT_LENGTH = 24;

export type SearchHit = { pageId: string; pageIndex: number; span: TextSpan; isCovered: boolean };

/** Drops case, accents and typographic variants, and keeps every offset. */
export function foldForSearch(text: string): string {
  return text
    .replace(/[\u2018\u2019]/g, "'")
    .replace(/[\u2010-\u2015]/g, '-')
    .replace(/[^\s -~]/g, (character) => character.normalize('NFD')[0])
    .toLowerCase();
}

/** Matches across spaces, hyphens and line breaks, so "412673908" finds "412-67-3908". */
export function searchPages(pages: AnalyzedPage[], query: string): SearchHit[] {
  const characters = [...foldForSearch(query.normalize('NFC')).replace(/[\s\p{Cf}-]/gu, '')];
  if (characters.length < MIN_QUERY_LENGTH) return [];
  const escapedCharacters = characters.map((character) =>
    character.replace(/[^\w\P{ASCII}]/u, '\\$&'),
  );
  const pattern = new RegExp(escapedCharacters.join(String.raw`[\s-]{0,3}`), 'g');

  return pages.flatMap((page, pageIndex) => {
    const matches = [...foldForSearch(page.analysis.pageText.text).matchAll(pattern)];
    const marks = matches.length > 0 ? getMarkedText(page).marks : [];
    return matches.map((match) => {
      const span = { charStart: match.index, charEnd: match.index + match[0].length };
      const isCovered = marks.some((mark) => mark.redacted && isSpanInside(span, mark));
      return { pageId: page.id, pageIndex, span, isCovered };
    });
  });
}

/** Returns a match with the whole words around it on its line. */
export function getExcerpt(
  text: string,
  { charStart, charEnd }: TextSpan,
): Record<'before' | 'match' | 'after', string> {
  const collapseSpaces = (part: string): string => part.replace(/\s+/g, ' ');
  const preceding = text.slice(Math.max(charStart - MAX_CONTEXT_LENGTH, 0), charStart);
  const before = preceding.slice(preceding.lastIndexOf('\n') + 1);
  const [after] = text.slice(charEnd, charEnd + MAX_CONTEXT_LENGTH).split('\n');
  return {
    before: collapseSpaces(
      before.length < MAX_CONTEXT_LENGTH ? before : before.replace(/^\S*\s*/, '…'),
    ),
    match: collapseSpaces(text.slice(charStart, charEnd)),
    after: collapseSpaces(
      after.length < MAX_CONTEXT_LENGTH ? after : after.replace(/\s*\S*$/, '…'),
    ),
  };
}
