import { sumValues } from '../primitives/statistics';
import { type DecodedWord, decodeWords, divideWord, type Frames, scoreText } from './ctc';
import { findKnownWords, getTextPrior, isKnownWord } from './spelling';
import { joinTexts } from './textLine';

/** Above this confidence, no known word can outweigh the reader's spelling. */
const MAX_AMBIGUOUS_CONFIDENCE = 0.98;
/** Keep one model's certainty from overruling the other model altogether. */
const READER_FLOOR = 0.001;
const REREADER_FLOOR = 0.003;
const TEXT_LAYER_PRIOR = 30;
const MIN_TEXT_LAYER_PROBABILITY = 0.01;
const MIN_LOOKALIKE_PROBABILITY = 0.0005;
/** A sans-serif font draws the two letters alike, and no word starts like this. */
const CAPITAL_I_AS_L = /^\(?l(?:[cfgmnrsv][a-z]*[.,:]?)?$/;
/** In cap heights. */
const HALF_CHARACTER_WIDTH = 0.4;

/** A number, or an identifier with several digits, is never turned into a word. */
function isMostlyLetters(text: string): boolean {
  const countMatches = (pattern: RegExp): number => text.match(pattern)?.length ?? 0;
  return countMatches(/\p{L}/gu) >= Math.max(2, 3 * countMatches(/\d/g));
}

function removeAccents(text: string): string {
  return text.normalize('NFD').replace(/\p{M}/gu, '');
}

/** Returns the most probable of `texts` and its share. Of equal letters, the first accents count. */
function chooseText(
  texts: string[],
  getLikelihood: (text: string) => number,
): { text: string; share: number } {
  const plainTexts = texts.map(removeAccents);
  const candidates = texts.filter((_, index) => plainTexts.indexOf(plainTexts[index]) === index);
  const scores = candidates.map((text) => getLikelihood(text) * getTextPrior(removeAccents(text)));
  const best = scores.indexOf(Math.max(...scores));
  const share = scores[best] / (sumValues(scores, (score) => score) || 1);
  return { text: candidates[best], share };
}

/** A known word is more often right than the pixels alone suggest. */
function getConfidence(text: string, probability: number): number {
  const weight = isKnownWord(text) ? getTextPrior(text) ** 0.5 : 1;
  return (probability * weight) / (probability * weight + 1 - probability);
}

/** Print can make "I" look like "l", and "rn" like "m", so the reader is often sure and wrong. */
function replaceLookalikes({ text, range }: DecodedWord, frames: Frames): string {
  if (CAPITAL_I_AS_L.test(text)) return text.replace('l', 'I');
  const variant = text.replace(/\Bm/, 'rn');
  const isLikelier = variant !== text && !isKnownWord(text) && isKnownWord(variant);
  return isLikelier && scoreText(frames, range, variant) > MIN_LOOKALIKE_PROBABILITY
    ? variant
    : text;
}

/** Prefers a known word where the reader's own output nearly allows it. */
export function checkSpelling(word: DecodedWord, frames: Frames): DecodedWord {
  const replacement = word.confidence < 1 ? replaceLookalikes(word, frames) : word.text;
  if (replacement !== word.text) return { ...word, text: replacement };
  if (word.confidence > MAX_AMBIGUOUS_CONFIDENCE || !isMostlyLetters(word.text)) return word;
  const getLikelihood = (text: string): number => scoreText(frames, word.range, text);
  const { text, share } = chooseText(
    [word.text, ...findKnownWords(frames, word.range)],
    getLikelihood,
  );
  return { ...word, text, confidence: Math.min(share, getConfidence(text, getLikelihood(text))) };
}

/** Chooses the reading of `word` that the reader and the rereader together find most probable. */
export function reconcileWord(word: DecodedWord, first: Frames, second: Frames): DecodedWord[] {
  const { range, layerText } = word;
  const parts = decodeWords(second, range);
  // PP-OCR often returns nothing for a lone character, so its silence removes no word.
  if (parts.length === 0) return [word];

  const secondText = joinTexts(parts);
  const texts = [word.text, joinTexts(decodeWords(first, range)), secondText];
  const getDoubt = (candidate: string): number =>
    (1 - scoreText(first, range, candidate)) * (1 - scoreText(second, range, candidate));
  if (layerText && 1 - getDoubt(layerText) > MIN_TEXT_LAYER_PROBABILITY) texts.push(layerText);
  if (texts.some(isMostlyLetters)) {
    texts.push(...findKnownWords(first, range), ...findKnownWords(second, range));
  }
  const { text, share } = chooseText(
    texts,
    (candidate) =>
      (candidate === layerText ? TEXT_LAYER_PRIOR : 1) *
      (scoreText(first, range, candidate) + READER_FLOOR) *
      (scoreText(second, range, candidate) + REREADER_FLOOR),
  );
  const confidence = share * getConfidence(text, 1 - getDoubt(text));
  if (text === word.text) return [{ ...word, confidence }];

  const start = Math.min(word.start, parts[0].start - HALF_CHARACTER_WIDTH);
  const end = Math.max(word.end, parts[parts.length - 1].end + HALF_CHARACTER_WIDTH);
  const reread = { text, start, end, range, confidence };
  return text === secondText && !isKnownWord(text) ? divideWord(reread, parts) : [reread];
}
