import type { TextSpan } from '../../../types/page';
import termGroups from './publicTerms.json';
import { Gap, type Token } from './tokens';

/** The remaining words of each term, by its first word. */
let termsByFirstWord: Map<string, string[][]> | undefined;

function indexTerms(): Map<string, string[][]> {
  const terms = new Map<string, string[][]>();
  for (const { names, nouns } of termGroups) {
    for (const name of names.split(', ')) {
      const [firstWord, ...otherWords] = name.split(' ');
      const endings = nouns.split(', ').map((noun) => [...otherWords, ...noun.split(' ')]);
      terms.set(firstWord, [...(terms.get(firstWord) ?? []), ...endings]);
    }
  }
  return terms;
}

/** Returns the last token of `words` if they follow token `index`, with hyphens or a possessive. */
function matchWords(tokens: Token[], index: number, words: string[]): Token | undefined {
  for (const word of words) {
    index++;
    if (tokens[index]?.key === "'") index += tokens[index + 1]?.key === 's' ? 2 : 1;
    if (tokens[index]?.key === '-' && tokens[index].gap === Gap.None) index++;
    if (tokens[index]?.key !== word || tokens[index].gap === Gap.Cell) return undefined;
  }
  return tokens[index];
}

/** Finds the diagnoses, breeds, products and labels that can pass for a name, in order. */
export function findPublicTerms(tokens: Token[]): TextSpan[] {
  termsByFirstWord ??= indexTerms();
  const spans: TextSpan[] = [];
  let previousEnd = 0;
  for (let index = 0; index < tokens.length; index++) {
    const { key, charStart } = tokens[index];
    const terms = charStart < previousEnd ? undefined : termsByFirstWord.get(key);
    const lastToken = terms?.map((words) => matchWords(tokens, index, words)).find(Boolean);
    if (!lastToken) continue;
    previousEnd = lastToken.charEnd;
    spans.push({ charStart, charEnd: previousEnd });
  }
  return spans;
}
