import type { Glyph } from '../../../types/page';
import type { GrayPage } from '../grayPage';
import { type ReadLine, readLines } from '../lineReader';
import type { RecognitionModels } from '../models';
import { joinTexts } from '../textLine';
import { compareGlyphs } from './glyphMatcher';
import { isSupportedByPixels } from './layerSpelling';
import { createLineThrough, type LayerWord } from './layerWords';

/** For each shape id, a glyph of a word that the reader has confirmed. */
type References = Map<number, Glyph>;

/** A later round finds other samples for the shapes whose first sample was not confirmed. */
const SAMPLING_ROUND_COUNT = 2;
/** With no more of its samples confirmed than this, the whole layer is set aside. */
const MAX_UNRELIABLE_SHARE = 0.5;
/** In cap heights. It is less than a space, so that no part of a neighboring word is read. */
const WORD_MARGIN = 0.2;
const MAX_GLYPH_DIFFERENCE = 0.25;
/** In gray levels. The reader can make out fainter print than a person can. */
const MIN_GLYPH_CONTRAST = 48;

function showsText({ line, frames, words }: ReadLine, text: string): boolean {
  const range = { start: -WORD_MARGIN, end: line.length + WORD_MARGIN };
  const parts = words.filter(({ start, end }) => end > 0 && start < line.length);
  const confidence = parts.reduce((product, part) => product * part.confidence, 1);
  return isSupportedByPixels(text, { text: joinTexts(parts), range, confidence }, frames);
}

async function confirmByReading(
  models: RecognitionModels,
  page: GrayPage,
  words: LayerWord[],
  signal?: AbortSignal,
): Promise<LayerWord[]> {
  const lines = words.map((word) => createLineThrough(word));
  const results = await readLines(models, page, lines, signal);
  return words.filter((word, index) => showsText(results[index], word.text));
}

/** Returns few words that together hold every shape that has no reference yet. */
function selectSamples(words: LayerWord[], references: References): LayerWord[] {
  const shapes = new Map<number, { id: number; count: number; shortestWord: LayerWord }>();
  for (const word of words) {
    for (const { shapeId: id } of word.glyphs) {
      const shape = shapes.get(id);
      if (shape) {
        shape.count++;
        if (word.text.length < shape.shortestWord.text.length) shape.shortestWord = word;
      } else if (!references.has(id)) {
        shapes.set(id, { id, count: 1, shortestWord: word });
      }
    }
  }
  const samples: LayerWord[] = [];
  // The words that hold the rare shapes bring most of the common ones with them.
  for (const { id, shortestWord } of [...shapes.values()].sort((a, b) => a.count - b.count)) {
    if (!shapes.has(id)) continue;
    samples.push(shortestWord);
    shortestWord.glyphs.forEach(({ shapeId }) => shapes.delete(shapeId));
  }
  return samples;
}

/** Sorts out the words with a faint or missing glyph, and those whose glyphs all match. */
async function matchWords(
  models: RecognitionModels,
  page: GrayPage,
  words: LayerWord[],
  references: References,
): Promise<{ visibleWords: LayerWord[]; matchedWords: LayerWord[] }> {
  const glyphs = words.flatMap((word) => word.glyphs);
  const indexesByShape = new Map<number, number>();
  for (const [shapeId, glyph] of references) indexesByShape.set(shapeId, glyphs.indexOf(glyph));
  const referenceIndexes = glyphs.map(({ shapeId }) => indexesByShape.get(shapeId) ?? 0);
  const { differences, contrasts } = await compareGlyphs(models, page, glyphs, referenceIndexes);

  const visibleWords: LayerWord[] = [];
  const matchedWords: LayerWord[] = [];
  let index = 0;
  for (const word of words) {
    let isVisible = true;
    let isMatch = true;
    for (const { shapeId } of word.glyphs) {
      isVisible &&= contrasts[index] >= MIN_GLYPH_CONTRAST;
      isMatch &&= references.has(shapeId) && differences[index] <= MAX_GLYPH_DIFFERENCE;
      index++;
    }
    if (isVisible) visibleWords.push(word);
    if (isMatch) matchedWords.push(word);
  }
  return { visibleWords, matchedWords };
}

/**
 * Returns the `words` that the page's pixels show. The reader reads a sample of each glyph shape.
 * A word that it does not read must have, glyph by glyph, the pixels of those samples.
 */
export async function confirmWords(
  models: RecognitionModels,
  page: GrayPage,
  words: LayerWord[],
  signal?: AbortSignal,
): Promise<LayerWord[]> {
  const unreadWords = new Set(words);
  const confirmedWords = new Set<LayerWord>();
  const references: References = new Map();
  async function readWords(selectedWords: LayerWord[]): Promise<void> {
    for (const word of selectedWords) unreadWords.delete(word);
    for (const word of await confirmByReading(models, page, selectedWords, signal)) {
      confirmedWords.add(word);
      for (const glyph of word.glyphs) references.set(glyph.shapeId, glyph);
    }
  }

  for (let round = 0; round < SAMPLING_ROUND_COUNT; round++) {
    await readWords(selectSamples([...unreadWords], references));
    const sampleCount = words.length - unreadWords.size;
    if (confirmedWords.size <= MAX_UNRELIABLE_SHARE * sampleCount) return [];
  }
  const { visibleWords, matchedWords } = await matchWords(models, page, words, references);
  for (const word of matchedWords) {
    if (unreadWords.delete(word)) confirmedWords.add(word);
  }
  await readWords(visibleWords.filter((word) => unreadWords.has(word)));
  return visibleWords.filter((word) => confirmedWords.has(word));
}
