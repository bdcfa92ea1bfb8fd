import { layoutLabels } from '../../../src/engine/export/coverLabels';

function layoutTwoLabels(secondTop) {
  const covers = [
    { label: '[NAME_1]', rects: [{ x: 0, y: 0, width: 200, height: 30 }] },
    { label: '[NAME_2]', rects: [{ x: 20, y: secondTop, width: 200, height: 30 }] },
  ];
  return layoutLabels(covers, { rotation: 0, skewDegrees: 0, maxFontSize: 40 }).map(
    ({ text }) => text,
  );
}

test('covers on consecutive lines both get a label', () => {
  expect(layoutTwoLabels(26)).toEqual(['[NAME_1]', '[NAME_2]']);
});

test('a label that would overlap another is left out', () => {
  expect(layoutTwoLabels(8)).toEqual(['[NAME_1]']);
});
