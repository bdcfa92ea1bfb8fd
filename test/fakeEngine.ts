import { readNodeFontFile } from '../evaluation/runtime/nodeFonts';
import { loadNodeSkia } from '../evaluation/runtime/nodeSkia';
import { layoutPlainText } from '../src/engine/detection/plainText';
import type { Engine } from '../src/engine/engine';
import { createTypefaceLoader } from '../src/engine/export/typefaces';
import { renderJpeg } from '../src/engine/imaging/jpegRendering';
import { ImportError } from '../src/engine/import/importer';
import type { Recognizer } from '../src/engine/recognition/recognizer';
import type { SkiaApi } from '../src/engine/runtime/skia';
import type { PickedFile } from '../src/services/pickers/pickers';
import type { PageImage } from '../src/types/page';
import { createFakeEntityModel } from './fakeEntityModel';
import { fakeGraphicsDetector } from './fakeGraphicsDetector';

const PAGE_SEPARATOR = '\f';
const PAGE_SIZE = { width: 200, height: 200 };

export const LETTER_TEXT = 'Dear Maria Lopez,\nSSN 531-42-8867\nDaniel Okafor owes $120.00.';
export const PROTECTED_LETTER_TEXT = 'Dear [NAME_1],\nSSN [SSN_1]\n[NAME_2] owes $120.00.';
/** The fake recognizer rejects a page with this text. */
export const FAILING_PAGE_TEXT = 'recognition failure';

/** A file that the fake importer opens, with one page for each of `pageTexts`. */
export function createTextFile(name: string, ...pageTexts: string[]): PickedFile {
  const bytes = new TextEncoder().encode(pageTexts.join(PAGE_SEPARATOR));
  return { name, byteCount: bytes.length, readBytes: async () => bytes };
}

export const LETTER_FILE = createTextFile('Letter.pdf', LETTER_TEXT);

/** A white image that carries `text` to the fake recognizer in its text layer. */
export function createTextPage(skia: SkiaApi, text: string): PageImage {
  const bytes = renderJpeg(skia, PAGE_SIZE, (canvas) => canvas.clear(skia.Color('white')));
  const textLayer = [{ text, box: { x: 0, y: 0, w: 1, h: 1 } }];
  return { ...PAGE_SIZE, widthPoints: 400, heightPoints: 400, bytes, textLayer };
}

const fakeRecognizer: Recognizer = {
  async recognize(_image, { textLayer: [{ text }] }) {
    if (text === FAILING_PAGE_TEXT) throw new Error('The page text is FAILING_PAGE_TEXT');
    return layoutPlainText(text);
  },
};

let skiaPromise: Promise<SkiaApi> | undefined;

/** Files and photos are UTF-8 text, and no model runs. Rules, Skia and exports are real. */
export async function createFakeEngine(): Promise<Engine> {
  const skia = await (skiaPromise ??= loadNodeSkia());
  return {
    skia,
    loadTypeface: createTypefaceLoader(skia, readNodeFontFile),
    recognizer: { ...fakeRecognizer },
    graphicsDetector: fakeGraphicsDetector,
    entityModel: createFakeEntityModel(['Maria Lopez', 'Daniel Okafor', 'Priya Raman']),
    importer: {
      async open(bytes) {
        if (bytes.length === 0) throw new ImportError('empty-file');
        const pageTexts = new TextDecoder().decode(bytes).split(PAGE_SEPARATOR);
        return {
          format: 'pdf',
          pageCount: pageTexts.length,
          renderPage: async (pageIndex) => createTextPage(skia, pageTexts[pageIndex]),
          close: async () => {},
        };
      },
    },
    scanner: {
      inspectPhoto: async () => ({ size: PAGE_SIZE, corners: null, isBlurred: false }),
      renderPage: async (photo) => createTextPage(skia, new TextDecoder().decode(photo)),
    },
    loadSpecialist: (kind) =>
      Promise.reject(new Error(`The fake engine has no specialist "${kind}"`)),
  };
}
