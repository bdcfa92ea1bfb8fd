// Generates photos of a page on a desk. It shares no code or picture with the training generator.
import type { SkCanvas, SkImage } from '@shopify/react-native-skia';
import { drawImage } from '../../src/engine/imaging/pageImage';
import { getHomography, mapQuad, scaleQuad } from '../../src/engine/imaging/perspective';
import { drawResized, scaleSize } from '../../src/engine/imaging/resampling';
import { FULL_FRAME } from '../../src/engine/imaging/scanner';
import type { Quad, Size } from '../../src/types/geometry';
import { createPaint, type DrawingContext, drawNoise, withSavedCanvas } from './drawing';
import type { Random } from './random';

export const PHOTO_SCENES = [
  'desk',
  'clutter',
  'white on white',
  'shadow',
  'perspective',
  'corner out of frame',
] as const;
export type PhotoScene = (typeof PHOTO_SCENES)[number];

const DESK_COLORS = ['#8a5a33', '#d2ab74', '#4a2c1a', '#9a9da2', '#2b2d31', '#3f6b8c', '#cfc7b8'];
const OBJECT_COLORS = ['#15151a', '#1e4fa8', '#b8322a', '#f3dc5b', '#ececec', '#8f9499'];
const UNIT_RECT = { x: 0, y: 0, width: 1, height: 1 };

/** Projects the page through a pinhole camera, until the framing suits `scene`. */
function chooseCorners(random: Random, scene: PhotoScene, aspectRatio: number, frame: Size): Quad {
  const isCutOff = scene === 'corner out of frame';
  const pitch = scene === 'perspective' ? random.getNumber(0.4, 0.75) : random.getNumber(-0.1, 0.3);
  const yaw = random.getNumber(-1, 1) * (scene === 'perspective' ? 0.35 : 0.12);
  const roll = random.getNumber(-1, 1) * random.chooseItem([0.08, 0.2, 0.5]);
  const distance = random.getNumber(0.8, 1.5);
  const [shiftX, shiftY] = [random.getNumber(-0.15, 0.15), random.getNumber(-0.15, 0.15)];
  const corners = mapQuad(FULL_FRAME, (corner) => {
    const [pageX, pageY] = [(corner.x - 0.5) * aspectRatio, corner.y - 0.5];
    const x = pageX * Math.cos(roll) - pageY * Math.sin(roll);
    const y = pageX * Math.sin(roll) + pageY * Math.cos(roll);
    const z = -y * Math.sin(pitch);
    const scale = 0.75 / (distance + z * Math.cos(yaw) - x * Math.sin(yaw));
    const frameX = (x * Math.cos(yaw) + z * Math.sin(yaw) + shiftX) * scale;
    return {
      x: 0.5 + (frameX * frame.height) / frame.width,
      y: 0.5 + (y * Math.cos(pitch) + shiftY) * scale,
    };
  });
  const overhangs = corners
    .map(({ x, y }) => Math.max(Math.abs(x - 0.5), Math.abs(y - 0.5)) - 0.5)
    .filter((overhang) => overhang > 0);
  const isSuitable = isCutOff
    ? overhangs.length === 1 && overhangs[0] > 0.02 && overhangs[0] < 0.15
    : overhangs.length === 0;
  return isSuitable ? corners : chooseCorners(random, scene, aspectRatio, frame);
}

function drawDesk(context: DrawingContext, canvas: SkCanvas, scene: PhotoScene, size: Size): void {
  const { skia, random } = context;
  const isWhite = scene === 'white on white';
  const gray = Math.round(random.getNumber(236, 255));
  canvas.clear(
    skia.Color(isWhite ? `rgb(${gray},${gray},${gray})` : random.chooseItem(DESK_COLORS)),
  );
  const cells = random.chooseItem([
    { width: 4, height: 240 },
    { width: 160, height: 5 },
    { width: 150, height: 200 },
    { width: 9, height: 12 },
  ]);
  drawNoise(context, canvas, {
    size,
    cells,
    strength: isWhite ? 0.03 : random.getNumber(0.05, 0.4),
  });
  if (isWhite || random.getNumber() < 0.65) return;
  const pitch = size.width * random.getNumber(0.06, 0.35);
  const paint = createPaint(context, random.chooseItem(['white', 'black']), 0.35);
  paint.setStrokeWidth(random.chooseItem([size.width / 200, pitch / 2]));
  for (let offset = random.getNumber(0, pitch); offset < size.height; offset += pitch) {
    canvas.drawLine(offset, 0, offset - pitch / 3, size.height, paint);
    canvas.drawLine(0, offset, size.width, offset + pitch / 4, paint);
  }
}

