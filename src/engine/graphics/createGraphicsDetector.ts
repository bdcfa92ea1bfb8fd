import type { SkImage } from '@shopify/react-native-skia';
import type { Finding, GraphicSubtype } from '../../types/detection';
import type { Box, Size } from '../../types/geometry';
import type { PageText } from '../../types/page';
import type { ImagingRuntime } from '../imaging/imagingRuntime';
import { rotateBox, rotateImage, toRotation } from '../imaging/rotation';
import { clampValue } from '../primitives/boxGeometry';
import { mergeOverlappingBoxes } from '../primitives/boxOperations';
import { getWeightedQuantile } from '../primitives/statistics';
import type { GrayPageReader } from '../recognition/grayPage';
import { isUncertainWord } from '../recognition/legibility';
import { yieldToEventLoop } from '../runtime/scheduling';
import { findBarcodes } from './barcodes';
import { createFaceFinder } from './faceFinder';
import { findFaintWords } from './faintWords';
import type { GraphicsDetector, PageGraphics } from './graphicsDetector';
import { findMisreadWords } from './misreadWords';
import { findPictures, isInPicture } from './pictures';
import { sparePrintedWords } from './printedWords';
import { createSegmenter } from './segmenter';
import { findSignatures } from './signatures';
import { findUnreadInk, getUncoveredBoxes, hasInkInBox } from './writing';

export type GraphicsDependencies = ImagingRuntime & { readGrayPage: GrayPageReader };

/** In pixels of the segmenter's input. */
const PREFERRED_WORD_HEIGHT = 11;
const MIN_PIXEL_COUNT = 650_000;
const MAX_PIXEL_COUNT = 3_000_000;
const MAX_SCALE = 1.5;
const OVERVIEW_REDUCTION = 4;
/** How much handwriting a word may show and stay visible, in general and at a certain signature. */
const MAX_CROSSING = 0.3;
const MAX_SIGNATURE_CROSSING = 0.03;

/** Brings the page's text to the size that the segmenter reads best, within its pixel budget. */
function chooseScale({ width, height }: Size, { words }: PageText): number {
  const wordHeight = getWeightedQuantile(
    words
      .filter((word) => !isUncertainWord(word))
      .map(({ box, charStart, charEnd }) => ({
        value: Math.min(box.w * width, box.h * height),
        weight: charEnd - charStart,
      })),
  );
  const [minScale, maxScale] = [MIN_PIXEL_COUNT, MAX_PIXEL_COUNT].map((pixelCount) =>
    Math.min(Math.sqrt(pixelCount / (width * height)), MAX_SCALE),
  );
  return wordHeight > 0
    ? clampValue(PREFERRED_WORD_HEIGHT / wordHeight, minScale, maxScale)
    : minScale;
}

/** Each model loads at its first use. */
export function createGraphicsDetector(dependencies: GraphicsDependencies): GraphicsDetector {
  const segmentPage = createSegmenter(dependencies.inference);
  const findFaces = createFaceFinder(dependencies);

  async function detectUpright(image: SkImage, pageText: PageText): Promise<PageGraphics> {
    const page = await dependencies.readGrayPage(image);
    const scale = chooseScale(page, pageText);
    const detail = await segmentPage(page, scale);
    const overview = await segmentPage(page, scale / OVERVIEW_REDUCTION);
    const heads: Box[] = [];
    for (const picture of findPictures(detail, overview)) {
      heads.push(...(await findFaces(image, picture)));
    }
    const faces = mergeOverlappingBoxes(
      heads.filter((head) => isInPicture(detail, overview, head)),
    );
    const barcodes = findBarcodes(detail, overview, pageText);
    const { certain, likely } = findSignatures(detail, pageText);
    const faintWords = findFaintWords(page, pageText);
    const unreadInk = findUnreadInk(detail, pageText);

    // At the end of the text, a region yields its placeholder to a value that lies under it.
    const span = { charStart: pageText.text.length, charEnd: pageText.text.length };
    const createFinding = (subtype: GraphicSubtype, boxes: Box[]): Finding => ({
      type: 'other',
      subtype,
      value: '',
      ...span,
      boxes,
    });
    const createSparingFindings = (
      subtype: GraphicSubtype,
      regions: Box[],
      maxCrossing = MAX_CROSSING,
    ): Finding[] =>
      regions.map((box) =>
        createFinding(subtype, sparePrintedWords(detail, pageText, box, maxCrossing)),
      );
    return {
      hasUnreadInk: (box) => hasInkInBox(detail, unreadInk, box),
      listFindings(coveredBoxes) {
        const boxes = [
          ...coveredBoxes,
          ...faces,
          ...barcodes,
          ...certain,
          ...likely,
          ...faintWords,
        ];
        const { handwriting, print } = getUncoveredBoxes(detail, unreadInk, boxes);
        const misreadWords = findMisreadWords(detail, pageText, [...boxes, ...handwriting]);
        return [
          ...barcodes.map((box) => createFinding('barcode', [box])),
          ...createSparingFindings('face', faces),
          ...createSparingFindings('signature', certain, MAX_SIGNATURE_CROSSING),
          ...createSparingFindings('signature', likely),
          ...createSparingFindings('handwriting', handwriting),
          ...createSparingFindings('unread_text', print),
          ...misreadWords.map((box) => createFinding('unread_text', [box])),
          createFinding('unread_text', faintWords),
        ].filter((finding) => finding.boxes.length > 0);
      },
    };
  }

  return {
    async detect(image, pageText, signal) {
      await yieldToEventLoop(signal);
      const { rotation } = pageText;
      if (rotation === 0) return detectUpright(image, pageText);

      const toUpright = (box: Box): Box => rotateBox(box, toRotation(-rotation));
      const words = pageText.words.map((word) => ({ ...word, box: toUpright(word.box) }));
      const uprightImage = rotateImage(dependencies.skia, image, toRotation(-rotation));
      const graphics = await detectUpright(uprightImage, {
        ...pageText,
        words,
        rotation: 0,
      }).finally(() => uprightImage.dispose());
      return {
        hasUnreadInk: (box) => graphics.hasUnreadInk(toUpright(box)),
        listFindings: (coveredBoxes) =>
          graphics.listFindings(coveredBoxes.map(toUpright)).map((finding) => ({
            ...finding,
            boxes: finding.boxes.map((box) => rotateBox(box, rotation)),
          })),
      };
    },
  };
}
