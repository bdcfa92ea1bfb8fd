import type { Quad, Rotation, Size } from '../../types/geometry';
import type { PageImage } from '../../types/page';

export const FULL_FRAME: Quad = [
  { x: 0, y: 0 },
  { x: 1, y: 0 },
  { x: 1, y: 1 },
  { x: 0, y: 1 },
];

/** `document` removes shadows and whitens the paper; `photo` keeps the colors. */
type PageFilter = 'document' | 'photo';

/** Applied in this order: crop to `corners`, filter, rotate. */
export type PageAdjustments = { corners: Quad; filter: PageFilter; rotation: Rotation };

type PhotoInspection = {
  size: Size;
  /** `null` when no page is found. */
  corners: Quad | null;
  isBlurred: boolean;
};

export interface Scanner {
  inspectPhoto(photo: Uint8Array): Promise<PhotoInspection>;
  /** `maxSide` bounds the longer side in pixels, for a preview. */
  renderPage(photo: Uint8Array, adjustments: PageAdjustments, maxSide?: number): Promise<PageImage>;
}
