import type { TextSpan } from '../../../types/page';
import {
  findSpanIndex,
  getSpanText,
  getTextAfter,
  getTextBefore,
  overlapsAny,
} from '../../primitives/spans';
import { type PageLayout, startsParagraph } from './layout';
import { createWordSet, Gap, hasDigit, type Token } from './tokens';

/** Something written like an identifier: `HO3-7741902`, `0048 2917 3360`, `****5092`. */
export type NumberRun = TextSpan & {
  tokenIndex: number;
  /** The run's parts that white space separates. */
  groups: TextSpan[];
};

const MASK = /^(?:[*•●·]|[Xx]+)$/;
/** A part of a long number, and not a year. */
export const DIGIT_GROUP = /^(?!(?:19|20)\d\d$)\d{3,5}$/;
const NUMBER_MARKER = /(?:\bno\.|\bnumber|\bid|#):? ?$/i;
const CONNECTORS = createWordSet('- / . : _ |');
const NOT_PREFIXES = createWordSet(`
  no id ssn ein tin mrn dob vin npi dea tel ph fax rx acct aba ref zip pin form box card loan`);
const UNIT = new RegExp(
  '^ ?(?:%|(?:mg|mcg|g|kg|lbs?|oz|ml|iu|units?|mm|cm|km|mi|miles?|ft|feet|sq|sf|square|acres?|kwh|gal|' +
    'gallons?|shares?|points?|pts|hours?|hrs?|minutes?|days?|weeks?|months?|years?|times|people|' +
    'dollars?|usd|euros?|pounds?|tons?|cells|copies|steps|words|pcs|[ap]m)\\b(?!:))',
  'i',
);

/** A label such as "ID" can be joined to the front of a code, but inside one it is a part. */
function isCodePart(token: Token | undefined, mayBeLabel = false): boolean {
  if (!token) return false;
  if (hasDigit(token.text) || MASK.test(token.text)) return true;
  return (
    /^(?:[A-Z]{1,5}|(?!to|of|in|or|by)[a-z]{1,2})$/.test(token.text) &&
    !(mayBeLabel && NOT_PREFIXES.has(token.key))
  );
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
    if (isCodePart(next, true)) {
      index += step;
      continue;
    }
    const following: Token | undefined = tokens[index + 2 * step];
    if (
      !CONNECTORS.has(next.text) ||
      !isCodePart(following, step === -1 || next.text !== '-') ||
      !isFree(following)
    )
      return index;
    const gap = getGap(index + 2 * step);
    const isWrapped = gap === Gap.Line && next.text === '-' && hasDigit(following.text);
    const joinsLetters = next.text === '-' || hasDigit(following.text);
    if ((gap !== Gap.None && !isWrapped) || !joinsLetters) return index;
    index += 2 * step;
  }
}

/** Whether `group`, which starts at token `tokenIndex`, is the next part of `run`. */
function continuesRun(layout: PageLayout, run: NumberRun, group: TextSpan, tokenIndex: number) {
  const { text, tokens, cellOfToken } = layout;
  const separator = text.slice(run.charEnd, group.charStart);
  if (separator !== '\n') return /^ (?:- )?$|^(?: -|- )$/.test(separator);
  const isInProse =
    tokens[run.tokenIndex].gap === Gap.Space &&
    cellOfToken[run.tokenIndex] === cellOfToken[tokenIndex - 1] &&
    cellOfToken[tokenIndex].row.length === 1 &&
    !startsParagraph(layout, tokenIndex);
  const halves = [run.groups[run.groups.length - 1], group];
  return isInProse && halves.every((half) => DIGIT_GROUP.test(getSpanText(text, half)));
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
    if (run && continuesRun(layout, run, group, first)) {
      run.charEnd = group.charEnd;
      run.groups.push(group);
    } else {
      runs.push({ ...group, tokenIndex: first, groups: [group] });
    }
  }
  return runs;
}

function isQuantity(text: string, group: TextSpan): boolean {
  const number = /^[1-9]\d{0,6}(?:[-/]\d{1,6})?/.exec(getSpanText(text, group));
  if (!number) return false;
  const numberEnd = group.charStart + number[0].length;
  const hasUnit = UNIT.test(getTextAfter(text, { ...group, charEnd: numberEnd }, 12));
  return hasUnit && !NUMBER_MARKER.test(getTextBefore(text, group, 9));
}
