import { findSpanIndex } from '../primitives/spans';
import { type Candidate, joinCandidates, resolveOverlaps } from './candidate';
import { createLabelFinder, type LabelFinder } from './labels/findLabel';
import { detectAddresses } from './rules/address';
import { detectBankNumbers } from './rules/bankNumber';
import { detectCards } from './rules/card';
import { detectCombBoxes } from './rules/combBoxes';
import { detectCredentials } from './rules/credential';
import { detectDates } from './rules/date';
import { detectEmails } from './rules/email';
import { detectLabelledNumbers, labelNumberRuns } from './rules/labelledNumber';
import { detectOnlineIdentifiers } from './rules/onlineIdentifier';
import { detectPhones } from './rules/phone';
import { detectBareSsns, detectSsns } from './rules/ssn';
import { detectAdjacentGroups, detectUnlabelledNumbers } from './rules/unlabelledNumber';
import type { TaxFormAnalysis } from './taxForms/analyzeTaxForm';
import type { PageLayout } from './text/layout';
import { findNumberRuns } from './text/numberRuns';

/** "Account 002 799 6742" has a phone number's shape, but its label decides the type. */
function applyLabel(layout: PageLayout, findLabel: LabelFinder, candidate: Candidate): Candidate {
  const kind = findLabel(findSpanIndex(layout.tokens, candidate.charStart))?.kind;
  if (!kind || (kind.type === 'other' && !kind.subtype)) return candidate;
  const { type, subtype, charStart, charEnd } = candidate;
  const isGroupedNumber = type === 'phone' || subtype === 'card';
  const namesIdentifier = kind.type === 'account' || kind.type === 'other';
  const fits = type === 'date' ? kind.type === 'date' : isGroupedNumber && namesIdentifier;
  return fits ? { ...kind, charStart, charEnd } : candidate;
}

/**
 * Widens a model's `candidate` to the one of the sorted `ruleCandidates` that contains it. A specific
 * label or shape also decides its type.
 */
function alignWithRules(candidate: Candidate, ruleCandidates: Candidate[]): Candidate {
  const outer: Candidate | undefined =
    ruleCandidates[findSpanIndex(ruleCandidates, candidate.charStart)];
  if (!outer || outer.charStart > candidate.charStart || outer.charEnd < candidate.charEnd)
    return candidate;
  const isSpecific =
    outer.subtype !== undefined || outer.type === 'phone' || outer.type === 'email';
  const changesCategory =
    candidate.type === 'name' || (candidate.type === 'date') !== (outer.type === 'date');
  const { charStart, charEnd } = outer;
  return isSpecific || changesCategory ? outer : { ...candidate, charStart, charEnd };
}

/** Merges the models' candidates with the rules'. Where two overlap, the earlier one decides the type. */
type CandidateRanker = (modelCandidates: Candidate[]) => Candidate[];

/** Runs the rules on `layout`. */
export function createCandidateRanker(
  layout: PageLayout,
  { fieldValues, isPrinted }: Pick<TaxFormAnalysis, 'fieldValues' | 'isPrinted'>,
): CandidateRanker {
  const { text } = layout;
  const findLabel = createLabelFinder(layout);
  const shaped = resolveOverlaps(text, [
    ...detectEmails(layout),
    ...detectCredentials(layout),
    ...detectOnlineIdentifiers(layout),
    ...detectBankNumbers(layout),
    ...detectCards(layout),
    ...detectSsns(layout),
    ...detectPhones(layout),
    ...detectDates(layout),
    ...detectCombBoxes(layout, findLabel),
  ])
    .filter((candidate) => !isPrinted(candidate))
    .map((candidate) => applyLabel(layout, findLabel, candidate));
  const runs = labelNumberRuns(layout, findNumberRuns(layout, shaped), findLabel);
  const labelled = detectLabelledNumbers(layout, runs);
  const unlabelled = detectUnlabelledNumbers(layout, runs);
  const ruleCandidates = resolveOverlaps(text, [...shaped, ...labelled, ...unlabelled]);
  const ruleAddresses = detectAddresses(layout);
  const bareSsns = detectBareSsns(layout);
  const adjacentGroups = detectAdjacentGroups(layout, runs, ruleCandidates);

  return (modelCandidates) => {
    const modelled = modelCandidates
      .filter((candidate) => !isPrinted(candidate))
      .map((candidate) => alignWithRules(candidate, ruleCandidates));
    const addresses = [...modelled.filter(({ type }) => type === 'address'), ...ruleAddresses];
    const names = modelled.filter((candidate) => candidate.type === 'name');
    return [
      ...fieldValues.filter(({ type, subtype }) => type === 'ssn' || subtype === 'tax_id'),
      ...shaped.filter(({ type }) => type === 'ssn' || type === 'email'),
      ...modelled.filter(({ type }) => type !== 'name' && type !== 'address'),
      ...shaped,
      ...joinCandidates(text, addresses, /^(?:[.,]{0,2} ?|,?\n)$/),
      ...labelled,
      ...bareSsns,
      ...unlabelled,
      ...adjacentGroups,
      ...joinCandidates(text, names),
      ...fieldValues,
    ];
  };
}
