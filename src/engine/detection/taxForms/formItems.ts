import type { Box } from '../../../types/geometry';
import type { TextSpan } from '../../../types/page';
import { getEnclosingBox } from '../../primitives/boxGeometry';
import { findSpanIndex, getTextAfter } from '../../primitives/spans';
import type { Cell, PageLayout } from '../text/layout';
import type { BoxDefinition, FieldDefinition } from './formDefinitions';
import type { PhraseSearch } from './phraseSearch';
import { isPrintedText } from './printedText';
import { isLabelPosition } from './recognizeForm';

/** Several boxes can share one printed label, such as "Taxable amount". */
type Label = TextSpan & { field?: FieldDefinition; boxes: BoxDefinition[] };

/** A cell, or the part of one that has a single role. A mark is a box number or a lone sign. */
export type FormItem = Label & {
  role: 'label' | 'printed' | 'amount' | 'mark' | 'filled';
  text: string;
  box: Box;
};

export type FormItems = {
  all: FormItem[];
  /** Returns the items whose vertical middle lies between `top` and `bottom`. */
  findInBand(top: number, bottom: number): FormItem[];
};

const MAX_SHORT_LABEL_LENGTH = 8;
const BOX_NUMBER = /^(?:Box )?\(?(?:\d\d?[a-z]?|[A-Za-z]|\d\([a-z])[.):]{0,2}(?: ?\$)?$/i;
const AMOUNT = String.raw`\(?-?\$? ?(?:\d{1,3}(?:[,.]\d{3}){1,3}|\d{1,9})(?:[.,]\d\d|\.)?\)?`;
const TRAILING_AMOUNT = new RegExp(String.raw`(?<=^|[ $])${AMOUNT}(?=[ $.)]{0,3}$)`);
const MAX_AMOUNT_LENGTH = 28;
/** In line heights. */
const MAX_PRINTED_HEIGHT = 1.35;

export function getMiddle({ y, h }: Box): number {
  return y + h / 2;
}

/** A label such as "Name" or "City" counts only at the end of a cell, unlike "PTIN". */
function isOrdinaryWord(phrase: string): boolean {
  return phrase.length <= MAX_SHORT_LABEL_LENGTH && !/^(?!ZIP)[A-Z]{3}/.test(phrase);
}

function findLabels(
  { text }: PageLayout,
  search: PhraseSearch,
  fields: FieldDefinition[],
  boxes: BoxDefinition[],
): Label[] {
  const endsCell = ({ charEnd }: TextSpan) =>
    /^[.:]?(?:$|[\n\t]|\s\s)/.test(text.slice(charEnd, charEnd + 3));
  const addPunctuation = (span: TextSpan) => ({
    ...span,
    charEnd: span.charEnd + getTextAfter(text, span, 3).search(/[^.):]|$/),
  });
  const findField = (phrase: string) =>
    search(phrase).filter(
      (span) => isLabelPosition(text, span) && (!isOrdinaryWord(phrase) || endsCell(span)),
    );
  const found: Label[] = [
    ...fields.flatMap((field) =>
      field.labels
        .flatMap(findField)
        .map((span) => ({ ...addPunctuation(span), field, boxes: [] })),
    ),
    ...boxes.flatMap((box) => search(box.label).map((span) => ({ ...span, boxes: [box] }))),
  ];
  found.sort(
    (first, second) => first.charStart - second.charStart || second.charEnd - first.charEnd,
  );
  const labels: Label[] = [];
  for (const label of found) {
    const previous = labels.at(-1);
    if (!previous || previous.charEnd <= label.charStart) labels.push(label);
    else if (previous.charStart === label.charStart) previous.boxes.push(...label.boxes);
  }
  return labels;
}

/** OCR turns handwritten digits into short words such as "or", which a form also prints. */
function isMisreadEntry(text: string, { h }: Box): boolean {
  return !/\p{L}{4}|OMB|No\./u.test(text) && (/\d\d/.test(text) || h > MAX_PRINTED_HEIGHT);
}

