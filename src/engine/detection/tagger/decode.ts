import { overlapsAny } from '../../primitives/spans';
import type { Candidate, ValueKind } from '../candidate';
import { type PageLayout, startsParagraph } from '../text/layout';
import { isCommonWord, LEGAL_FORMS, NAME_SUFFIXES, NAME_TITLES } from '../text/nameWords';
import { findPublicTerms } from '../text/publicTerms';
import { createWordSet, Gap, hasDigit, isCapitalized, type Token } from '../text/tokens';
import { isUnlikelyName, type Lexicon, WordList } from './lexicon';

/** A tagger's output for each token. */
export type TokenScores = {
  /** The probability that the token is part of a private value. */
  privacy: Float32Array;
  /** The index of the most probable private tag. */
  tag: Int32Array;
  /** The probability that a value starts at the token, given that the token is private. */
  start: Float32Array;
};

/**
 * `minPrivacy` raises the threshold: for organizations, most of which are no party to the document,
 * for pets, which any word can name, and for what a specialist finds that the entity model also
 * looks for.
 */
export type Tag = ValueKind & { minPrivacy?: number };

/** Set for recall: a miss costs more than a needless box. */
const THRESHOLD = 0.035;
/** For a value made only of common words, which propagation would repeat across the batch. */
const COMMON_WORD_THRESHOLD = 0.25;
/** For a capitalized word that touches a value, is possessive, or is in another name on the page. */
const EXTENSION_THRESHOLD = 0.02;
/** For a lone word such as "Smoke", which is capitalized when it starts a sentence. */
const UNLIKELY_NAME_THRESHOLD = 0.7;
/** For "Judge" or "Miss" before a name, which is seldom a given name. */
const TITLE_THRESHOLD = 0.8;

/** A full stop after another word of three or more letters ends a sentence, and so a value. */
const ABBREVIATIONS = createWordSet(`
  apt ave bldg blvd bros cir corp dept expy fwy hwy inc ltd mrs pkwy rte spc ste ter trl`);

/** On a form these stand between two values, with nothing but a space on either side. */
const FIELD_LABELS = createWordSet(`
  birthdate dob ssn mrn zip phone telephone fax email relationship acct iban invoice cashier`);

/** Capitalized like names and rare in general English: legal roles, and what animals are treated for. */
const DOMAIN_TERMS = createWordSet(`
  grantor grantors grantee grantees lessor lessors lessee lessees sublessor sublessee mortgagor
  mortgagors mortgagee guarantor guarantors obligor obligee assignor assignee licensor licensee
  settlor settlors trustor trustors testator testatrix executrix affiant declarant decedent
  appellant appellants appellee appellees indemnitor indemnitee
  bordetella leptospira leptospirosis lepto giardia parvo parvovirus distemper ehrlichia anaplasma
  coccidia malassezia demodex calicivirus panleukopenia parainfluenza heartworm`);

type Range = { first: number; last: number };

function followsSentenceEnd(tokens: Token[], index: number): boolean {
  if (index < 2 || tokens[index - 1].key !== '.' || !isCapitalized(tokens[index].text))
    return false;
  const { key } = tokens[index - 2];
  return tokens[index].gap !== Gap.None && key.length > 2 && !ABBREVIATIONS.has(key);
}

function startsValue(layout: PageLayout, scores: TokenScores, index: number): boolean {
  const { gap } = layout.tokens[index];
  if (gap === Gap.Cell || startsParagraph(layout, index)) return true;
  const changesTag = scores.tag[index] !== scores.tag[index - 1];
  if (gap === Gap.Line)
    return changesTag || scores.start[index] > 0.5 || scores.privacy[index] < 0.5;
  if (followsSentenceEnd(layout.tokens, index))
    return changesTag || scores.privacy[index - 1] < 0.9;
  return scores.start[index] > 0.5 && scores.privacy[index - 1] > 0.5;
}

