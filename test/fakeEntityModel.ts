import { matchCandidates } from '../src/engine/detection/candidate';
import type { EntityModel } from '../src/engine/detection/entityModel';

/** An entity model that finds exactly the given `names`. */
export function createFakeEntityModel(names: string[]): EntityModel {
  const patterns = names.map((name) => {
    const escapedName = name.replace(/[.*+?^${}()|[\]\\]/g, '\\$&');
    return new RegExp(`(?<!\\p{L})${escapedName}(?!\\p{L})`, 'gu');
  });
  return {
    findEntities: async ({ text }) =>
      patterns.flatMap((pattern) => matchCandidates(text, pattern, { type: 'name' })),
  };
}