function classifyText(text: string, box: Box): FormItem['role'] {
  if (!/[\p{L}\d]/u.test(text)) return 'mark';
  // OCR can make one letter of a whole handwritten line.
  if (box.w > (text.length + 1) * box.h) return 'filled';
  if (BOX_NUMBER.test(text)) return 'mark';
  return isPrintedText(text) && !isMisreadEntry(text, box) ? 'printed' : 'filled';
}

function splitCell(layout: PageLayout, cell: Cell, labels: Label[]): FormItem[] {
  const items: FormItem[] = [];
  const addItem = (start: number, end: number, role?: FormItem['role'], label?: Label) => {
    const padded = layout.text.slice(start, end);
    const text = padded.trim();
    if (!text) return;
    const charStart = start + padded.indexOf(text);
    const span = { charStart, charEnd: charStart + text.length };
    const box = layout.getLayoutBox(span);
    const item = { boxes: [], ...label, ...span, role: role ?? classifyText(text, box), text, box };
    const previous = items.at(-1);
    const continuesLabel =
      item.role === 'printed' || (item.role !== 'amount' && /^[(),./]/.test(text));
    if (previous?.role === 'label' && !label && continuesLabel) {
      previous.charEnd = span.charEnd;
      previous.box = getEnclosingBox([previous.box, box]);
    } else {
      items.push(item);
    }
  };
  const addText = (start: number, end: number, precedesLabel: boolean) => {
    const text = layout.text.slice(start, end).trimEnd();
    const lastWord = text.slice(text.lastIndexOf(' ') + 1);
    const hasBoxNumber = precedesLabel && BOX_NUMBER.test(lastWord);
    const textEnd = start + text.length - (hasBoxNumber ? lastWord.length : 0);
    const tailStart = Math.max(start, textEnd - MAX_AMOUNT_LENGTH);
    const amount = TRAILING_AMOUNT.exec(layout.text.slice(tailStart, textEnd));
    const amountStart = tailStart + (amount?.index ?? 0);
    const isAlone = !/\p{L}[ ,]?$/u.test(
      layout.text.slice(Math.max(start, amountStart - 2), amountStart),
    );
    const isAmount =
      amount && !BOX_NUMBER.test(amount[0].trim()) && (isAlone || /\.\d\d/.test(amount[0]));
    addItem(start, isAmount ? amountStart : textEnd);
    if (isAmount) addItem(amountStart, amountStart + amount[0].length, 'amount');
    addItem(textEnd, end, 'mark');
  };

  let offset = cell.charStart;
  for (
    let index = findSpanIndex(labels, offset);
    labels[index]?.charStart < cell.charEnd;
    index++
  ) {
    const label = labels[index];
    const end = Math.min(label.charEnd, cell.charEnd);
    if (label.charStart < offset) {
      addItem(offset, end, 'printed');
    } else {
      addText(offset, label.charStart, true);
      addItem(label.charStart, end, 'label', label);
    }
    offset = end;
  }
  addText(offset, cell.charEnd, false);
  return items;
}

/** Tells a form's labels and other printed text from what was filled in. */
export function findFormItems(
  layout: PageLayout,
  search: PhraseSearch,
  fields: FieldDefinition[],
  boxes: BoxDefinition[],
): FormItems {
  const labels = findLabels(layout, search, fields, boxes);
  const all = layout.cells.flatMap((cell) => splitCell(layout, cell, labels));
  const itemsByLine = new Map<number, FormItem[]>();
  for (const item of all) {
    const line = Math.floor(getMiddle(item.box));
    const lineItems = itemsByLine.get(line) ?? [];
    lineItems.push(item);
    itemsByLine.set(line, lineItems);
  }
  return {
    all,
    findInBand(top, bottom) {
      let items: FormItem[] = [];
      for (let line = Math.floor(top); line <= bottom; line++) {
        items = items.concat(itemsByLine.get(line) ?? []);
      }
      return items.filter(({ box }) => top < getMiddle(box) && getMiddle(box) < bottom);
    },
  };
}
