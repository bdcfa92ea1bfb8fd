import { getTypeToggleTargets, groupDetections } from '../../../src/engine/review/valueGroups';
import { createAnalyzedPage } from '../../../test/textPages';

const getValues = (detections) => detections.map((detection) => detection.value);

test('detections are grouped by type, then by value across pages', () => {
  const groups = groupDetections([
    createAnalyzedPage('{ssn:412-67-3908} {name:Ada}', 'first'),
    createAnalyzedPage('{name:Bo} {name:ADA}', 'second'),
  ]);
  expect(
    groups.map(({ type, values }) => [type, values.map((group) => getValues(group.detections))]),
  ).toEqual([
    ['name', [['Ada', 'ADA'], ['Bo']]],
    ['ssn', [['412-67-3908']]],
  ]);
});

test('showing all dates leaves out a birth date and its unlabelled repeats', () => {
  const [dates] = groupDetections([
    createAnalyzedPage('{date/birth_date:1/2/1980} {date:1/2/1980} {date:3/4/2026}'),
  ]);
  expect(getValues(getTypeToggleTargets(dates, false))).toEqual(['3/4/2026']);
});

test('covering all dates includes a shown birth date', () => {
  const [dates] = groupDetections([createAnalyzedPage('{!date/birth_date:1/2/1980}')]);
  expect(getValues(getTypeToggleTargets(dates, true))).toEqual(['1/2/1980']);
});

describe('regions of different kinds', () => {
  const createRegion = (type, source) => ({
    id: `${source} ${type}`,
    type,
    source,
    value: '',
    charStart: 0,
    charEnd: 0,
    redacted: true,
  });
  const listGroupedIds = (...detections) =>
    groupDetections([{ detections }]).flatMap(({ type, values }) =>
      values.map((group) => [type, ...group.detections.map(({ id }) => id)]),
    );

  test('an unread SSN field is not listed under the unread names', () => {
    expect(listGroupedIds(createRegion('name', 'auto'), createRegion('ssn', 'auto'))).toEqual([
      ['name', 'auto name'],
      ['ssn', 'auto ssn'],
    ]);
  });

  test('a drawn box does not share a toggle with an unread field', () => {
    expect(listGroupedIds(createRegion('name', 'auto'), createRegion('name', 'manual'))).toEqual([
      ['name', 'auto name'],
      ['name', 'manual name'],
    ]);
  });
});
