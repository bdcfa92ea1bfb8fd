import {
  beginText,
  endText,
  PDFContentStream,
  PDFDocument,
  type PDFFont,
  type PDFPage,
  setFontAndSize,
  setTextMatrix,
  setTextRenderingMode,
  showText,
  StandardFonts,
  TextRenderingMode,
} from '@cantoo/pdf-lib';
import type { Rotation } from '../../types/geometry';
import type { TextLayerWord } from '../../types/page';
import { yieldToEventLoop } from '../runtime/scheduling';
import { embedJpeg } from './pdfImage';

/** The page, its image and its two content streams. */
const OBJECTS_PER_PAGE = 4;
const COURIER_ADVANCE = 0.6;
/** The distance from the middle of a line down to its baseline, in em. */
const BASELINE_OFFSET = 0.25;

type PdfPageContent = {
  jpeg: Uint8Array;
  widthPoints: number;
  heightPoints: number;
  searchableText?: { words: TextLayerWord[]; rotation: Rotation };
};

const roundPoints = (points: number): number => Math.round(points * 100) / 100;

function drawInvisibleText(
  page: PDFPage,
  font: PDFFont,
  { words, rotation }: NonNullable<PdfPageContent['searchableText']>,
): void {
  const { width, height } = page.getSize();
  const supportedCodePoints = new Set(font.getCharacterSet());
  const cosine = Math.round(Math.cos((-rotation * Math.PI) / 180));
  const sine = Math.round(Math.sin((-rotation * Math.PI) / 180));
  const operators = [
    beginText(),
    setTextRenderingMode(TextRenderingMode.Invisible),
    setFontAndSize(page.node.newFontDictionary(font.name, font.ref), 1),
  ];
  for (const { text, box } of words) {
    // A letter outside the font's encoding stays searchable as its unaccented form.
    const characters = [...text]
      .flatMap((character) =>
        supportedCodePoints.has(character.charCodeAt(0))
          ? [character]
          : [...character.normalize('NFKD')],
      )
      .filter((character) => supportedCodePoints.has(character.charCodeAt(0)));
    if (characters.length === 0) continue;
    const [length, size] =
      sine === 0 ? [box.w * width, box.h * height] : [box.h * height, box.w * width];
    const stretch = length / (characters.length * COURIER_ADVANCE);
    const centerX = (box.x + box.w / 2) * width;
    const centerY = (1 - box.y - box.h / 2) * height;
    operators.push(
      setTextMatrix(
        roundPoints(stretch * cosine),
        roundPoints(stretch * sine),
        roundPoints(-size * sine),
        roundPoints(size * cosine),
        roundPoints(centerX - (length / 2) * cosine + size * BASELINE_OFFSET * sine),
        roundPoints(centerY - (length / 2) * sine - size * BASELINE_OFFSET * cosine),
      ),
      showText(font.encodeText(`${characters.join('')} `)),
    );
  }
  // Compressing this stream would take most of an export's JavaScript time, to save a few percent.
  const stream = PDFContentStream.of(page.doc.context.obj({}), [...operators, endText()], false);
  page.node.addContentStream(page.doc.context.register(stream));
}

/** Builds a PDF with no metadata from one image a page, rendering one page at a time. */
export async function writePdf(
  pageCount: number,
  renderPage: (pageIndex: number) => Promise<PdfPageContent>,
): Promise<Uint8Array> {
  const pdf = await PDFDocument.create({ updateMetadata: false });
  const font = pdf.embedStandardFont(StandardFonts.Courier);
  for (let pageIndex = 0; pageIndex < pageCount; pageIndex += 1) {
    await yieldToEventLoop();
    const { jpeg, widthPoints, heightPoints, searchableText } = await renderPage(pageIndex);
    const page = pdf.addPage([widthPoints, heightPoints]);
    page.drawImage(await embedJpeg(pdf, jpeg), { width: widthPoints, height: heightPoints });
    if (searchableText) drawInvisibleText(page, font, searchableText);
  }
  // The library serializes the text operators here, so the UI gets a turn after each page's objects.
  return pdf.save({ useObjectStreams: false, objectsPerTick: OBJECTS_PER_PAGE });
}
