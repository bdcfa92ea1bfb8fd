import type { InferenceRuntime, ModelSession } from './inference';
import { createLazyLoader } from './lazyLoader';

/**
 * Returns a function that loads the model at its first call, and rejects unless the model passes
 * its known-answer test. After a failure, the next call tries again.
 */
export function createModelLoader(
  inference: InferenceRuntime,
  assetPath: string,
  givesKnownAnswer: (session: ModelSession) => Promise<boolean>,
): () => Promise<ModelSession> {
  async function loadVerifiedModel(): Promise<ModelSession> {
    const session = await inference.loadBundledModel(assetPath);
    try {
      if (await givesKnownAnswer(session)) return session;
      throw new Error(`${assetPath} failed its known-answer test`);
    } catch (error) {
      await session.release();
      throw error;
    }
  }

  return createLazyLoader(loadVerifiedModel);
}
