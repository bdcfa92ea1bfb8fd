import type { Box } from '../../types/geometry';
import type { PageText, TextSpan, Word } from '../../types/page';
import { rotateBox, toRotation } from '../imaging/rotation';
import { clampValue, createBoxFromCorners, getEnclosingBox } from '../primitives/boxGeometry';
import { findSpanIndex, getSpanText } from '../primitives/spans';

/** Distances in heights of the word. */
const SIDE_PADDING = 0.16;
const VERTICAL_PADDING = 0.06;
/** A barely legible word is often handwritten, with strokes far above and below its line. */
const ILLEGIBLE_VERTICAL_PADDING = 0.18;
const MIN_LEGIBLE_CONFIDENCE = 0.6;
const MAX_BRIDGED_GAP = 1.6;
/** On a skewed line, a box around many words would reach into the lines above and below. */
const MAX_MERGED_HEIGHT = 1.15;

/** A box on the upright page. `unit` is the word's height as a fraction of the page's width. */
type Piece = { box: Box; unit: number };

/** Approximates the width of `text` in a proportional font, in ems. */
function estimateWidth(text: string): number {
  const countMatches = (pattern: RegExp): number => text.match(pattern)?.length ?? 0;
  const narrowCount = countMatches(/[-.,:;'!/()[\]fijlrtI]/g);
  return (
    0.53 * text.length -
    0.24 * narrowCount +
    0.16 * countMatches(/[A-HJ-Zw]/g) +
    0.26 * countMatches(/[mMW@%]/g)
  );
}

/** The font is unknown, so this returns the shares for a proportional and a monospaced one. */
function estimatePrefixShares(text: string, characterCount: number): number[] {
  const prefix = text.slice(0, Math.max(characterCount, 0));
  return [estimateWidth(prefix) / estimateWidth(text), prefix.length / text.length];
}

function getWordPiece(page: PageText, word: Word, span: TextSpan): Piece {
  const { x, y, w, h } = rotateBox(word.box, toRotation(-page.rotation));
  const { w: layoutWidth, h: layoutHeight } = word.layoutBox;
  if (word.isTurned) {
    const padding = SIDE_PADDING * Math.min(layoutWidth, layoutHeight, 2);
    return {
      box: padBox({ x, y, w, h }, (padding * w) / layoutWidth, (padding * h) / layoutHeight),
      unit: 0,
    };
  }
  const text = getSpanText(page.text, word);
  const start = Math.min(...estimatePrefixShares(text, span.charStart - word.charStart));
  const end = Math.max(...estimatePrefixShares(text, span.charEnd - word.charStart));
  const unit = (w * layoutHeight) / layoutWidth;
  const part = { x: x + w * start, y, w: w * (end - start), h };
  const padding =
    word.confidence < MIN_LEGIBLE_CONFIDENCE ? ILLEGIBLE_VERTICAL_PADDING : VERTICAL_PADDING;
  return { box: padBox(part, SIDE_PADDING * unit, padding * h), unit };
}

function padBox({ x, y, w, h }: Box, paddingX: number, paddingY: number): Box {
  return createBoxFromCorners(
    { x: clampValue(x - paddingX, 0, 1), y: clampValue(y - paddingY, 0, 1) },
    { x: clampValue(x + w + paddingX, 0, 1), y: clampValue(y + h + paddingY, 0, 1) },
  );
}

/** Covers the gaps between neighbours too, since they reveal the lengths of a value's words. */
function mergePieces(pieces: Piece[]): Box[] {
  const boxes: Box[] = [];
  for (const { box, unit } of pieces) {
    const previous = boxes.pop();
    if (!previous) {
      boxes.push(box);
      continue;
    }
    const gap = box.x - previous.x - previous.w;
    const merged = getEnclosingBox([previous, box]);
    const isOnSameLine = merged.h < Math.max(previous.h, box.h) + Math.min(previous.h, box.h) / 2;
    if (unit === 0 || !isOnSameLine || box.x < previous.x || gap > MAX_BRIDGED_GAP * unit) {
      boxes.push(previous, box);
    } else if (merged.h <= MAX_MERGED_HEIGHT * box.h) {
      boxes.push(merged);
    } else {
      boxes.push({ ...previous, w: previous.w + Math.max(gap, 0) }, box);
    }
  }
  return boxes;
}

/** Returns the boxes that hide the pixels of `span`: one for each line, or more on a skewed one. */
export function getSpanBoxes(page: PageText, span: TextSpan): Box[] {
  const pieces: Piece[] = [];
  let index = findSpanIndex(page.words, span.charStart);
  for (; index < page.words.length && page.words[index].charStart < span.charEnd; index++) {
    pieces.push(getWordPiece(page, page.words[index], span));
  }
  return mergePieces(pieces).map((box) => rotateBox(box, page.rotation));
}
