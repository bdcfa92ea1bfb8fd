import { NAME_TITLES } from '../text/nameWords';
import { createWordSet, hasDigit, isCapitalized, type Token } from '../text/tokens';

const GREETINGS = createWordSet('dear hi hello thanks attn cc');
const CALENDAR_WORDS = createWordSet('january march april may june august friday sunday monday');
const TIME_PREPOSITIONS = createWordSet('in of since until through during last next early late');
const PERSON_VERBS = createWordSet(`
  said says stated states told called reported reports agreed agrees signed asked asks wrote denied
  denies testified went came saw left lives lived works worked owes owns pays paid took drove`);

/** Whether `words[index]`, which is also a common word, is used as a name in `text`. */
export function hasNameContext(text: string, words: Token[], index: number): boolean {
  const word = words[index];
  const previous: Token | undefined = words[index - 1];
  const next: Token | undefined = words[index + 1];
  const before = previous ? text.slice(previous.charEnd, word.charStart) : '';
  const after = next ? text.slice(word.charEnd, next.charStart) : '';
  if (!isCapitalized(word.text)) return false;

  const isAddressed = previous && (NAME_TITLES.has(previous.key) || GREETINGS.has(previous.key));
  if (isAddressed && /^[.,:]?\s?$/.test(before)) return true;
  if (after === "'" && next.key === 's') return true;
  if (after === ' ' && PERSON_VERBS.has(next.text)) return true;

  if (CALENDAR_WORDS.has(word.key) && previous && TIME_PREPOSITIONS.has(previous.key)) return false;
  const isInsideSentence = /^[,;]? $/.test(before) && /^\p{Ll}/u.test(previous.text);
  const startsPhrase = after === ' ' && (isCapitalized(next.text) || hasDigit(next.text));
  return isInsideSentence && !startsPhrase && word.text !== word.text.toUpperCase();
}
