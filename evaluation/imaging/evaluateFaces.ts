// Puts faces from face-api's sample photos on a card, which is then cropped or photocopied.
import sharp from 'sharp';
import type { Engine } from '../../src/engine/engine';
import { withDisposalScope } from '../../src/engine/imaging/disposal';
import { decodeImage, drawImage } from '../../src/engine/imaging/pageImage';
import { analyzeFile } from '../runtime/fileRedaction';
import type { NodeEngine } from '../runtime/nodeEngine';
import { captureImage } from './capture';
import { createPaint, LABEL_FONT, loadFont } from './drawing';
import { type Graphic, measureCoverage, rotatePoint } from './measurements';
import { createRandom } from './random';
import type { Outcome } from './report';

/** The sample's number and the center of a face in its pixels. */
export const PORTRAITS = [
  [3, 672, 496],
  [3, 1162, 376],
  [3, 1582, 472],
  [5, 860, 220],
  [5, 1184, 340],
  [5, 476, 1044],
  [6, 338, 668],
  [6, 770, 516],
  [6, 1268, 468],
  [6, 1578, 446],
];
const PORTRAIT_SIZE = { width: 330, height: 420 };
const CARD = { x: 0, y: 0, width: 1010, height: 640 };
const PORTRAIT_POSITION = { x: 40, y: 150 };
const CARD_LINES = ['DRIVER LICENSE', 'DL K4820917', 'CLASS C', 'EYES BRN', 'RESTRICTIONS NONE'];
/** From the center of the face to the eyes and to the corners of the mouth. */
const FEATURE_OFFSETS = [-50, 0, 50].flatMap((x) => [-50, 0, 70].map((y) => ({ x, y })));

const LETTER = { width: 1700, height: 2200 };
export const CARD_LAYOUTS = {
  cropped: { size: CARD, scale: 1, degrees: 0, isGray: false },
  photocopy: { size: LETTER, scale: 0.67, degrees: 1, isGray: true },
  sideways: { size: LETTER, scale: 0.67, degrees: 90, isGray: false },
};

export function generateCardFile(
  { skia }: Engine,
  [sampleNumber, faceX, faceY]: number[],
  { size, scale, degrees, isGray }: (typeof CARD_LAYOUTS)['photocopy'],
): Promise<{ file: Uint8Array; face: Graphic }> {
  return withDisposalScope(async (track) => {
    const context = { skia, track, random: createRandom('card') };
    const [halfWidth, halfHeight] = [PORTRAIT_SIZE.width / 2, PORTRAIT_SIZE.height / 2];
    const portrait = await sharp(
      require.resolve(`@vladmandic/face-api/demo/sample${sampleNumber}.jpg`),
    )
      .extract({ left: faceX - halfWidth, top: faceY - halfHeight, ...PORTRAIT_SIZE })
      .toBuffer();
    const image = drawImage(skia, size, (canvas) => {
      canvas.clear(skia.Color('white'));
      canvas.translate(size.width / 2, size.height / 2);
      canvas.rotate(degrees, 0, 0);
      canvas.scale(scale, scale);
      canvas.translate(-CARD.width / 2, -CARD.height / 2);
      canvas.drawRect(CARD, createPaint(context, '#dce8f0'));
      const { x, y } = PORTRAIT_POSITION;
      canvas.drawImage(track(decodeImage(skia, new Uint8Array(portrait))), x, y);
      const [paint, font] = [createPaint(context, '#102040'), loadFont(context, LABEL_FONT, 40)];
      CARD_LINES.forEach((line, row) => canvas.drawText(line, 400, 110 + row * 90, paint, font));
    });
    const features = FEATURE_OFFSETS.map(({ x, y }) => ({
      x: (PORTRAIT_POSITION.x + halfWidth + x - CARD.width / 2) * scale,
      y: (PORTRAIT_POSITION.y + halfHeight + y - CARD.height / 2) * scale,
    }));
    return {
      file: await captureImage(track(image), (pipeline) => pipeline.grayscale(isGray).blur(0.6)),
      face: { kind: 'face', ink: features.map((point) => rotatePoint(point, degrees)) },
    };
  });
}

export async function* evaluateFaces(engine: NodeEngine): AsyncGenerator<Outcome> {
  for (const [group, layout] of Object.entries(CARD_LAYOUTS)) {
    for (const portrait of PORTRAITS) {
      const { file, face } = await generateCardFile(engine, portrait, layout);
      const { pages } = await analyzeFile(engine, file);
      yield { check: 'face covered', group, isPassed: measureCoverage(pages[0], face) === 1, file };
    }
  }
}
