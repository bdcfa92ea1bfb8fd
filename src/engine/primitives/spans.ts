import type { TextSpan } from '../../types/page';

export function getSpanText(text: string, span: TextSpan): string {
  return text.slice(span.charStart, span.charEnd);
}

export function getTextBefore(text: string, span: TextSpan, length: number): string {
  return text.slice(Math.max(0, span.charStart - length), span.charStart);
}

export function getTextAfter(text: string, span: TextSpan, length: number): string {
  return text.slice(span.charEnd, span.charEnd + length);
}

/** Returns the index of the first of the sorted, disjoint `spans` that ends after `offset`. */
export function findSpanIndex(spans: readonly TextSpan[], offset: number): number {
  let low = 0;
  let high = spans.length;
  while (low < high) {
    const middle = (low + high) >> 1;
    if (spans[middle].charEnd <= offset) low = middle + 1;
    else high = middle;
  }
  return low;
}

/** Whether `span` overlaps one of the sorted, disjoint `spans`. */
export function overlapsAny(spans: readonly TextSpan[], span: TextSpan): boolean {
  const next = spans[findSpanIndex(spans, span.charStart)];
  return next !== undefined && next.charStart < span.charEnd;
}
