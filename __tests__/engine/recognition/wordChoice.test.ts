import { decodeWords } from '../../../src/engine/recognition/ctc';
import { checkSpelling, reconcileWord } from '../../../src/engine/recognition/wordChoice';
import { createFrames, WHOLE_LINE } from '../../../test/recognition/frames';

describe('checkSpelling', () => {
  function getCheckedText(distributions) {
    const frames = createFrames(distributions);
    return checkSpelling(decodeWords(frames, WHOLE_LINE)[0], frames).text;
  }

  test('a known word wins where the pixels nearly allow it', () => {
    expect(getCheckedText([...'Po', { i: 0.8, l: 0.2 }, ...'_icy:'])).toBe('Policy:');
  });

  test('a clearly printed rare name is not turned into a known word', () => {
    expect(getCheckedText([...'Pol', { a: 0.999, i: 0.001 }, ...'cy'])).toBe('Polacy');
  });

  test('a common name does not lose to a similar word', () => {
    expect(getCheckedText([...'Bak', { e: 0.6, i: 0.4 }, { r: 0.6, s: 0.4 }])).toBe('Baker');
  });

  test('an identifier is not turned into a word', () => {
    expect(getCheckedText(['B', { 0: 0.6, O: 0.4 }, ...'AT', { 5: 0.6, S: 0.4 }])).toBe('B0AT5');
  });

  test('an m becomes rn where that makes a known word', () => {
    expect(getCheckedText([...'bo', { m: 0.9, r: 0.1 }, { _: 0.99, n: 0.01 }])).toBe('born');
  });

  test('a small l that starts no word is a capital I', () => {
    expect(getCheckedText([{ l: 0.99, I: 0.01 }, ...'goe'])).toBe('Igoe');
  });
});

describe('reconcileWord', () => {
  function reconcileReadings(first, second, layerText) {
    const [word] = decodeWords(createFrames(first), WHOLE_LINE);
    return reconcileWord({ ...word, layerText }, createFrames(first), createFrames(second));
  }

  test('the more certain model wins', () => {
    expect(reconcileReadings([...'41', { 3: 0.6, 8: 0.4 }], '418')).toMatchObject([
      { text: '418' },
    ]);
  });

  test('a disagreement leaves the word doubtful', () => {
    expect(reconcileReadings('413', '418')[0].confidence).toBeLessThan(0.8);
  });

  test("the rereader's silence removes no word", () => {
    expect(reconcileReadings('7', '_')).toMatchObject([{ text: '7' }]);
  });

  test('a text layer wins where one model supports it', () => {
    expect(reconcileReadings('413', '418', '418')).toMatchObject([{ text: '418' }]);
  });

  test('an unsupported text layer loses to an illegible reading too', () => {
    const illegible = [{ 4: 0.1 }, { 1: 0.1 }, { 3: 0.1 }];
    expect(reconcileReadings(illegible, illegible, '418')).toMatchObject([{ text: '413' }]);
  });

  test('a text layer that neither model supports loses', () => {
    expect(reconcileReadings('Polacy', 'Polacy', 'Policy')).toMatchObject([{ text: 'Polacy' }]);
  });
});
