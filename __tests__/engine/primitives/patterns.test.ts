import fc from 'fast-check';
import { findPatternMatches } from '../../../src/engine/primitives/patterns';

const describeMatch = (match) => [match.index, ...match];

describe('findPatternMatches', () => {
  it('gives the matches of matchAll', () => {
    const pattern = /(\d+)-?([a-z])?/g;

    fc.assert(
      fc.property(fc.string(), (text) => {
        expect(findPatternMatches(text, pattern).map(describeMatch)).toEqual(
          [...text.matchAll(pattern)].map(describeMatch),
        );
      }),
      { seed: 1 },
    );
  });

  it('searches from the start after another use of the pattern', () => {
    const pattern = /\d/g;
    pattern.test('abc1');

    expect(findPatternMatches('1 2', pattern)).toHaveLength(2);
  });

  it.each([/\d/, /\d*/g])('rejects %s, whose search would not advance', (pattern) => {
    expect(() => findPatternMatches('a1', pattern)).toThrow('not global or matches an empty');
  });
});