/** Draws shapes in the proportions of a pen, a mug, a phone and a note pad. */
function drawObjects(context: DrawingContext, canvas: SkCanvas, size: Size): void {
  const { random } = context;
  for (const [width, height, radius] of [
    [0.45, 0.025, 0.01],
    [0.24, 0.24, 0.12],
    [0.2, 0.4, 0.03],
    [0.2, 0.2, 0],
  ]) {
    withSavedCanvas(canvas, () => {
      canvas.translate(
        random.getNumber(0, size.width),
        random.chooseItem([0.1, 0.9]) * size.height,
      );
      canvas.rotate(random.getNumber(0, 180), 0, 0);
      canvas.scale(size.width, size.width);
      const rect = { x: -width / 2, y: -height / 2, width, height };
      const paint = createPaint(context, random.chooseItem(OBJECT_COLORS));
      canvas.drawRRect({ rect, rx: radius, ry: radius }, paint);
    });
  }
}

/** Draws uneven light and a hand's shadow. Enlarging a small drawing softens the shadow. */
export function drawLight(
  context: DrawingContext,
  canvas: SkCanvas,
  scene: PhotoScene,
  size: Size,
): void {
  const { skia, random, track } = context;
  const cells = scaleSize(size, random.getNumber(12, 120) / size.width);
  const light = drawImage(skia, cells, (lightCanvas) => {
    const lamp = random.chooseItem(['#a0702a', '#50607a', '#606060']);
    lightCanvas.drawPaint(createPaint(context, lamp, random.getNumber(0.05, 0.2)));
    const strength = random.getNumber(0.05, 0.3);
    drawNoise(context, lightCanvas, { size: cells, cells: { width: 3, height: 4 }, strength });
    if (scene !== 'shadow' && random.getNumber() < 0.85) return;
    lightCanvas.scale(cells.width, cells.height);
    lightCanvas.translate(random.getNumber(0.2, 0.8), random.getNumber(0.3, 0.8));
    lightCanvas.rotate(random.getNumber(-90, 90), 0, 0);
    const rect = { x: -0.2, y: 0, width: random.getNumber(0.3, 0.9), height: 2 };
    const paint = createPaint(context, '#0a0a18', random.getNumber(0.25, 0.6));
    lightCanvas.drawRRect({ rect, rx: 0.08, ry: 0.08 }, paint);
  });
  withSavedCanvas(canvas, () => drawResized(canvas, track(light), size));
}

export function generatePhoto(
  context: DrawingContext,
  page: SkImage,
  scene: PhotoScene,
  size: Size,
): { image: SkImage; corners: Quad } {
  const { skia, random, track } = context;
  const corners = chooseCorners(random, scene, page.width() / page.height(), size);
  const image = drawImage(skia, size, (canvas) => {
    drawDesk(context, canvas, scene, size);
    if (scene === 'clutter') drawObjects(context, canvas, size);
    withSavedCanvas(canvas, () => {
      canvas.concat(getHomography(scaleQuad(corners, size)));
      const [x, y] = [random.getNumber(-0.004, 0.004), random.getNumber(0, 0.004)];
      const contactShadow = createPaint(context, 'black', random.getNumber(0.05, 0.3));
      canvas.drawRect({ ...UNIT_RECT, x, y }, contactShadow);
      drawResized(canvas, page, UNIT_RECT);
    });
    drawLight(context, canvas, scene, size);
    drawNoise(context, canvas, { size, cells: size, strength: random.getNumber(0.02, 0.06) });
  });
  return { image: track(image), corners };
}
