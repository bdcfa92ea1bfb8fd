/** `data` must span its whole buffer: the phone's runtime ignores `byteOffset`. */
export type Tensor =
  | { type: 'float32'; data: Float32Array; dims: readonly number[] }
  | { type: 'int32'; data: Int32Array; dims: readonly number[] }
  | { type: 'uint8'; data: Uint8Array; dims: readonly number[] };

export interface ModelSession {
  /** Resolves to the outputs in `outputNames`, or to all of them. */
  run(inputs: Record<string, Tensor>, outputNames?: string[]): Promise<Record<string, Tensor>>;
  release(): Promise<void>;
}

/** ONNX Runtime, as the entry point hands it in. */
export interface InferenceRuntime {
  /** `assetPath` is relative to assets/models, such as `entity.onnx` or `vendor/lines.onnx`. */
  loadBundledModel(assetPath: string): Promise<ModelSession>;
  /** Reads a `.bin` file of assets/models, such as a lexicon. */
  readBundledData(assetPath: string): Promise<Uint8Array>;
  /** Loads a downloaded model. */
  loadModelFile(uri: string): Promise<ModelSession>;
}
