import type { Box } from './geometry';
import type { TextSpan } from './page';

export const DETECTION_TYPES = [
  'name',
  'ssn',
  'account',
  'address',
  'phone',
  'email',
  'date',
  'other',
] as const;

export type DetectionType = (typeof DETECTION_TYPES)[number];

export type PrivateValue = {
  type: DetectionType;
  /**
   * Lower-case words joined by underscores, such as `policy`, `pet` or `birth_date`. It replaces
   * the type in the placeholder (`[BIRTH_DATE_1]`).
   */
  subtype?: string;
  value: string;
};

/**
 * One occurrence of a private value on a page. An occurrence that exists only as pixels (a
 * barcode, a signature, an unreadable form field) has an empty `value` and an empty span.
 */
export type Finding = PrivateValue & TextSpan & { boxes: Box[] };

export type Detection = Finding & {
  id: string;
  pageId: string;
  redacted: boolean;
  source: 'auto' | 'manual';
  /** The manual detection whose value this occurrence repeats. */
  originId?: string;
};

/** A reversible change. An updated detection is in both lists. */
export type DetectionEdit = { removed: Detection[]; added: Detection[] };

export type ValueLists = { alwaysCover: PrivateValue[]; neverCover: PrivateValue[] };

/** The regions that are found by their look. What OCR read under one may be wrong or unrelated. */
export const GRAPHIC_SUBTYPES = [
  'barcode',
  'face',
  'signature',
  'handwriting',
  'unread_text',
] as const;

export type GraphicSubtype = (typeof GRAPHIC_SUBTYPES)[number];
