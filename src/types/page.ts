import type { Box, Rotation } from './geometry';

/** The edges of a character's ink. Glyphs with the same `shapeId` are meant to look the same. */
export type Glyph = { shapeId: number; left: number; top: number; right: number; bottom: number };

/** How a level word is set, in pixels of the page image. */
export type GlyphRun = {
  glyphs: Glyph[];
  baseline: number;
  capHeight: number;
  /** The pen's x before the first glyph and after the last. */
  penStart: number;
  penEnd: number;
};

/** A word of a PDF's own text. It is untrusted until checked against the rendered pixels. */
export type TextLayerWord = { text: string; box: Box; run?: GlyphRun };

/** The rows of pixels from `top` up to, but not including, `bottom`. */
export type RowRange = { top: number; bottom: number };

/** One page as a viewer shows it: an opaque RGB or gray JPEG or PNG with no metadata. */
export type PageImage = {
  bytes: Uint8Array;
  width: number;
  height: number;
  /** Physical size, in 1/72 inch. */
  widthPoints: number;
  heightPoints: number;
  textLayer: TextLayerWord[];
  /** Known for a rendered PDF page. All other rows are white. The edges are multiples of 16. */
  inkedRows?: RowRange[];
};

export type TextSpan = { charStart: number; charEnd: number };

export type Word = TextSpan & {
  /** Bounds on the page image. */
  box: Box;
  /** Bounds with the text upright and deskewed, in units of the page's median line height. */
  layoutBox: Box;
  /** From 0 to 1. */
  confidence: number;
  /** The word is at another angle than the page's text, as in a margin stamp. */
  isTurned?: boolean;
};

/** What was read on a page. */
export type PageText = {
  /** Reading order: a space between words, a tab between cells of a row, a newline between rows. */
  text: string;
  /** Sorted by `charStart`. Every non-whitespace character of `text` is in exactly one word. */
  words: Word[];
  /** How far the text is turned on the page image. */
  rotation: Rotation;
};
