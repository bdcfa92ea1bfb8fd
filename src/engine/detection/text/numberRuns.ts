import type { TextSpan } from '../../../types/page';
import type { PageLayout } from './layout';
import { findSpanIndex, getTextAfter, overlapsAny } from './spans';
import { createWordSet, Gap, hasDigit, type Token } from './tokens';

/** Something written like an identifier: `HO3-7741902`, `0048 2917 3360`, `****5092`. */
export type NumberRun = TextSpan & {
  tokenIndex: number;
  /** The run's parts that white space separates. */
  groups: TextSpan[];
};

const MASK = /^(?:[*•●·]|[Xx]+)$/;
const CONNECTORS = createWordSet('- / . : _ |');
const NOT_PREFIXES = createWordSet(`
  no id ssn ein tin mrn dob vin npi dea tel ph fax rx acct aba ref zip pin form box card loan`);
const UNIT = new RegExp(
  '^ ?(?:%|(?:mg|mcg|g|kg|lbs?|oz|ml|iu|units?|mm|cm|km|mi|miles?|ft|feet|sq|sf|square|acres?|kwh|gal|' +
    'gallons?|shares?|points?|pts|hours?|hrs?|minutes?|days?|weeks?|months?|years?|times|people|' +
    'dollars?|usd|euros?|pounds?|tons?|cells|copies|steps|words|pcs|[ap]m)\\b(?!:))',
  'i',
);

function isCodePart(token: Token | undefined): boolean {
  if (!token) return false;
  if (hasDigit(token.text) || MASK.test(token.text)) return true;
  return /^(?:[A-Z]{1,5}|cv|cr|bk|mc|mj)$/.test(token.text) && !NOT_PREFIXES.has(token.key);
}

/** Returns the index of the last token, in direction `step`, of the group around token `index`. */
function findGroupEdge(
  { tokens }: PageLayout,
  isFree: (token: Token) => boolean,
  index: number,
  step: 1 | -1,
): number {
  const getGap = (to: number) => tokens[step === 1 ? to : to + 1].gap;
  for (;;) {
    const next: Token | undefined = tokens[index + step];
    if (!next || getGap(index + step) !== Gap.None || !isFree(next)) return index;
    if (isCodePart(next)) {
      index += step;
      continue;
    }
    const following: Token | undefined = tokens[index + 2 * step];
    if (!CONNECTORS.has(next.text) || !isCodePart(following) || !isFree(following)) return index;
    const gap = getGap(index + 2 * step);
    const isWrapped = gap === Gap.Line && next.text === '-' && hasDigit(following.text);
    const joinsLetters = next.text === '-' || hasDigit(following.text);
    if ((gap !== Gap.None && !isWrapped) || !joinsLetters) return index;
    index += 2 * step;
  }
}

/** Finds the runs outside amounts, quantities and the sorted, disjoint spans of `excluded`. */
export function findNumberRuns(layout: PageLayout, excluded: TextSpan[]): NumberRun[] {
  const { text, tokens, amounts } = layout;
  const isFree = (token: Token) => !overlapsAny(amounts, token) && !overlapsAny(excluded, token);
  const runs: NumberRun[] = [];
  let groupEnd = 0;
  for (const match of text.matchAll(/\d+|[*•●Xx]{3,}/g)) {
    if (match.index < groupEnd) continue;
    const index = findSpanIndex(tokens, match.index);
    groupEnd = tokens[index].charEnd;
    if (!isCodePart(tokens[index]) || !isFree(tokens[index])) continue;
    const first = findGroupEdge(layout, isFree, index, -1);
    groupEnd = tokens[findGroupEdge(layout, isFree, index, 1)].charEnd;
    const group = { charStart: tokens[first].charStart, charEnd: groupEnd };
    if (isQuantity(text, group)) continue;

    const run: NumberRun | undefined = runs[runs.length - 1];
    if (run && /^ (?:- )?$|^(?: -|- )$/.test(text.slice(run.charEnd, group.charStart))) {
      run.charEnd = group.charEnd;
      run.groups.push(group);
    } else {
      runs.push({ ...group, tokenIndex: first, groups: [group] });
    }
  }
  return runs;
}

function isQuantity(text: string, group: TextSpan): boolean {
  const number = /^[1-9]\d{0,6}(?:[-/]\d{1,6})?/.exec(text.slice(group.charStart, group.charEnd));
  if (!number) return false;
  const numberEnd = group.charStart + number[0].length;
  return UNIT.test(getTextAfter(text, { ...group, charEnd: numberEnd }, 12));
}
