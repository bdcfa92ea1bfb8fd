import type { SkCanvas, SkFont, SkPaint, SkRect } from '@shopify/react-native-skia';
import type { Point, Rotation } from '../../types/geometry';
import { getUnskewedSize } from './straightening';

type Cover = { label: string; rects: SkRect[] };

type LabelStyle = { rotation: Rotation; skewDegrees: number; maxFontSize: number };

type PositionedLabel = { text: string; center: Point; fontSize: number; degrees: number };

/** Labels are scaled from this size, since small sizes round each glyph's advance. */
export const BASE_FONT_SIZE = 100;
/** In ems. */
const MONO_ADVANCE = 0.6;
const HALF_CAP_HEIGHT = 0.36;

function layoutLabel({ label, rects }: Cover, style: LabelStyle): PositionedLabel {
  const getFontSize = (bounds: SkRect): number => {
    const { width, height } = getUnskewedSize(bounds, style.skewDegrees);
    const [length, thickness] = style.rotation % 180 === 0 ? [width, height] : [height, width];
    return Math.min(style.maxFontSize, thickness * 0.7, length / (label.length * MONO_ADVANCE));
  };
  const rect = rects.reduce((best, next) => (getFontSize(next) > getFontSize(best) ? next : best));
  return {
    text: label,
    center: { x: rect.x + rect.width / 2, y: rect.y + rect.height / 2 },
    // Labels of one size share Skia's cached glyphs.
    fontSize: Math.floor(getFontSize(rect)),
    degrees: style.rotation + style.skewDegrees,
  };
}

function areOverlapping(first: PositionedLabel, second: PositionedLabel): boolean {
  const angle = (first.degrees * Math.PI) / 180;
  const x = second.center.x - first.center.x;
  const y = second.center.y - first.center.y;
  const lengthSum = first.text.length * first.fontSize + second.text.length * second.fontSize;
  return (
    Math.abs(x * Math.cos(angle) + y * Math.sin(angle)) < (lengthSum * MONO_ADVANCE) / 2 &&
    Math.abs(y * Math.cos(angle) - x * Math.sin(angle)) < (first.fontSize + second.fontSize) / 2
  );
}

/** Gives each cover a label in the box that fits it best, unless that would overlap an earlier label. */
export function layoutLabels(covers: Cover[], style: LabelStyle): PositionedLabel[] {
  const labels: PositionedLabel[] = [];
  for (const cover of covers) {
    const label = layoutLabel(cover, style);
    if (!labels.some((other) => areOverlapping(other, label))) labels.push(label);
  }
  return labels;
}

export function drawLabel(
  canvas: SkCanvas,
  label: PositionedLabel,
  paint: SkPaint,
  font: SkFont,
): void {
  const { text, center, fontSize, degrees } = label;
  canvas.save();
  canvas.translate(center.x, center.y);
  canvas.rotate(degrees, 0, 0);
  canvas.scale(fontSize / BASE_FONT_SIZE, fontSize / BASE_FONT_SIZE);
  const left = (-text.length * MONO_ADVANCE * BASE_FONT_SIZE) / 2;
  canvas.drawText(text, left, HALF_CAP_HEIGHT * BASE_FONT_SIZE, paint, font);
  canvas.restore();
}
