import type { Point } from '../../../types/geometry';
import type { TextLayerWord } from '../../../types/page';
import { createBoxFromCorners, getEnclosingBox } from '../../redaction/boxGeometry';
import { allocateBytes, freeBytes, type Pdfium } from './pdfiumMemory';

/** FPDF_PageToDevice returns integers, so positions are requested on a fine grid. */
const GRID_SIZE = 100_000;
/** The mode of the OCR layer that scanners put over a picture. */
const INVISIBLE_RENDER_MODE = 3;
const SPACE_CODE = 0x20;
const MAX_CHARACTER_COUNT = 50_000;

/** Returns the page's own words, in fractions of the page as a viewer shows it. */
export function readTextLayer(pdfium: Pdfium, page: number): TextLayerWord[] {
  const output = allocateBytes(pdfium, 4 * Float64Array.BYTES_PER_ELEMENT);
  const textPage = pdfium.FPDFText_LoadPage(page);

  const convertPoint = (x: number, y: number): Point => {
    pdfium.FPDF_PageToDevice(page, 0, 0, GRID_SIZE, GRID_SIZE, 0, x, y, output, output + 4);
    const heap = pdfium.pdfium.HEAP32;
    return { x: heap[output / 4] / GRID_SIZE, y: heap[output / 4 + 1] / GRID_SIZE };
  };
  const getCharacterBox = (index: number): TextLayerWord['box'] => {
    pdfium.FPDFText_GetCharBox(textPage, index, output, output + 8, output + 16, output + 24);
    const [left, right, bottom, top] = pdfium.pdfium.HEAPF64.subarray(output / 8, output / 8 + 4);
    return createBoxFromCorners(convertPoint(left, top), convertPoint(right, bottom));
  };
  const isPainted = (index: number): boolean =>
    pdfium.FPDFTextObj_GetTextRenderMode(pdfium.FPDFText_GetTextObject(textPage, index)) !==
    INVISIBLE_RENDER_MODE;

  try {
    const length = Math.min(pdfium.FPDFText_CountChars(textPage), MAX_CHARACTER_COUNT);
    // One UTF-16 unit for each character keeps string offsets equal to PDFium's indexes.
    const text = Array.from({ length }, (_, index) =>
      String.fromCharCode(Math.max(pdfium.FPDFText_GetUnicode(textPage, index), SPACE_CODE)),
    ).join('');
    return [...text.matchAll(/\S+/g)]
      .filter(({ index }) => isPainted(index))
      .map(({ 0: word, index }) => ({
        text: word,
        box: getEnclosingBox([getCharacterBox(index), getCharacterBox(index + word.length - 1)]),
      }));
  } finally {
    pdfium.FPDFText_ClosePage(textPage);
    freeBytes(pdfium, output);
  }
}
