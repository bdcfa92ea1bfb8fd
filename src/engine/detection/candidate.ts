import type { PrivateValue } from '../../types/detection';
import type { TextSpan } from '../../types/page';
import { findPatternMatches } from '../primitives/patterns';

export type ValueKind = Omit<PrivateValue, 'value'>;

/** A span that a detector proposes to cover, in offsets of the clean text. */
export type Candidate = TextSpan & ValueKind;

/** Returns a candidate of `kind` for each match of the global `pattern`. */
export function matchCandidates(text: string, pattern: RegExp, kind: ValueKind): Candidate[] {
  return findPatternMatches(text, pattern).map((match) => ({
    ...kind,
    charStart: match.index,
    charEnd: match.index + match[0].length,
  }));
}

/** Joins the `candidates` of one kind that overlap or that only `separator` divides. */
export function joinCandidates(
  text: string,
  candidates: Candidate[],
  separator = /^$/,
): Candidate[] {
  const joined: Candidate[] = [];
  for (const next of [...candidates].sort((first, second) => first.charStart - second.charStart)) {
    const last: Candidate | undefined = joined[joined.length - 1];
    if (last && separator.test(text.slice(last.charEnd, next.charStart))) {
      last.charEnd = Math.max(last.charEnd, next.charEnd);
    } else {
      joined.push({ ...next });
    }
  }
  return joined;
}

const ALPHANUMERIC = /[\p{L}\p{M}\p{N}]/u;

/**
 * Makes `candidates` sorted and disjoint without uncovering a letter or digit. An earlier candidate
 * keeps its whole span, and a later one keeps what remains of its own.
 */
export function resolveOverlaps(text: string, candidates: Candidate[]): Candidate[] {
  const isTaken = new Uint8Array(text.length);
  const resolved: Candidate[] = [];
  for (const candidate of candidates) {
    for (let offset = candidate.charStart; offset < candidate.charEnd; offset++) {
      if (isTaken[offset]) continue;
      let charStart = offset;
      while (offset < candidate.charEnd && !isTaken[offset]) offset++;
      let charEnd = offset;
      if (charEnd - charStart < candidate.charEnd - candidate.charStart) {
        while (charStart < charEnd && !ALPHANUMERIC.test(text[charStart])) charStart++;
        while (charStart < charEnd && !ALPHANUMERIC.test(text[charEnd - 1])) charEnd--;
      }
      if (charStart === charEnd) continue;
      isTaken.fill(1, charStart, charEnd);
      resolved.push({ ...candidate, charStart, charEnd });
    }
  }
  return resolved.sort((first, second) => first.charStart - second.charStart);
}
