// Generates Letter pages at 200 dpi: a document's text, three signatures and four codes.
import type { SkCanvas, SkImage } from '@shopify/react-native-skia';
import { drawImage, readRgbaPixels } from '../../src/engine/imaging/pageImage';
import type { Point } from '../../src/types/geometry';
import { BARCODE_KIND_NAMES, generateBarcode } from './barcodes';
import { createPaint, type DrawingContext, LABEL_FONT, loadFont } from './drawing';
import { drawLight } from './photos';
import { generateSignature, NAMES, SIGNATURE_BASELINE } from './signatures';

/** `position` is in pixels of the page. */
export type PlacedGraphic = { kind: string; image: SkImage; position: Point };

type GraphicPage = {
  image: SkImage;
  signatures: PlacedGraphic[];
  barcodes: (PlacedGraphic & { text: string })[];
};

export const PAGE_SIZE = { width: 1700, height: 2200 };
const MARGIN = 120;
const TEXT_BOTTOM = 1060;
const BARCODE_TOP = 1400;
const BARCODE_CELL = { width: 740, height: 360 };
const MAX_BARCODE_SIZE = { width: 660, height: 290 };

/** Returns the pixels of the page that hold the graphic's ink. */
export function listInkPoints({ image, position }: PlacedGraphic): Point[] {
  const [pixels, width] = [readRgbaPixels(image), image.width()];
  const points: Point[] = [];
  for (let index = 0; index < pixels.length / 4; index++) {
    if (pixels[index * 4 + 3] < 128) continue;
    const [column, row] = [index % width, Math.floor(index / width)];
    points.push({ x: position.x + column + 0.5, y: position.y + row + 0.5 });
  }
  return points;
}

function drawLabels(
  context: DrawingContext,
  canvas: SkCanvas,
  { signatures, barcodes }: Omit<GraphicPage, 'image'>,
): void {
  const { random } = context;
  const font = loadFont(context, LABEL_FONT, random.getNumber(20, 28));
  const paint = createPaint(context, 'black');
  for (const { position } of signatures) {
    const [x, y] = [position.x, position.y + SIGNATURE_BASELINE];
    const hasRule = random.getNumber() < 0.65;
    if (hasRule) canvas.drawRect({ x, y, width: 440, height: 2 }, paint);
    else canvas.drawText('Sincerely,', x, y - 85, paint, font);
    canvas.drawText(
      hasRule ? 'Authorized signature' : random.chooseItem(NAMES),
      x,
      y + 32,
      paint,
      font,
    );
  }
  for (const { position } of barcodes) {
    const caption = random.chooseItem(['Scan to pay', 'For office use only', '']);
    canvas.drawText(caption, position.x, position.y - 22, paint, font);
  }
}

export async function generateGraphicPage(
  context: DrawingContext,
  document: SkImage,
  hasShadow: boolean,
): Promise<GraphicPage> {
  const { skia, random, track } = context;
  const choosePositionNear = (x: number, y: number): Point => ({
    x: Math.round(MARGIN + x + random.getNumber(-25, 25)),
    y: Math.round(y + random.getNumber(0, 20)),
  });
  const signatures = [0, 1, 2].map((column) => ({
    ...generateSignature(context),
    position: choosePositionNear(column * 520, TEXT_BOTTOM + 20),
  }));
  const barcodes: GraphicPage['barcodes'] = [];
  for (const [index, kind] of BARCODE_KIND_NAMES.entries()) {
    const [column, row] = [index % 2, Math.floor(index / 2)];
    const position = choosePositionNear(
      column * BARCODE_CELL.width,
      BARCODE_TOP + row * BARCODE_CELL.height,
    );
    barcodes.push({ kind, position, ...(await generateBarcode(context, kind, MAX_BARCODE_SIZE)) });
  }
  const image = drawImage(skia, PAGE_SIZE, (canvas) => {
    canvas.clear(skia.Color('white'));
    canvas.drawImage(document, 0, 0);
    canvas.drawRect({ ...PAGE_SIZE, x: 0, y: TEXT_BOTTOM }, createPaint(context, 'white'));
    drawLabels(context, canvas, { signatures, barcodes });
    for (const graphic of [...signatures, ...barcodes]) {
      canvas.drawImage(graphic.image, graphic.position.x, graphic.position.y);
    }
    if (hasShadow) drawLight(context, canvas, 'shadow', PAGE_SIZE);
  });
  return { image: track(image), signatures, barcodes };
}
