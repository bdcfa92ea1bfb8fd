import type { Point, Size } from '../../../types/geometry';
import type { TextLayerWord } from '../../../types/page';
import { buildTextLayer, type Edges, type PdfWord } from '../pdfWords';
import {
  allocateBytes,
  freeBytes,
  getWasmFunctions,
  type Pdfium,
  type WasmFunctions,
} from './pdfiumMemory';

/** Where the origin, and the points `PROBE_DISTANCE` right of it and above it, are on the image. */
type PixelTransform = { origin: Point; right: Point; up: Point };

/** `output` points to memory for the results of one call. */
type TextContext = {
  pdfium: Pdfium;
  wasm: WasmFunctions;
  textPage: number;
  output: number;
  transform: PixelTransform;
};

/** FPDF_PageToDevice returns integers, so positions are requested on a finer grid. */
const STEPS_PER_PIXEL = 100;
/** In points. */
const PROBE_DISTANCE = 1000;
/** The mode of the OCR layer that scanners put over a picture. */
const INVISIBLE_RENDER_MODE = 3;
/** PDFium reports a hyphen at the end of a line as this character, with no line break after it. */
const LINE_END_HYPHEN = '\u0002';
const WORD = new RegExp(`[^\\s${LINE_END_HYPHEN}]+${LINE_END_HYPHEN}?`, 'g');
const MIN_LIGHT_GREEN = 200;
const MAX_CHARACTER_COUNT = 50_000;

/** The map from a page's coordinates to its image is affine, so three points determine it. */
function createPixelTransform(
  pdfium: Pdfium,
  page: number,
  size: Size,
  output: number,
): PixelTransform {
  const [width, height] = [size.width * STEPS_PER_PIXEL, size.height * STEPS_PER_PIXEL];
  const convertPoint = (x: number, y: number): Point => {
    pdfium.FPDF_PageToDevice(page, 0, 0, width, height, 0, x, y, output, output + 4);
    const heap = pdfium.pdfium.HEAP32;
    return { x: heap[output / 4] / STEPS_PER_PIXEL, y: heap[output / 4 + 1] / STEPS_PER_PIXEL };
  };
  const origin = convertPoint(0, 0);
  const right = convertPoint(PROBE_DISTANCE, 0);
  const up = convertPoint(0, PROBE_DISTANCE);
  return { origin, right, up };
}

function toPixels({ origin, right, up }: PixelTransform, x: number, y: number): Point {
  return {
    x: origin.x + ((right.x - origin.x) * x + (up.x - origin.x) * y) / PROBE_DISTANCE,
    y: origin.y + ((right.y - origin.y) * x + (up.y - origin.y) * y) / PROBE_DISTANCE,
  };
}

function readDouble({ pdfium, output }: TextContext, index: number): number {
  return pdfium.pdfium.HEAPF64[output / 8 + index];
}

function readFloat({ pdfium, output }: TextContext, index: number): number {
  return pdfium.pdfium.HEAPF32[output / 4 + index];
}

function readInkEdges(context: TextContext, index: number): Edges {
  const { wasm, textPage, output, transform } = context;
  wasm.FPDFText_GetCharBox(textPage, index, output, output + 8, output + 16, output + 24);
  const first = toPixels(transform, readDouble(context, 0), readDouble(context, 2));
  const second = toPixels(transform, readDouble(context, 1), readDouble(context, 3));
  return {
    left: Math.min(first.x, second.x),
    top: Math.min(first.y, second.y),
    right: Math.max(first.x, second.x),
    bottom: Math.max(first.y, second.y),
  };
}

/** Returns the start of the character's baseline, and the vector of one em along it. */
function readBaseline(context: TextContext, index: number): { origin: Point; em: Point } {
  const { wasm, textPage, output, transform } = context;
  const fontSize = wasm.FPDFText_GetFontSize(textPage, index);
  wasm.FPDFText_GetCharOrigin(textPage, index, output, output + 8);
  const x = readDouble(context, 0);
  const y = readDouble(context, 1);
  const origin = toPixels(transform, x, y);
  wasm.FPDFText_GetMatrix(textPage, index, output);
  const end = toPixels(
    transform,
    x + fontSize * readFloat(context, 0),
    y + fontSize * readFloat(context, 1),
  );
  return { origin, em: { x: end.x - origin.x, y: end.y - origin.y } };
}

function readPenEnd(context: TextContext, index: number): number {
  const { wasm, textPage, output, transform } = context;
  wasm.FPDFText_GetLooseCharBox(textPage, index, output);
  return Math.max(
    toPixels(transform, readFloat(context, 0), readFloat(context, 1)).x,
    toPixels(transform, readFloat(context, 2), readFloat(context, 3)).x,
  );
}

function hasLightFill({ pdfium, wasm, textPage, output }: TextContext, index: number): boolean {
  wasm.FPDFText_GetFillColor(textPage, index, output, output + 4, output + 8, output + 12);
  const green = pdfium.pdfium.HEAP32[output / 4 + 1];
  return green >= MIN_LIGHT_GREEN;
}

function readWord(context: TextContext, text: string, firstIndex: number): PdfWord | undefined {
  const { wasm, textPage } = context;
  const textObject = wasm.FPDFText_GetTextObject(textPage, firstIndex);
  if (wasm.FPDFTextObj_GetTextRenderMode(textObject) === INVISIBLE_RENDER_MODE) return undefined;
  const inkEdges: Edges[] = [];
  for (let index = 0; index < text.length; index++) {
    inkEdges.push(readInkEdges(context, firstIndex + index));
  }
  const { origin, em } = readBaseline(context, firstIndex);
  return {
    text,
    style: `${wasm.FPDFTextObj_GetFont(textObject)} ${Math.round(em.x * STEPS_PER_PIXEL)}`,
    isLight: hasLightFill(context, firstIndex),
    origin,
    angle: Math.atan2(em.y, em.x),
    penEnd: readPenEnd(context, firstIndex + text.length - 1),
    inkEdges,
  };
}

/** One UTF-16 unit for each character keeps string offsets equal to PDFium's indexes. */
function readCharacters({ wasm, textPage }: TextContext): string {
  const length = Math.min(wasm.FPDFText_CountChars(textPage), MAX_CHARACTER_COUNT);
  let text = '';
  for (let index = 0; index < length; index++) {
    text += String.fromCharCode(wasm.FPDFText_GetUnicode(textPage, index));
  }
  return text;
}

/** Returns the page's own words, for its image of `size`. */
export function readTextLayer(pdfium: Pdfium, page: number, size: Size): TextLayerWord[] {
  const output = allocateBytes(pdfium, 4 * Float64Array.BYTES_PER_ELEMENT);
  const textPage = pdfium.FPDFText_LoadPage(page);
  try {
    const transform = createPixelTransform(pdfium, page, size, output);
    const context = { pdfium, wasm: getWasmFunctions(pdfium), textPage, output, transform };
    const words: PdfWord[] = [];
    for (const match of readCharacters(context).matchAll(WORD)) {
      const word = readWord(context, match[0].replace(LINE_END_HYPHEN, '-'), match.index);
      if (word) words.push(word);
    }
    return buildTextLayer(words, size);
  } finally {
    pdfium.FPDFText_ClosePage(textPage);
    freeBytes(pdfium, output);
  }
}
