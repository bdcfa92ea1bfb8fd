import type { InferenceRuntime } from '../runtime/inference';
import { createLazyLoader } from '../runtime/lazyLoader';
import type { Candidate } from './candidate';
import { loadLexicon } from './tagger/lexicon';
import { createTagger, type KnownAnswer, type Tagger } from './tagger/tagger';
import type { PageLayout } from './text/layout';

/** Finds people's names, addresses, and organizations that are a party to the document. */
export interface EntityModel {
  /** Rejects when the model fails, so that a failure is never taken for "nothing found". */
  findEntities(layout: PageLayout, signal?: AbortSignal): Promise<Candidate[]>;
}

const KNOWN_ANSWER: KnownAnswer = {
  text: 'Please mail the refund to Margaret Okafor at 418 Alder Street, Dayton, OH 45419 this week.',
  values: ['Margaret Okafor', '418 Alder Street, Dayton, OH 45419'],
};

async function loadTagger(inference: InferenceRuntime): Promise<Tagger> {
  const lexicon = await loadLexicon(inference);
  const session = await inference.loadBundledModel('entity.onnx');
  return createTagger('entity', session, lexicon, KNOWN_ANSWER);
}

/** The model loads at first use. After a failed load, the next use tries again. */
export function createEntityModel(inference: InferenceRuntime): EntityModel {
  const getTagger = createLazyLoader(() => loadTagger(inference));
  return { findEntities: async (layout, signal) => (await getTagger())(layout, signal) };
}
