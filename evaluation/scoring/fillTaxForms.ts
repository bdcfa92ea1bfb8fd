/**
 * Usage: tsx evaluation/scoring/fillTaxForms.ts FORMS_DIRECTORY OUTPUT_DIRECTORY
 *
 * Fills blank IRS forms with fictitious values, and writes each as a PDF, as an image and as an
 * image with illegible handwriting, with labels for score_documents.py. In taxFormFields.json,
 * `7:street+cityLine` puts two lines into the page's text field with index 7.
 */
import { mkdir, readFile } from 'node:fs/promises';
import path from 'node:path';
import {
  type PDFArray,
  PDFDict,
  PDFDocument,
  type PDFFont,
  PDFName,
  type PDFNumber,
  type PDFPage,
  rgb,
  StandardFonts,
} from '@cantoo/pdf-lib';
import type { PageImage } from '../../src/types/page';
import taxFormFields from '../data/taxFormFields.json';
import { createNodeEngine, type NodeEngine } from '../runtime/nodeEngine';
import { labelKeptWord, type PageLabels, writeLabelledDocument } from './documentLabels';

type Widget = { x: number; y: number; width: number; height: number; combLength?: number };
type Sheet = { page: PDFPage; font: PDFFont; labels: PageLabels; isHandwritten: boolean };

const FONT_SIZE = 9;
const LINE_HEIGHT = 11;
const COMB_FLAG = 1 << 24;
/** Each kind's detection type, and its values. */
const SAMPLES: Record<string, [string, string[]]> = {
  given: ['name', ['Ottoline R', 'Kwabena', 'June', 'Xiomara T', 'Dov']],
  surname: ['name', ['Vasquez-Lind', 'Achterberg', 'Price', 'Oyelowo', 'Nakashima']],
  name: [
    'name',
    ['Wendeline Prakash', 'Grant Fields', 'THUY T HOANG', 'Ismael Dombrowski', 'Ada Quist'],
  ],
  business: ['name', ['Copper Kettle Bakery LLC', 'Plain Field Works', 'HALVORSEN TOOL & DIE INC']],
  street: ['address', ['4418 Tinker Hollow Rd', '92 State Street Apt 7', '70215 Lori Passage']],
  city: ['address', ['Walla Walla', 'Normal', 'East Brendanmouth']],
  zip: ['address', ['99362', '61761-2204', '03818']],
  cityLine: [
    'address',
    ['Walla Walla, WA 99362', 'NORMAL IL 61761-2204', 'Lake Toddfurt, NH 03818'],
  ],
  address: ['address', ['17 Gull Point, Bath, ME 04530', '8830 Ruiz Ford, Kimberg, TX 75001']],
  ssn: ['ssn', ['512-44-9087', '203-71-6645', '668-10-3392', '147-85-2210', '390-26-7718']],
  ein: ['other', ['47-2209183', '83-0417765', '20-9938104']],
  account: ['account', ['7730419826', 'A55-209114', '00418827']],
  date: ['date', ['04/17/1979', '11/02/1986']],
  phone: ['phone', ['(509) 555-0147', '207-555-0118']],
  amount: [
    'amount',
    ['52,000.00', '6,418.25', '930.10', '118,204.77', '75.00', '2,250.00', '14,600.00'],
  ],
};

function readTextWidgets(page: PDFPage): Widget[] {
  return (page.node.Annots()?.asArray() ?? []).flatMap((reference) => {
    const widget = page.doc.context.lookup(reference, PDFDict);
    const parent = widget.lookupMaybe(PDFName.of('Parent'), PDFDict);
    const read = (key: string) => widget.lookup(PDFName.of(key)) ?? parent?.lookup(PDFName.of(key));
    const readNumber = (key: string) => (read(key) as PDFNumber | undefined)?.asNumber() ?? 0;
    if (read('FT') !== PDFName.of('Tx')) return [];
    const combLength = readNumber('Ff') & COMB_FLAG ? readNumber('MaxLen') : undefined;
    return { ...(read('Rect') as PDFArray).asRectangle(), combLength };
  });
}

function drawScribble(page: PDFPage, text: string, x: number, y: number, width: number): void {
  const step = width / text.length;
  const loops = Array.from(text, (character) => {
    const height = 4 + (character.charCodeAt(0) % 6);
    return `c ${step * 1.6} ${-height} ${-step * 0.5} ${-height} ${step} 0`;
  });
  page.drawSvgPath(`M 0 0 ${loops.join(' ')}`, {
    x,
    y,
    borderColor: rgb(0, 0, 0.4),
    borderWidth: 0.8,
  });
}

