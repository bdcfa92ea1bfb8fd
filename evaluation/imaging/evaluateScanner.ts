import type { SkImage } from '@shopify/react-native-skia';
import type { Sharp } from 'sharp';
import type { Engine } from '../../src/engine/engine';
import { withDisposalScope } from '../../src/engine/imaging/disposal';
import { drawImage } from '../../src/engine/imaging/pageImage';
import { FULL_FRAME } from '../../src/engine/imaging/scanner';
import type { Quad } from '../../src/types/geometry';
import { captureImage } from './capture';
import { loadDocumentImages } from './drawing';
import { getIntersectionOverUnion } from './measurements';
import { generatePhoto, PHOTO_SCENES, type PhotoScene } from './photos';
import { createRandom } from './random';
import type { Outcome } from './report';

const PHOTO_SIZE = { width: 960, height: 1280 };
const MIN_OVERLAP = 0.95;
const NARROW_PAGE_SHARE = 0.2;
const SHAKE_KERNEL = [0, 1, 0].flatMap((weight) => Array<number>(9).fill(weight));

const LENSES = {
  sharp: (pipeline: Sharp) => pipeline.blur(0.5),
  'out of focus': (pipeline: Sharp) => pipeline.blur(2),
  shaken: (pipeline: Sharp) => pipeline.convolve({ width: 9, height: 3, kernel: SHAKE_KERNEL }),
};

type PhotoRecipe = { seed: string; scene: PhotoScene; lens: keyof typeof LENSES };

/** Photographs one of `documents`, or a strip of it in the shape of a receipt. */
function generatePhotoFile(
  { skia }: Engine,
  documents: SkImage[],
  { seed, scene, lens }: PhotoRecipe,
): Promise<{ file: Uint8Array; corners: Quad }> {
  return withDisposalScope(async (track) => {
    const random = createRandom(seed);
    const sheet = random.chooseItem(documents);
    const widthShare = random.getNumber() < NARROW_PAGE_SHARE ? random.getNumber(0.4, 0.6) : 1;
    const size = { width: Math.round(sheet.width() * widthShare), height: sheet.height() };
    const page = drawImage(skia, size, (canvas) => canvas.drawImage(sheet, 0, 0));
    const { image, corners } = generatePhoto(
      { skia, random, track },
      track(page),
      scene,
      PHOTO_SIZE,
    );
    return { file: await captureImage(image, LENSES[lens]), corners };
  });
}

/** Checks the corners of `photoCount` sharp photos, and the blur hint on those and on others. */
export async function* evaluateScanner(
  engine: Engine,
  seed: string,
  photoCount: number,
): AsyncGenerator<Outcome> {
  const documents = await loadDocumentImages(engine, 120);
  for (const lens of ['sharp', 'out of focus', 'shaken'] as const) {
    for (let index = 0; index < (lens === 'sharp' ? photoCount : photoCount / 10); index++) {
      const scene = PHOTO_SCENES[index % PHOTO_SCENES.length];
      const recipe = { seed: `${seed}:${index}`, scene, lens };
      const { file, corners } = await generatePhotoFile(engine, documents, recipe);
      const inspection = await engine.scanner.inspectPhoto(file);
      const isHintRight = inspection.isBlurred === (lens !== 'sharp');
      yield { check: 'blur hint right', group: lens, isPassed: isHintRight, file };
      if (lens !== 'sharp') continue;
      const overlap = getIntersectionOverUnion(corners, inspection.corners ?? FULL_FRAME);
      yield { check: 'page IoU >= 0.95', group: scene, isPassed: overlap >= MIN_OVERLAP, file };
    }
  }
}
