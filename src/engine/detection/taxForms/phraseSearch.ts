import { distance } from 'fastest-levenshtein';
import type { TextSpan } from '../../../types/page';
import { findSpanIndex } from '../../primitives/spans';
import type { PageLayout } from '../text/layout';
import { getShape } from '../text/tokens';

/** Returns each occurrence of `phrase`, widened to whole tokens. */
export type PhraseSearch = (phrase: string) => TextSpan[];

/** A phrase may have one misread character for each this many characters. */
const CHARACTERS_PER_ERROR = 11;

/** The phrases come from the form definitions, so every page searches for the same ones. */
const shapesByPhrase = new Map<string, string>();

function getPhraseShape(phrase: string): string {
  const shape =
    shapesByPhrase.get(phrase) ?? getShape(phrase.toLowerCase()).replace(/[^a-z\d]+/g, '');
  shapesByPhrase.set(phrase, shape);
  return shape;
}

/** Searches without regard to case, spaces, punctuation and a few misread characters. */
export function createPhraseSearch({ words }: PageLayout): PhraseSearch {
  const shapes = words.map((word) => word.shape);
  const compactText = shapes.join('');
  let offset = 0;
  const compactSpans = shapes.map(({ length }) => ({
    charStart: offset,
    charEnd: (offset += length),
  }));

  function findStarts(shape: string): Set<number> {
    const maxErrorCount = Math.floor(shape.length / CHARACTERS_PER_ERROR);
    // With n errors, one of n + 1 parts is intact.
    const partLength = Math.floor(shape.length / (maxErrorCount + 1));
    const starts = new Set<number>();
    for (let partStart = 0; partStart + partLength <= shape.length; partStart += partLength) {
      const part = shape.slice(partStart, partStart + partLength);
      let index = compactText.indexOf(part, partStart);
      for (; index >= 0; index = compactText.indexOf(part, index + partLength)) {
        const start = index - partStart;
        const found = compactText.slice(start, start + shape.length);
        if (found === shape || distance(found, shape) <= maxErrorCount) starts.add(start);
      }
    }
    return starts;
  }

  function findPhrase(phrase: string): TextSpan[] {
    const shape = getPhraseShape(phrase);
    const slack = shape.length < CHARACTERS_PER_ERROR ? 0 : 1;
    return [...findStarts(shape)].flatMap((start) => {
      const end = Math.min(start + shape.length, compactText.length);
      const first = findSpanIndex(compactSpans, start + slack);
      const last = findSpanIndex(compactSpans, end - 1 - slack);
      // OCR joins a box's number to its label, but a phrase does not start inside a word.
      const prefix = words[first].key.slice(0, Math.max(0, start - compactSpans[first].charStart));
      const isWhole = slack > 0 || compactSpans[last].charEnd === end;
      if (!isWhole || !/^(?:\d{0,2}[a-f]?|form)$/.test(prefix)) return [];
      return { charStart: words[first].charStart, charEnd: words[last].charEnd };
    });
  }

  const spansByPhrase = new Map<string, TextSpan[]>();
  return (phrase) => {
    const spans = spansByPhrase.get(phrase) ?? findPhrase(phrase);
    spansByPhrase.set(phrase, spans);
    return spans;
  };
}