function drawValue(sheet: Sheet, widget: Widget, type: string, text: string, lineIndex: number) {
  const { page, font, labels } = sheet;
  const y = Math.max(widget.y + 2.5, widget.y + widget.height - LINE_HEIGHT * (lineIndex + 1));
  const { combLength } = widget;
  const pieces = combLength ? [...text.replace(/\D/g, '').slice(0, combLength)] : [text];
  const boxes = pieces.map((piece, index) => {
    const width = font.widthOfTextAtSize(piece, FONT_SIZE);
    let x = type === 'amount' ? widget.x + widget.width - width - 3 : widget.x + 3;
    if (combLength) x = widget.x + ((index + 0.5) * widget.width) / combLength - width / 2;
    if (sheet.isHandwritten && type !== 'amount') drawScribble(page, piece, x, y, width);
    else page.drawText(piece, { x, y, font, size: FONT_SIZE });
    const [pageWidth, pageHeight] = [page.getWidth(), page.getHeight()];
    const top = pageHeight - y - FONT_SIZE * 0.85;
    return {
      x: x / pageWidth,
      y: top / pageHeight,
      w: width / pageWidth,
      h: FONT_SIZE / pageHeight,
    };
  });
  if (type === 'amount') labels.keep.push(...labelKeptWord(text, boxes[0]));
  else labels.values.push({ type, text: pieces.join(' '), boxes });
}

function fillFields(sheet: Sheet, widgets: Widget[], fields: string, sampleOffset: number): void {
  for (const field of fields.split(' ').filter(Boolean)) {
    const [range, kinds] = field.split(':');
    const [first, last = first] = range.split('-').map(Number);
    for (let index = first; index <= last; index++) {
      for (const [lineIndex, kind] of kinds.split('+').entries()) {
        const [type, samples] = SAMPLES[kind];
        drawValue(
          sheet,
          widgets[index],
          type,
          samples[(index + sampleOffset) % samples.length],
          lineIndex,
        );
      }
    }
  }
}

async function fillForm(
  blank: Uint8Array,
  pageIndex: number,
  fields: string,
  isHandwritten = false,
) {
  const source = await PDFDocument.load(blank);
  const widgets = readTextWidgets(source.getPage(pageIndex));
  source.getPage(pageIndex).node.delete(PDFName.of('Annots'));
  const document = await PDFDocument.create();
  const page = document.addPage((await document.copyPages(source, [pageIndex]))[0]);
  const font = await document.embedFont(StandardFonts.Helvetica);
  const labels: PageLabels = { values: [], keep: [] };
  fillFields({ page, font, labels, isHandwritten }, widgets, fields, widgets.length);
  return { pdf: await document.save(), labels };
}

async function renderPdf({ importer }: NodeEngine, pdf: Uint8Array): Promise<PageImage> {
  const source = await importer.open(pdf);
  return source.renderPage(0).finally(() => source.close());
}

async function fillTaxForms([formsDirectory, outputDirectory]: string[]): Promise<void> {
  const engine = await createNodeEngine();
  await mkdir(outputDirectory, { recursive: true });
  for (const [name, { pageIndex, fields }] of Object.entries(taxFormFields)) {
    const blank = await readFile(path.join(formsDirectory, `${name}.pdf`));
    const { textLayer } = await renderPdf(engine, (await fillForm(blank, pageIndex, '')).pdf);
    const printedWords = textLayer.flatMap(({ text, box }) => labelKeptWord(text, box));
    for (const capture of ['digital', 'image', 'handwritten']) {
      const { pdf, labels } = await fillForm(blank, pageIndex, fields, capture === 'handwritten');
      const file = `${name}-${capture}.${capture === 'digital' ? 'pdf' : 'jpg'}`;
      const pages = [{ ...labels, keep: [...labels.keep, ...printedWords] }];
      const bytes = capture === 'digital' ? pdf : (await renderPdf(engine, pdf)).bytes;
      await writeLabelledDocument(
        outputDirectory,
        { file, domain: 'tax', capture, specialist: null, pages },
        bytes,
      );
    }
  }
}

void fillTaxForms(process.argv.slice(2));
