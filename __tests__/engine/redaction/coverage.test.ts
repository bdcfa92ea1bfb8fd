import { getMarkedText, requireAnalyzedPages } from '../../../src/engine/redaction/coverage';
import { getCoveredPageValues } from '../../../src/engine/redaction/propagation';
import { createAnalyzedPage } from '../../../test/textPages';

const PAGE = createAnalyzedPage('Quillon');

function addSignature(redacted) {
  const boxes = [{ x: 0, y: 0, w: 1, h: 1 }];
  const signature = {
    type: 'other',
    source: 'auto',
    value: '',
    charStart: 0,
    charEnd: 0,
    boxes,
    redacted,
  };
  return { ...PAGE, detections: [signature] };
}

test('a covered region covers the words under it', () => {
  expect(getMarkedText(addSignature(true)).marks).toMatchObject([
    { value: 'Quillon', redacted: true },
  ]);
});

test('a shown region is no decision about the words under it', () => {
  expect(getMarkedText(addSignature(false)).marks).toEqual([]);
});

test('the words under an automatic region are not propagated', () => {
  expect(getCoveredPageValues([addSignature(true)])).toEqual([]);
});

test('a page that was not read is an error, not a page without values', () => {
  expect(() => requireAnalyzedPages([PAGE, { ...PAGE, analysis: null }])).toThrow(
    'analysis is null',
  );
});

test.each([
  ['personal', 'personal', true],
  ['pro', 'personal', false],
  ['pro', 'pro', true],
])('box names of a %s form on the %s plan: %s', (formPlan, userPlan, hasBoxNames) => {
  const boxes = [{ name: 'Box 1', charStart: 0, charEnd: 7 }];
  const page = {
    ...PAGE,
    analysis: { ...PAGE.analysis, taxForm: { title: 'Form', plan: formPlan, boxes } },
  };
  expect(getMarkedText(page, userPlan).taxFormBoxes).toBe(hasBoxNames ? boxes : undefined);
});
