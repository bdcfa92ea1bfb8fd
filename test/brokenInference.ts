import type { InferenceRuntime, Tensor } from '../src/engine/runtime/inference';

/** A runtime that calls `onRun` with each result of the model at `targetPath`. */
export function interceptModel(
  inference: InferenceRuntime,
  targetPath: string,
  onRun: (outputs: Record<string, Tensor>) => void,
): InferenceRuntime {
  return {
    ...inference,
    async loadBundledModel(assetPath) {
      const session = await inference.loadBundledModel(assetPath);
      if (assetPath !== targetPath) return session;
      return {
        ...session,
        async run(inputs, outputNames) {
          const outputs = await session.run(inputs, outputNames);
          onRun(outputs);
          return outputs;
        },
      };
    },
  };
}

/** A runtime on which the model at `brokenAssetPath` gives only zeros. */
export function breakModel(inference: InferenceRuntime, brokenAssetPath: string): InferenceRuntime {
  return interceptModel(inference, brokenAssetPath, (outputs) => {
    for (const { data } of Object.values(outputs)) data.fill(0);
  });
}
