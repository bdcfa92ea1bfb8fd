import type { Point, Size } from '../../types/geometry';
import type { Glyph, GlyphRun, TextLayerWord } from '../../types/page';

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

/** Keeps the stored text layer short. */
function roundPosition(position: number): number {
  return Math.round(position * 10) / 10;
}

/** Gives each level word its glyphs, numbered so that those of one shape share an id. */
export function buildTextLayer(words: PdfWord[], { width, height }: Size): TextLayerWord[] {
  const capHeights = measureCapHeights(words.filter(isLevel));
  const shapeIds = new Map<string, number>();

  function createRun({
    text,
    style,
    isLight,
    origin,
    penEnd,
    inkEdges,
  }: PdfWord): GlyphRun | undefined {
    const capHeight = capHeights.get(style);
    if (capHeight === undefined) return undefined;
    // PDFium draws a baseline on the nearest pixel boundary.
    const baseline = Math.round(origin.y + POSITION_ERROR);
    const shift = baseline - origin.y;
    const glyphs = inkEdges.map(({ left, top, right, bottom }, index): Glyph => {
      const shape = `${style} ${isLight} ${text[index]} ${roundPosition(right - left)} ${roundPosition(bottom - top)}`;
      const shapeId = shapeIds.get(shape) ?? shapeIds.size;
      shapeIds.set(shape, shapeId);
      return {
        shapeId,
        left: roundPosition(left),
        top: roundPosition(top + shift),
        right: roundPosition(right),
        bottom: roundPosition(bottom + shift),
      };
    });
    return { glyphs, baseline, capHeight, penStart: origin.x, penEnd };
  }

  return words.map((word) => {
    const first = word.inkEdges[0];
    const last = word.inkEdges[word.text.length - 1];
    const x = Math.min(first.left, last.left) / width;
    const y = Math.min(first.top, last.top) / height;
    const w = Math.max(first.right, last.right) / width - x;
    const h = Math.max(first.bottom, last.bottom) / height - y;
    return {
      text: word.text,
      box: { x, y, w, h },
      run: isLevel(word) ? createRun(word) : undefined,
    };
  });
}
