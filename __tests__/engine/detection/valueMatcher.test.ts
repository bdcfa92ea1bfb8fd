import { createValueMatcher, normalizeValue } from '../../../src/engine/detection/valueMatcher';
import { getSpanText } from '../../../src/engine/primitives/spans';
import type { DetectionType } from '../../../src/types/detection';
import { detectValues } from '../../../test/detectValues';
import { createFakeEntityModel } from '../../../test/fakeEntityModel';

function findRepeats(type: DetectionType, value: string, text: string) {
  return createValueMatcher([{ type, value }])
    .findMatches(text)
    .map((match) => getSpanText(text, match));
}

describe('a name', () => {
  it.each([
    'Strickland',
    'Evander',
    'STRICKLAND, EVANDER',
    'evander strickland',
    'Évander Strickland',
    'Str1ckland',
    'Stricklond',
  ])('matches as %j', (mention) => {
    expect(findRepeats('name', 'Evander Strickland', `Sent to ${mention}.`)).toEqual([mention]);
  });

  it('does not match inside another word', () => {
    expect(findRepeats('name', 'Ann Tull', 'The Annual annex is in Tullamore.')).toEqual([]);
  });

  it.each([
    'Mr. Price',
    "Price's car",
    'Price objected',
    'When Price is back',
    'We met Price.',
    'on the Price account',
    'of the Price, Long and Lee families',
  ])('that is a common word matches in %j', (text) => {
    expect(findRepeats('name', 'May Price', text)).toEqual(['Price']);
  });

  it.each([
    'the price may rise',
    'Unit Price\t4.00',
    'Price increased',
    'It is due in May.',
    'Tenant pays the Price.',
    'if this Price is paid',
  ])('that is a common word does not match in %j', (text) => {
    expect(findRepeats('name', 'May Price', text)).toEqual([]);
  });
});

describe('a number', () => {
  it.each(['7730 4198 26', '7730419826', '773O4l9826', '7730419828'])(
    'matches as %j',
    (mention) => {
      expect(findRepeats('account', '7730-4198-26', `From ${mention}.`)).toEqual([mention]);
    },
  );

  it('does not match an amount with the same digits', () => {
    expect(findRepeats('account', '125000', 'Paid 1,250.00 and $125000')).toEqual([]);
  });

  it('does not match a year that equals the last digits of a card', () => {
    expect(findRepeats('account', '2019', 'Built in 2019')).toEqual([]);
  });
});

it('matches the street of an address alone', () => {
  const address = '12 Mill Race, Camden, SC 29020';
  expect(findRepeats('address', address, 'Go to 12 Mill Race.')).toEqual(['12 Mill Race']);
});

it('does not match a date that differs in one digit', () => {
  expect(findRepeats('date', '03/07/1961', 'Seen 03/08/1961')).toEqual([]);
});

it.each([
  ['subtype', { type: 'other', subtype: 'pet', value: 'Lucky' }, { type: 'other', value: 'Lucky' }],
  ['case', { type: 'name', value: 'Hope Long' }, { type: 'name', value: 'hope long' }],
  ['separators', { type: 'other', value: '125000' }, { type: 'other', value: '1,250.00' }],
])('matches a value that differs from an earlier one only in its %s', (_, earlier, later) => {
  const text = `about ${later.value.toLowerCase()} today`;
  expect(createValueMatcher([earlier, later]).findMatches(text)).toMatchObject([{ source: later }]);
});

it('covers later mentions on the page of a detected name', async () => {
  const entityModel = createFakeEntityModel(['Ann Tull']);
  expect(await detectValues('Ann Tull paid.\nTULL\t40.00', { entityModel })).toEqual([
    'name: Ann Tull',
    'name: TULL',
  ]);
});

describe('normalizeValue', () => {
  const normalize = (value: string) => normalizeValue({ type: 'other', value });

  it.each([
    ['512-44-9087', '512 44 9087'],
    ['512-44-9087', '5 1 2 4 4 9 0 8 7'],
    ['03/07/1961', '03-07-1961'],
    ['Ann\nTull', 'ANN TULL'],
  ])('equates %j and %j', (first, second) => {
    expect(normalize(first)).toBe(normalize(second));
  });

  it.each([
    ['1/11/25', '11/1/25'],
    ['1 / 11 / 25', '11 / 1 / 25'],
    ['May 1-3, 2024', 'May 13, 2024'],
    ['12 3rd Street', '1 23rd Street'],
    ['12.50', '1250'],
  ])('distinguishes %j from %j', (first, second) => {
    expect(normalize(first)).not.toBe(normalize(second));
  });
});

describe('what was read under a signature', () => {
  const countMatches = (value, text) =>
    createValueMatcher([{ type: 'other', subtype: 'signature', value }]).findMatches(text).length;

  it('matches when it is distinctive', () => {
    expect(countMatches('Okonkwo', 'Ask Okonkwo today.')).toBe(1);
  });

  it('matches when it is a common word that is used as a name', () => {
    expect(countMatches('Price', 'Ask Mr. Price today.')).toBe(1);
  });

  it('does not match when it is a common word', () => {
    expect(countMatches('was', 'The rent was paid.')).toBe(0);
  });
});
