import type { Candidate, ValueKind } from '../candidate';
import type { PageLayout } from '../text/layout';
import { isCommonWord, NAME_TITLES } from '../text/nameWords';
import { overlapsAny } from '../text/spans';
import { Gap, isCapitalized, type Token } from '../text/tokens';

/** A tagger's output for each token. */
export type TokenScores = {
  /** The probability that the token is part of a private value. */
  privacy: Float32Array;
  /** The index of the most probable private tag. */
  tag: Int32Array;
  /** The probability that a value starts at the token, given that the token is private. */
  start: Float32Array;
};

/** Set for recall: a miss costs more than a needless box. */
const THRESHOLD = 0.12;
/** For a value made only of common words, which propagation would repeat across the batch. */
const COMMON_WORD_THRESHOLD = 0.4;
/** For a capitalized word that touches a value. */
const EXTENSION_THRESHOLD = 0.04;

type Range = { first: number; last: number };

function findRanges({ tokens, amounts }: PageLayout, scores: TokenScores): Range[] {
  const ranges: Range[] = [];
  let current: Range | undefined;
  for (let index = 0; index < tokens.length; index++) {
    const probability = scores.privacy[index];
    const token = tokens[index];
    const isPrivate =
      probability >= EXTENSION_THRESHOLD &&
      (probability >= THRESHOLD || !token.isAlphanumeric || isCapitalized(token.text)) &&
      !overlapsAny(amounts, token);
    if (!isPrivate) {
      current = undefined;
      continue;
    }
    const startsValue =
      token.gap === Gap.Cell ||
      (token.gap === Gap.Line && scores.tag[index] !== scores.tag[index - 1]) ||
      (scores.start[index] > 0.5 && (token.gap === Gap.Line || scores.privacy[index - 1] > 0.5));
    if (current && !startsValue) current.last = index;
    else ranges.push((current = { first: index, last: index }));
  }
  return ranges;
}

function isPossessiveEnding(tokens: Token[], index: number): boolean {
  return tokens[index].key === 's' && tokens[index - 1]?.key === "'";
}

function trimRange(tokens: Token[], scores: TokenScores, { first, last }: Range): Range {
  const isTitle = (index: number) =>
    NAME_TITLES.has(tokens[index].key) && scores.privacy[index] < 0.8;
  while (first <= last && (!tokens[first].isAlphanumeric || isTitle(first))) first++;
  while (first <= last && (!tokens[last].isAlphanumeric || isPossessiveEnding(tokens, last)))
    last--;
  return { first, last };
}

function chooseTag(scores: TokenScores, { first, last }: Range): number {
  const votes = new Map<number, number>();
  for (let index = first; index <= last; index++) {
    votes.set(scores.tag[index], (votes.get(scores.tag[index]) ?? 0) + scores.privacy[index]);
  }
  return [...votes].reduce((best, vote) => (vote[1] > best[1] ? vote : best))[0];
}

function isConfident(tokens: Token[], scores: TokenScores, { first, last }: Range): boolean {
  if (first === last && tokens[first].key.length === 1) return false;
  for (let index = first; index <= last; index++) {
    const { key, isAlphanumeric } = tokens[index];
    const isOrdinary = !isAlphanumeric || isCommonWord(key) || /^(?:\d+|.)$/.test(key);
    if (scores.privacy[index] >= (isOrdinary ? COMMON_WORD_THRESHOLD : THRESHOLD)) return true;
  }
  return false;
}

/** Turns token scores into spans. `kinds` is indexed by tag. */
export function decodeCandidates(
  layout: PageLayout,
  scores: TokenScores,
  kinds: ValueKind[],
): Candidate[] {
  const { tokens } = layout;
  return findRanges(layout, scores)
    .map((range) => trimRange(tokens, scores, range))
    .filter((range) => isConfident(tokens, scores, range))
    .map((range) => ({
      ...kinds[chooseTag(scores, range)],
      charStart: tokens[range.first].charStart,
      charEnd: tokens[range.last].charEnd,
    }));
}
