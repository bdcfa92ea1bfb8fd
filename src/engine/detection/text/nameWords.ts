import commonWords from './commonWords.json';
import { createWordSet } from './tokens';

export const NAME_TITLES = createWordSet(`
  mr mrs ms miss mx dr doctor prof professor sir dame madam rev reverend hon judge justice officer
  deputy detective det sgt sergeant trooper lt capt captain nurse atty attorney`);

export const NAME_PARTICLES = createWordSet(`
  van von der den de del della di da das dos du la le los el al bin bint ibn ben ter ten st mac y`);

export const NAME_SUFFIXES = createWordSet(`
  jr sr ii iii iv md dvm vmd dds phd esq cpa rn np qc kc`);

export const LEGAL_FORMS = createWordSet(`
  llc inc incorporated corp corporation co company ltd limited lp llp pllc pc plc gmbh`);

let commonWordSet: ReadonlySet<string> | undefined;

/** Whether the token key `key` is frequent in English as something other than a name. */
export function isCommonWord(key: string): boolean {
  commonWordSet ??= createWordSet(commonWords.join(' '));
  return commonWordSet.has(key);
}
