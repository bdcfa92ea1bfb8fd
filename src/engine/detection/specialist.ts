import type { SpecialistKind } from '../../types/specialist';
import type { InferenceRuntime } from '../runtime/inference';
import type { Candidate } from './candidate';
import { assignClaimRoles } from './labels/claimRoles';
import { loadLexicon } from './tagger/lexicon';
import { createTagger, type KnownAnswer } from './tagger/tagger';
import type { PageLayout } from './text/layout';

/** A downloaded model that adds one domain's field types to general detection. */
export interface Specialist {
  findFields(layout: PageLayout, signal?: AbortSignal): Promise<Candidate[]>;
}

const KNOWN_ANSWERS: Record<SpecialistKind, KnownAnswer> = {
  insurance: {
    text: 'The other vehicle, with plate 7KLM482, is insured under policy PA-4471902.',
    values: ['7KLM482', 'PA-4471902'],
  },
  veterinary: {
    text: 'Your dog Biscuit was vaccinated today and has microchip 985112004736291.',
    values: ['Biscuit', '985112004736291'],
  },
};

/** Rejects when the file at `modelUri` is not a working model of `kind`. */
export async function loadSpecialist(
  inference: InferenceRuntime,
  kind: SpecialistKind,
  modelUri: string,
): Promise<Specialist> {
  const lexicon = await loadLexicon(inference);
  const session = await inference.loadModelFile(modelUri);
  const tagFields = await createTagger(kind, session, lexicon, KNOWN_ANSWERS[kind]);
  return {
    async findFields(layout, signal) {
      const fields = await tagFields(layout, signal);
      return kind === 'insurance' ? assignClaimRoles(layout, fields) : fields;
    },
  };
}
