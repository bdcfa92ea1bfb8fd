import type { Box, Point, Size } from '../../types/geometry';
import type { Glyph, GlyphRun, TextLayerWord } from '../../types/page';
import { createBoxFromCorners } from '../primitives/boxGeometry';

export type Edges = { left: number; top: number; right: number; bottom: number };

/** A word as the PDF sets it, in pixels of the page image. */
export type PdfWord = {
  text: string;
  /** Equal for words in the same font and size. */
  style: string;
  /** Light print on a dark fill does not have the pixels of dark print. */
  isLight: boolean;
  /** The start of the baseline. */
  origin: Point;
  /** The reading direction, in clockwise radians. */
  angle: number;
  penEnd: number;
  /** One for each character of `text`. */
  inkEdges: Edges[];
};

const STEPS_PER_PIXEL = 10;
const MAX_LEVEL_ANGLE = 0.001;
/** In pixels. Without it, a baseline halfway between two rows could be rounded the wrong way. */
const POSITION_ERROR = 0.005;
/** From the best measure of a cap height to the worst. */
const TALL_CHARACTERS = [/[A-Z]/, /[\dbdhkl]/, /\S/];

function isLevel({ angle }: PdfWord): boolean {
  return Math.abs(angle) < MAX_LEVEL_ANGLE;
}

function measureCapHeights(words: PdfWord[]): Map<string, number> {
  const capHeights = new Map<string, number>();
  for (const pattern of TALL_CHARACTERS) {
    for (const { text, style, origin, inkEdges } of words) {
      const index = capHeights.has(style) ? -1 : text.search(pattern);
      if (index >= 0) capHeights.set(style, origin.y - inkEdges[index].top);
    }
  }
  return capHeights;
}

function countSteps(distance: number): number {
  return Math.round(distance * STEPS_PER_PIXEL);
}

/** Keeps the stored text layer short. */
function roundPosition(position: number): number {
  return countSteps(position) / STEPS_PER_PIXEL;
}

/** `shapeIds` gains the shapes that it does not have yet. */
function createRun(word: PdfWord, capHeight: number, shapeIds: Map<string, number>): GlyphRun {
  const { text, style, isLight, origin, penEnd, inkEdges } = word;
  // PDFium draws a baseline on the nearest pixel boundary.
  const baseline = Math.round(origin.y + POSITION_ERROR);
  const shift = baseline - origin.y;
  const glyphs: Glyph[] = [];
  for (let index = 0; index < text.length; index++) {
    const { left, top, right, bottom } = inkEdges[index];
    const size = `${countSteps(right - left)} ${countSteps(bottom - top)}`;
    const shape = `${style} ${isLight} ${text[index]} ${size}`;
    const shapeId = shapeIds.get(shape) ?? shapeIds.size;
    shapeIds.set(shape, shapeId);
    glyphs.push({
      shapeId,
      left: roundPosition(left),
      top: roundPosition(top + shift),
      right: roundPosition(right),
      bottom: roundPosition(bottom + shift),
    });
  }
  return { glyphs, baseline, capHeight, penStart: origin.x, penEnd };
}

function getWordBox({ inkEdges }: PdfWord, { width, height }: Size): Box {
  const first = inkEdges[0];
  const last = inkEdges[inkEdges.length - 1];
  return createBoxFromCorners(
    { x: Math.min(first.left, last.left) / width, y: Math.min(first.top, last.top) / height },
    {
      x: Math.max(first.right, last.right) / width,
      y: Math.max(first.bottom, last.bottom) / height,
    },
  );
}

/** Gives each level word its glyphs, numbered so that those of one shape share an id. */
export function buildTextLayer(words: PdfWord[], size: Size): TextLayerWord[] {
  const capHeights = measureCapHeights(words.filter(isLevel));
  const shapeIds = new Map<string, number>();
  return words.map((word) => ({
    text: word.text,
    box: getWordBox(word, size),
    run: isLevel(word) ? createRun(word, capHeights.get(word.style) ?? 0, shapeIds) : undefined,
  }));
}
