import type { TextSpan } from './page';

/** A detection, or words that are not covered yet. */
export type ReviewSelection =
  { detectionId: string; span?: undefined } | { detectionId?: undefined; span: TextSpan };
