import type { Finding } from '../../types/detection';
import type { Box } from '../../types/geometry';
import type { PageText } from '../../types/page';
import type { RecognizedTaxForm } from '../../types/taxForm';
import { findSpanIndex, getSpanText, overlapsAny } from '../primitives/spans';
import { getSpanBoxes } from '../recognition/spanBoxes';
import { CanceledError } from '../runtime/scheduling';
import { type Candidate, resolveOverlaps } from './candidate';
import { createCandidateRanker } from './candidateRanker';
import type { EntityModel } from './entityModel';
import type { Specialist } from './specialist';
import { analyzeTaxForm } from './taxForms/analyzeTaxForm';
import type { FieldRegion } from './taxForms/fieldRegions';
import { getCombLine, isMisread } from './taxForms/fieldValues';
import { FIELD_KINDS } from './taxForms/formDefinitions';
import { mapToPage } from './taxForms/pageMapping';
import { analyzeLayout, type PageLayout } from './text/layout';
import { createValueMatcher } from './valueMatcher';

export type DetectionModels = { entityModel: EntityModel; specialist?: Specialist };

export type DetectionOptions = {
  signal?: AbortSignal;
  /** Whether a region of the page image holds ink that no recognized word accounts for. */
  hasInk?: (box: Box) => boolean;
};

export type PageDetection = {
  /** Sorted by `charStart`, and not overlapping. */
  findings: Finding[];
  taxForm: RecognizedTaxForm | null;
};

function propagateCandidates(layout: PageLayout, candidates: Candidate[]): Candidate[] {
  const { text } = layout;
  const values = candidates.map((found) => ({ ...found, value: getSpanText(text, found) }));
  const repeats = createValueMatcher(values)
    .findParsedMatches(layout)
    .map(({ source: { type, subtype }, ...span }) => ({ type, subtype, ...span }));
  return resolveOverlaps(text, [...candidates, ...repeats]);
}

function createFinding(page: PageText, layout: PageLayout, candidate: Candidate): Finding {
  const span = layout.toSourceSpan(candidate);
  return {
    type: candidate.type,
    ...(candidate.subtype && { subtype: candidate.subtype }),
    value: getSpanText(page.text, span),
    ...span,
    boxes: getSpanBoxes(page, span),
  };
}

/** Covers the identity fields that hold handwriting or other ink that OCR could not read. */
function findUnreadFields(
  page: PageText,
  layout: PageLayout,
  regions: FieldRegion[],
  hasInk: DetectionOptions['hasInk'],
): Finding[] {
  return regions.flatMap((region) => {
    const { field, label } = region;
    const box = mapToPage(page, region.box);
    if (!isMisread(region) && !hasInk?.(box)) return [];
    const { charEnd } = layout.toSourceSpan(label);
    return { ...FIELD_KINDS[field.kind], value: '', charStart: charEnd, charEnd, boxes: [box] };
  });
}

/** Finds the private values of `page`. Rejects when a model fails. */
export async function detectPage(
  page: PageText,
  { entityModel, specialist }: DetectionModels,
  { signal, hasInk }: DetectionOptions = {},
): Promise<PageDetection> {
  const layout = analyzeLayout(page);
  const entities = await entityModel.findEntities(layout, signal);
  const specialistFields = (await specialist?.findFields(layout, signal)) ?? [];
  if (signal?.aborted) throw new CanceledError();

  const { taxForm, regions, ...formText } = analyzeTaxForm(layout);
  const rankCandidates = createCandidateRanker(layout, formText);
  const findValues = (modelCandidates: Candidate[]) =>
    propagateCandidates(layout, resolveOverlaps(layout.text, rankCandidates(modelCandidates)));
  const general = findValues(entities);
  // A specialist decides types and bounds, but whatever general detection covers stays covered.
  const candidates = specialist
    ? resolveOverlaps(layout.text, [...findValues([...specialistFields, ...entities]), ...general])
    : general;
  const findings = candidates.map((candidate) => createFinding(page, layout, candidate));
  for (const line of regions.flatMap((region) => getCombLine(region) ?? [])) {
    if (!overlapsAny(candidates, line)) continue;
    findings[findSpanIndex(candidates, line.charStart)].boxes.push(mapToPage(page, line.box));
  }
  findings.unshift(...findUnreadFields(page, layout, regions, hasInk));
  return {
    findings: findings.sort((first, second) => first.charStart - second.charStart),
    taxForm,
  };
}