function findRanges(layout: PageLayout, scores: TokenScores): Range[] {
  const { tokens, amounts } = layout;
  const publicTerms = findPublicTerms(tokens);
  const ranges: Range[] = [];
  let current: Range | undefined;
  for (let index = 0; index < tokens.length; index++) {
    const token = tokens[index];
    const isPrivate =
      scores.privacy[index] >= EXTENSION_THRESHOLD &&
      (!token.isAlphanumeric || isCapitalized(token.text) || isConfident(tokens, scores, index)) &&
      !FIELD_LABELS.has(token.key) &&
      !DOMAIN_TERMS.has(token.key) &&
      !overlapsAny(amounts, token) &&
      !overlapsAny(publicTerms, token);
    if (!isPrivate) current = undefined;
    else if (current && !startsValue(layout, scores, index)) current.last = index;
    else ranges.push((current = { first: index, last: index }));
  }
  return ranges;
}

function isConfident(tokens: Token[], scores: TokenScores, index: number): boolean {
  const { key, text } = tokens[index];
  if (key.length === 1 || isCommonWord(key)) return scores.privacy[index] >= COMMON_WORD_THRESHOLD;
  const isPossessive = isCapitalized(text) && tokens[index + 1]?.key === "'";
  return scores.privacy[index] >= (isPossessive ? EXTENSION_THRESHOLD : THRESHOLD);
}

function isPossessiveEnding(tokens: Token[], index: number): boolean {
  return tokens[index].key === 's' && tokens[index - 1]?.key === "'";
}

function trimRange(tokens: Token[], scores: TokenScores, { first, last }: Range): Range {
  const isLeadIn = (index: number) => {
    const { key } = tokens[index];
    if (NAME_TITLES.has(key)) return scores.privacy[index] < TITLE_THRESHOLD;
    return index < last && isCommonWord(key) && scores.privacy[index] < THRESHOLD;
  };
  while (first <= last && (!tokens[first].isAlphanumeric || isLeadIn(first))) first++;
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

/** An initial, "LLC", "III" or a short number identifies nobody by itself. */
function isIdentifying({ key, isAlphanumeric }: Token): boolean {
  const minLength = hasDigit(key) ? 3 : 2;
  return (
    isAlphanumeric && key.length >= minLength && !LEGAL_FORMS.has(key) && !NAME_SUFFIXES.has(key)
  );
}

function isValue(tokens: Token[], scores: TokenScores, { first, last }: Range, minPrivacy: number) {
  for (let index = first; index <= last; index++) {
    const isEvidence =
      isIdentifying(tokens[index]) || (last > first && scores.privacy[index] > 0.5);
    if (isEvidence && scores.privacy[index] >= minPrivacy && isConfident(tokens, scores, index)) {
      return true;
    }
  }
  return false;
}

function getLoneWordThreshold(lexicon: Lexicon, words: Token[], kind: ValueKind): number {
  const isIn = (wordList: WordList) =>
    words.length === 1 && isUnlikelyName(lexicon, words[0].key, wordList);
  // In "Give Gabapentin", only the word itself tells a drug from a pet.
  if (kind.subtype === 'pet')
    return isIn(WordList.Drugs) && !isIn(WordList.Dictionary) ? Infinity : 0;
  const isUnlikely = kind.type === 'name' && (isIn(WordList.Dictionary) || isIn(WordList.Drugs));
  return isUnlikely ? UNLIKELY_NAME_THRESHOLD : 0;
}

/** Turns token scores into spans. */
export function decodeCandidates(
  layout: PageLayout,
  scores: TokenScores,
  tags: Tag[],
  lexicon: Lexicon,
): Candidate[] {
  const { tokens } = layout;
  const proposals = findRanges(layout, scores)
    .map((range) => trimRange(tokens, scores, range))
    .filter(({ first, last }) => first <= last)
    .map((range) => {
      const { minPrivacy = 0, ...kind } = tags[chooseTag(scores, range)];
      const words = tokens.slice(range.first, range.last + 1);
      const threshold = Math.max(minPrivacy, getLoneWordThreshold(lexicon, words, kind));
      return { kind, words, isAccepted: isValue(tokens, scores, range, threshold) };
    });
  const nameKeys = new Set(
    proposals
      .filter(({ kind, isAccepted }) => isAccepted && kind.type === 'name' && !kind.subtype)
      .flatMap(({ words }) => words.filter(isIdentifying).map(({ key }) => key)),
  );
  return proposals
    .filter(({ words, isAccepted }) => isAccepted || words.some(({ key }) => nameKeys.has(key)))
    .map(({ kind, words }) => ({
      ...kind,
      charStart: words[0].charStart,
      charEnd: words[words.length - 1].charEnd,
    }));
}
