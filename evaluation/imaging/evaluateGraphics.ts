import type { SkImage } from '@shopify/react-native-skia';
import type { Sharp } from 'sharp';
import type { Engine } from '../../src/engine/engine';
import { burnInPage } from '../../src/engine/export/burnIn';
import { withDisposalScope } from '../../src/engine/imaging/disposal';
import { analyzeFile } from '../runtime/fileRedaction';
import type { NodeEngine } from '../runtime/nodeEngine';
import { decodeBarcodes } from './barcodes';
import { captureImage } from './capture';
import { loadDocumentImages } from './drawing';
import { generateGraphicPage, listInkPoints, PAGE_SIZE, type PlacedGraphic } from './graphicPages';
import { type Graphic, measureCoverage, rotatePoint } from './measurements';
import { createRandom } from './random';
import type { Outcome } from './report';

type GraphicFile = {
  file: Uint8Array;
  signatures: Graphic[];
  barcodes: (Graphic & { text: string })[];
};

/** `angles` is the range of the page's rotation, in degrees. */
const CAPTURES = {
  digital: { angles: [0, 0], degrade: (pipeline: Sharp) => pipeline },
  scan: { angles: [-2, 2], degrade: (pipeline: Sharp) => pipeline.blur(0.7).linear(0.85, 30) },
  fax: { angles: [-2, 2], degrade: (pipeline: Sharp) => pipeline.threshold(170) },
  photo: { angles: [-8, 8], degrade: (pipeline: Sharp) => pipeline.blur(0.8) },
  sideways: { angles: [88, 92], degrade: (pipeline: Sharp) => pipeline.blur(0.6) },
};
type CaptureName = keyof typeof CAPTURES;
const CAPTURE_NAMES = Object.keys(CAPTURES) as CaptureName[];

const MIN_SIGNATURE_COVERAGE = 0.95;
const MIN_BARCODE_COVERAGE = 0.999;

function generateGraphicFile(
  { skia }: Engine,
  documents: SkImage[],
  seed: string,
  capture: CaptureName,
): Promise<GraphicFile> {
  return withDisposalScope(async (track) => {
    const random = createRandom(seed);
    const isPhoto = capture === 'photo';
    const page = await generateGraphicPage(
      { skia, random, track },
      random.chooseItem(documents),
      isPhoto,
    );
    const { angles, degrade } = CAPTURES[capture];
    const degrees = random.getNumber(...angles);
    const locateGraphic = (graphic: PlacedGraphic): Graphic => ({
      kind: graphic.kind,
      ink: listInkPoints(graphic).map(({ x, y }) =>
        rotatePoint({ x: x - PAGE_SIZE.width / 2, y: y - PAGE_SIZE.height / 2 }, degrees),
      ),
    });
    const background = isPhoto ? '#5a3d28' : 'white';
    return {
      file: await captureImage(page.image, (pipeline) =>
        degrade(pipeline.rotate(degrees, { background })),
      ),
      signatures: page.signatures.map(locateGraphic),
      barcodes: page.barcodes.map((barcode) => ({ ...locateGraphic(barcode), text: barcode.text })),
    };
  });
}

/** Redacts `pageCount` generated pages, and looks for their codes in the exported pixels. */
export async function* evaluateGraphics(
  engine: NodeEngine,
  seed: string,
  pageCount: number,
): AsyncGenerator<Outcome> {
  const documents = await loadDocumentImages(engine, 200);
  for (let index = 0; index < pageCount; index++) {
    const capture = CAPTURE_NAMES[index % CAPTURE_NAMES.length];
    const { file, signatures, barcodes } = await generateGraphicFile(
      engine,
      documents,
      `${seed}:${index}`,
      capture,
    );
    const { pages, pageImages } = await analyzeFile(engine, file);
    const [page] = pages;
    const exportedFile = await burnInPage(engine, pageImages[page.id], page, []);
    const textsBefore = await decodeBarcodes(file);
    const textsAfter = await decodeBarcodes(exportedFile);
    const createOutcome = (check: string, { kind }: Graphic, isPassed: boolean): Outcome => ({
      check,
      group: kind,
      isPassed,
      file: exportedFile,
    });
    for (const barcode of barcodes) {
      const coverage = measureCoverage(page, barcode);
      yield createOutcome('code covered', barcode, coverage >= MIN_BARCODE_COVERAGE);
      const isStillDecoded = textsAfter.includes(barcode.text);
      if (!textsBefore.includes(barcode.text) && !isStillDecoded) continue;
      yield createOutcome('code no longer decodes', barcode, !isStillDecoded);
    }
    for (const signature of signatures) {
      const coverage = measureCoverage(page, signature);
      yield createOutcome('signature covered', signature, coverage >= MIN_SIGNATURE_COVERAGE);
    }
  }
}
