import type { MarkedText, Segment } from '../../types/protectedText';
import { createInsertedSegment, protectText } from './protectText';
import type { TokenMap } from './tokenMap';

export function createHeadingSegment(heading: string): Segment {
  return createInsertedSegment(`--- ${heading} ---\n`);
}

/**
 * Protects every page with one token map, and returns the segments by document and page.
 * Headings hold only numbers, since a title can be private.
 */
export function protectDocuments(documents: MarkedText[][], tokenMap: TokenMap): Segment[][][] {
  for (const page of documents.flat()) tokenMap.reserveLiteralPlaceholders(page.text);
  return documents.map((pages, documentIndex) =>
    pages.map((page, pageIndex) => {
      const heading = [
        ...(documents.length > 1 ? [`Document ${documentIndex + 1}`] : []),
        ...(pages.length > 1 ? [`Page ${pageIndex + 1}`] : []),
      ].join(', ');
      const segments = protectText(page, tokenMap);
      return heading ? [createHeadingSegment(heading), ...segments] : segments;
    }),
  );
}
