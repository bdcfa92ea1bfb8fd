import { getTextAfter, getTextBefore } from '../../primitives/spans';
import { NAME_TITLES } from '../text/nameWords';
import { createWordSet, hasDigit, isCapitalized, type Token } from '../text/tokens';

const GREETINGS = createWordSet('dear hi hello thanks attn cc');
const CALENDAR_WORDS = createWordSet('january march april may june august friday sunday monday');
const SENTENCE_OPENERS = createWordSet(`
  when while if after before because although unless should did does has is was and but then neither
  either both ask tell per with from`);
const TIME_PREPOSITIONS = createWordSet('in of since until through during last next early late');
/** Regular past tenses count too, apart from `CHANGE_VERBS`. */
const PERSON_VERBS = createWordSet(`
  said says states told reports agrees asks wrote denies went came saw left lives works owes owns
  pays paid took drove gave knew met spoke sent bought sold brought waives admits claims wants`);
const CHANGE_VERBS = createWordSet('increased decreased reduced changed dropped included required');
const DETERMINER = /\b(?:[Tt]he|[Tt]his|[Ee]ach|[Aa]ny|such|an?)\s$/;
const NOUN_PHRASE_END =
  /^(?:[.;:)]|,\s[a-z]|\s(?:and|or)\s[a-z]|\s(?:shall|is|was|may|will|must|has|of|to|in|by|for|on|with|under|as)\b)/;
const CONTEXT_LENGTH = 8;

/** "The Price family" names someone, while "under this Lease," and "the Lease is" do not. */
function isCommonNoun(text: string, word: Token): boolean {
  return (
    DETERMINER.test(getTextBefore(text, word, CONTEXT_LENGTH)) &&
    NOUN_PHRASE_END.test(getTextAfter(text, word, CONTEXT_LENGTH))
  );
}

function isPersonVerb(text: string): boolean {
  return PERSON_VERBS.has(text) || (/^[a-z]{2,}ed$/.test(text) && !CHANGE_VERBS.has(text));
}

/** Whether `words[index]`, which is also a common word, is used as a name in `text`. */
export function hasNameContext(text: string, words: Token[], index: number): boolean {
  const word = words[index];
  const previous: Token | undefined = words[index - 1];
  const next: Token | undefined = words[index + 1];
  const before = previous ? text.slice(previous.charEnd, word.charStart) : '';
  const after = next ? text.slice(word.charEnd, next.charStart) : '';
  if (!isCapitalized(word.text)) return false;
  if (isCommonNoun(text, word)) return false;

  const isAddressed = previous && (NAME_TITLES.has(previous.key) || GREETINGS.has(previous.key));
  if (isAddressed && /^[.,:]?\s?$/.test(before)) return true;
  if (after === "'" && next.key === 's') return true;
  if (/^[ \n]$/.test(after) && isPersonVerb(next.text)) return true;

  if (CALENDAR_WORDS.has(word.key) && previous && TIME_PREPOSITIONS.has(previous.key)) return false;
  const isInsideSentence =
    /^(?:[,;]? | \()$/.test(before) &&
    (/^\p{Ll}/u.test(previous.text) || SENTENCE_OPENERS.has(previous.key));
  const startsPhrase = after === ' ' && (isCapitalized(next.text) || hasDigit(next.text));
  return isInsideSentence && !startsPhrase && word.text !== word.text.toUpperCase();
}
