import type { InferenceRuntime } from '../runtime/inference';
import type { SkiaApi } from '../runtime/skia';

export type ImagingRuntime = { skia: SkiaApi; inference: InferenceRuntime };
