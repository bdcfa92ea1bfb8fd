import { randomUUID } from 'node:crypto';
import { joinSegments, protectText } from '../../../src/engine/placeholders/protectText';
import { TokenMap } from '../../../src/engine/placeholders/tokenMap';
import { getDetectionBoxes, getMarkedText } from '../../../src/engine/redaction/coverage';
import { applyEdit, invertEdit } from '../../../src/engine/redaction/detectionEdit';
import {
  createCoverEdit,
  createDeleteEdit,
  createMoveEdit,
  createTypeEdit,
} from '../../../src/engine/review/manualCover';
import { createAnalyzedPage } from '../../../test/textPages';

const PAGES = [
  createAnalyzedPage('Quillon\nZephyra', 'first'),
  createAnalyzedPage('Zephyra and Quillon', 'second'),
];
const FIRST_LINE_BOX = { x: 0, y: 0, w: 1, h: 0.5 };

const applyToPages = (pages, edit) => pages.map((page) => applyEdit(page, edit));

function getProtectedTexts(pages) {
  const tokenMap = new TokenMap();
  return pages.map((page) => joinSegments(protectText(getMarkedText(page), tokenMap)));
}

function addCover(target, initialPages = PAGES) {
  const edit = createCoverEdit(initialPages, [{ pageId: 'first', ...target }], randomUUID);
  return { edit, pages: applyToPages(initialPages, edit), detection: edit.added[0] };
}

test.each([
  ['box', { box: FIRST_LINE_BOX }],
  ['span', { span: { charStart: 0, charEnd: 7 } }],
])('a manual %s covers its value on every page', (_, target) => {
  expect(getProtectedTexts(addCover(target).pages)).toEqual([
    '[OTHER_1]\nZephyra',
    'Zephyra and [OTHER_1]',
  ]);
});

test('a box that grazes the next line does not cover it', () => {
  const { pages } = addCover({ box: { ...FIRST_LINE_BOX, h: 0.6 } });
  expect(getProtectedTexts(pages)[0]).toBe('[OTHER_1]\nZephyra');
});

test('a box over part of a word hides the pixels of the whole word', () => {
  const { pages, detection } = addCover({ box: { ...FIRST_LINE_BOX, w: 0.4 } });
  const rightEdges = getDetectionBoxes(pages[0], detection).map((box) => box.x + box.w);
  expect(Math.max(...rightEdges)).toBeCloseTo(1);
});

test('the repeats of a moved box follow the words that are now under it', () => {
  const { pages, detection } = addCover({ box: FIRST_LINE_BOX });
  const edit = createMoveEdit(pages, detection, { ...FIRST_LINE_BOX, y: 0.5 }, randomUUID);
  expect(getProtectedTexts(applyToPages(pages, edit))).toEqual([
    'Quillon\n[OTHER_1]',
    '[OTHER_1] and Quillon',
  ]);
});

test('a change of type reaches the repeats', () => {
  const { pages, detection } = addCover({ box: FIRST_LINE_BOX });
  const edit = createTypeEdit(pages, detection, 'name');
  expect(applyToPages(pages, edit)[1].detections).toMatchObject([{ type: 'name' }]);
});

test('deleting a cover leaves an automatic detection inside its repeat covered', () => {
  const initialPages = [
    createAnalyzedPage('Quillon Zephyra', 'first'),
    createAnalyzedPage('Quillon {name:Zephyra}', 'second'),
  ];
  const { pages, detection } = addCover({ span: { charStart: 0, charEnd: 15 } }, initialPages);
  expect(getProtectedTexts(applyToPages(pages, createDeleteEdit(pages, detection)))[1]).toBe(
    'Quillon [NAME_1]',
  );
});

test('the inverse of an edit restores the pages', () => {
  const { pages, edit } = addCover({ box: FIRST_LINE_BOX });
  expect(applyToPages(pages, invertEdit(edit))).toEqual(PAGES);
});
