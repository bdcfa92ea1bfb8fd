import type { InferenceRuntime } from '../src/engine/runtime/inference';

/** A runtime on which the model at `brokenAssetPath` gives only zeros. */
export function breakModel(inference: InferenceRuntime, brokenAssetPath: string): InferenceRuntime {
  return {
    ...inference,
    async loadBundledModel(assetPath) {
      const session = await inference.loadBundledModel(assetPath);
      if (assetPath !== brokenAssetPath) return session;
      return {
        ...session,
        async run(inputs) {
          const outputs = await session.run(inputs);
          for (const { data } of Object.values(outputs)) data.fill(0);
          return outputs;
        },
      };
    },
  };
}
