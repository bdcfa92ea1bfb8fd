import type { Box } from '../../../types/geometry';
import { getEnclosingBox } from '../../primitives/boxGeometry';
import type { FieldDefinition } from './formDefinitions';
import { type FormItem, type FormItems, getMiddle } from './formItems';

/** The blank of an identity field, in layout units, and what was read inside it. */
export type FieldRegion = { field: FieldDefinition; label: FormItem; box: Box; items: FormItem[] };

/** Distances in line heights. */
const DEFAULT_HEIGHT = 4.2;
const MARGIN = 0.3;
const MAX_LABEL_INDENT = 3;
const MAX_WORD_GAP = 0.6;
const MAX_WRAP_GAP = 0.55;
/** Printed text that starts this close to the field's left edge ends the field. */
const LEFT_ZONE_WIDTH = 5;
const MIN_SIZE = 0.7;
/** Shares of the width of the page's text. */
const TEXT_FIELD_WIDTH = 0.8;
const NUMBER_FIELD_WIDTH = 0.42;

export function isNumberField({ kind }: FieldDefinition): boolean {
  return kind !== 'name' && kind !== 'party' && kind !== 'address';
}

function isPrinted({ role }: FormItem): boolean {
  return role === 'label' || role === 'printed';
}

/** Whether `item` runs up or down the page, as a note in the margin does. */
function isTurned({ text, box }: FormItem): boolean {
  return text.length > 4 && box.h > box.w;
}

/** Widens the label by what is printed just before it, such as "c" or "Employee's". */
function findLeftEdge(label: FormItem, line: FormItem[]): number {
  const prefix = line.find(
    (item) =>
      (item.role === 'mark' || item.role === 'printed' || /'s$/i.test(item.text)) &&
      item.box.x < label.box.x &&
      label.box.x - item.box.x - item.box.w <
        (item.role === 'mark' ? MAX_LABEL_INDENT : MAX_WORD_GAP),
  );
  return (prefix ?? label).box.x - MARGIN;
}

/** Widens the label by the rest of its sentence, which OCR errors can make an item of its own. */
function findRightEdge(label: FormItem, line: FormItem[]): number {
  return line
    .filter((item) => item.role === 'printed' && item.box.x > label.box.x)
    .sort((first, second) => first.box.x - second.box.x)
    .reduce(
      (right, { box }) => (box.x - right < MAX_WORD_GAP ? Math.max(right, box.x + box.w) : right),
      label.box.x + label.box.w,
    );
}

function findRegionBox(items: FormItems, label: FormItem, field: FieldDefinition, page: Box): Box {
  const line = items.findInBand(label.box.y - MARGIN, label.box.y + label.box.h + MARGIN);
  const labelRight = findRightEdge(label, line);
  const left =
    field.position === 'beside'
      ? labelRight + MARGIN
      : findLeftEdge(label, line) - (field.indent ?? 0);
  const maxShare = field.width ?? (isNumberField(field) ? NUMBER_FIELD_WIDTH : TEXT_FIELD_WIDTH);
  let right = Math.min(left + maxShare * page.w, page.x + page.w);
  const stopBefore = ({ box }: FormItem) => (right = Math.min(right, box.x - MARGIN));
  const isBeside = field.position === 'beside';
  line
    .filter((item) => item.box.x > labelRight - MARGIN)
    .filter((item) => isPrinted(item) || (item.role === 'mark' && !isBeside))
    .forEach(stopBefore);
  if (isBeside) return { x: left, y: label.box.y - 0.5, w: right - left, h: label.box.h + 0.9 };

  // Distances run away from the label, so that "above" mirrors "below".
  const direction = field.position === 'above' ? -1 : 1;
  const getNearEdge = (box: Box) => direction * (getMiddle(box) - getMiddle(label.box)) - box.h / 2;
  const height = field.height ?? DEFAULT_HEIGHT;
  const reach = [getMiddle(label.box), getMiddle(label.box) + direction * (height + 4)];
  const leftZoneEnd = Math.max(left + LEFT_ZONE_WIDTH, isNumberField(field) ? labelRight : 0);
  let near = label.box.h / 2;
  let far = near + height;
  const obstacles = items
    .findInBand(Math.min(...reach), Math.max(...reach))
    .filter((item) => isPrinted(item) && !line.includes(item))
    .sort((first, second) => getNearEdge(first.box) - getNearEdge(second.box));
  for (const item of obstacles) {
    const { x, w, h } = item.box;
    const edge = getNearEdge(item.box);
    if (x + w < left + MARGIN || x > Math.min(right, leftZoneEnd) || edge > far) continue;
    const wrapsLabel = direction === 1 && edge - near < MAX_WRAP_GAP && !item.field;
    if (wrapsLabel) [near, far] = [edge + h, edge + h + height];
    else far = edge;
  }
  obstacles
    .filter(({ box }) => box.x > leftZoneEnd)
    .filter(({ box }) => getNearEdge(box) + box.h / 2 > near && getNearEdge(box) + box.h / 2 < far)
    .forEach(stopBefore);
  const y = getMiddle(label.box) + (direction === 1 ? near : -far);
  return { x: left, y, w: right - left, h: far - near };
}

/** Finds each identity field's blank from its label and from the printed text around it. */
export function findFieldRegions(items: FormItems): FieldRegion[] {
  const page = items.all.reduce((box, item) => getEnclosingBox([box, item.box]), items.all[0].box);
  return items.all.flatMap((label) => {
    if (!label.field) return [];
    const box = findRegionBox(items, label, label.field, page);
    if (Math.min(box.w, box.h) < MIN_SIZE) return [];
    const inside = items
      .findInBand(box.y, box.y + box.h)
      .filter((item) => !isPrinted(item) && !isTurned(item))
      .filter((item) => item.box.x + item.box.w > box.x + MARGIN)
      .filter((item) => item.box.x + Math.min(item.box.w / 2, MAX_LABEL_INDENT) < box.x + box.w)
      .sort((first, second) => first.charStart - second.charStart);
    // A value can start further left than an indented label.
    const left = Math.min(
      box.x,
      ...inside.filter(({ role }) => role === 'filled').map((item) => item.box.x - MARGIN),
    );
    const overhang = Math.min(box.x - left, MAX_LABEL_INDENT);
    return {
      field: label.field,
      label,
      box: { ...box, x: box.x - overhang, w: box.w + overhang },
      items: inside,
    };
  });
}
