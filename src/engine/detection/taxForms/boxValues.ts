import type { TaxFormBox } from '../../../types/taxForm';
import { getShape } from '../text/tokens';
import type { BoxDefinition, FormDefinition } from './formDefinitions';
import { type FormItem, type FormItems, getMiddle } from './formItems';

/** Distances in line heights. */
const MAX_BOX_HEIGHT = 5.5;
const MAX_COLUMN_HEIGHT = 50;
const MAX_LINE_DESCRIPTION_HEIGHT = 4;
const MAX_LABEL_INDENT = 3;
const LINE_TOLERANCE = 0.6;

function hasNumber({ text }: FormItem, { number }: BoxDefinition): boolean {
  return (
    getShape(text.toLowerCase().replace(/^box|[^a-z\d]/g, '')) === getShape(number.toLowerCase())
  );
}

/** Returns the items before `item` on its line, nearest first, without dot leaders and signs. */
function findItemsBefore(items: FormItems, item: FormItem): FormItem[] {
  return items
    .findInBand(getMiddle(item.box) - LINE_TOLERANCE, getMiddle(item.box) + LINE_TOLERANCE)
    .filter((other) => other.box.x < item.box.x && /[A-Za-z\d]/.test(other.text))
    .sort((first, second) => second.box.x - first.box.x);
}

function findBoxNumber(items: FormItems, label: FormItem): FormItem | undefined {
  const [previous] = findItemsBefore(items, label);
  const isNumber = previous?.role === 'mark' && /\d/.test(previous.text);
  return isNumber && label.box.x - previous.box.x - previous.box.w < MAX_LABEL_INDENT
    ? previous
    : undefined;
}

/** A box whose printed number differs, as in another year's revision, stays unnamed. */
function getLabelBox(items: FormItems, label: FormItem | undefined): BoxDefinition | undefined {
  if (!label) return undefined;
  const number = findBoxNumber(items, label);
  if (number) return label.boxes.find((box) => hasNumber(number, box));
  return label.boxes.length === 1 ? label.boxes[0] : undefined;
}

/** Returns repeat a line's number just before its value. Other layouts put the label there. */
function findBoxBeside(items: FormItems, amount: FormItem): BoxDefinition | undefined {
  const [previous] = findItemsBefore(items, amount);
  if (previous?.role !== 'mark') return getLabelBox(items, previous);
  const middle = getMiddle(amount.box);
  return items
    .findInBand(middle - MAX_LINE_DESCRIPTION_HEIGHT, middle + LINE_TOLERANCE)
    .flatMap((item) => item.boxes)
    .find((box) => hasNumber(previous, box));
}

/** Goes up line by line to the first label, known or not, of the amount's column. */
function findBoxAbove(items: FormItems, amount: FormItem, { unit }: FormDefinition) {
  const height = unit === 'Column' ? MAX_COLUMN_HEIGHT : MAX_BOX_HEIGHT;
  const center = amount.box.x + amount.box.w / 2;
  const bottom = getMiddle(amount.box) - LINE_TOLERANCE;
  const labels = items
    .findInBand(bottom - height, bottom)
    .filter(
      (item) =>
        item.role === 'label' || (unit === 'Box' && item.role === 'mark' && /\d/.test(item.text)),
    )
    .filter((item) => unit !== 'Column' || !item.field)
    .filter((item) => item.box.x < center + (item.role === 'label' ? 1 : 0));
  const columnLeft = Math.max(...labels.map(({ box }) => box.x)) - MAX_LABEL_INDENT;
  const column = labels.filter(({ box }) => box.x > columnLeft);
  const nearestLine = Math.max(...column.map(({ box }) => getMiddle(box))) - LINE_TOLERANCE;
  return getLabelBox(
    items,
    column.find((item) => item.role === 'label' && getMiddle(item.box) > nearestLine),
  );
}

/** Names the amounts that stand in one of the boxes of `form`. */
export function findBoxValues(items: FormItems, form: FormDefinition): TaxFormBox[] {
  const amounts = items.all.filter(
    ({ role, text }) => role === 'amount' && !/^(?:(?:19|20)\d\d|\d{7,}|0\d+)$/.test(text),
  );
  const beside = amounts.map((amount) => findBoxBeside(items, amount));
  const hasGrid = form.unit === 'Box' || form.unit === 'Column';
  const above = hasGrid ? amounts.map((amount) => findBoxAbove(items, amount, form)) : [];
  // A page is either a grid or a list. In a list, the label above belongs to the previous amount.
  const countBoxes = (boxes: (BoxDefinition | undefined)[]) => new Set(boxes.filter(Boolean)).size;
  const boxes = countBoxes(beside) >= countBoxes(above) * 0.7 ? beside : above;
  return amounts.flatMap(({ charStart, charEnd }, index) => {
    const box = boxes[index];
    return box ? { charStart, charEnd, name: `${form.unit} ${box.number}, ${box.name}` } : [];
  });
}
