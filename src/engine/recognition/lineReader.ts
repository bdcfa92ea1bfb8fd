import { yieldToEventLoop } from '../runtime/scheduling';
import { CLASS_COUNT } from './alphabet';
import { type DecodedWord, decodeWords, type Frames, getFrameIndex, getFrameOffset } from './ctc';
import type { GrayPage } from './grayPage';
import { cropStrip, type LineCrop, selectLineLevel, type StripFormat } from './lineCropper';
import type { RecognitionModels } from './models';
import type { TextLine } from './textLine';

export type ReadLine = {
  line: TextLine;
  frames: Frames;
  words: DecodedWord[];
  /** From 0 to 1. */
  upsideDownShare: number;
};

// training/recognition/reader_samples.py generates lines with the same geometry.
const STRIP_FORMAT: StripFormat = {
  outputName: 'strip',
  height: 32,
  rowsPerCapHeight: 17,
  columnsPerCapHeight: 14,
};
const COLUMN_MULTIPLE = 4;
const SEPARATOR_WIDTH = 4;
const FRAME_WIDTH = 2;
/** In cap heights, before and after the ink. */
export const LINE_MARGIN = 0.55;
const PREFERRED_STRIP_WIDTH = 3072;
const [IN_WORD_FLAG, UPSIDE_DOWN_FLAG, FLAG_COUNT] = [0, 1, 2];
const MIN_IN_WORD_PROBABILITY = 0.3;

function packStrips(lines: TextLine[]): LineCrop[][] {
  const strips: LineCrop[][] = [];
  let stripWidth = Infinity;
  for (const line of lines) {
    if (stripWidth > PREFERRED_STRIP_WIDTH) {
      strips.push([]);
      stripWidth = 0;
    }
    const exactWidth = (line.length + 2 * LINE_MARGIN) * STRIP_FORMAT.columnsPerCapHeight;
    const columnCount = Math.round(exactWidth / COLUMN_MULTIPLE) * COLUMN_MULTIPLE;
    const firstColumn = stripWidth + SEPARATOR_WIDTH;
    strips[strips.length - 1].push({ line, start: -LINE_MARGIN, firstColumn, columnCount });
    stripWidth = firstColumn + columnCount;
  }
  return strips;
}

function extendToInk(word: DecodedWord, frames: Frames, flags: Float32Array): DecodedWord {
  const firstFrame = getFrameIndex(frames, word.range.start);
  const endFrame = getFrameIndex(frames, word.range.end);
  const isInWord = (frame: number): boolean =>
    flags[frame * FLAG_COUNT + IN_WORD_FLAG] > MIN_IN_WORD_PROBABILITY;
  let start = getFrameIndex(frames, word.start);
  let end = getFrameIndex(frames, word.end);
  while (start > firstFrame && isInWord(start - 1)) start--;
  while (end < endFrame && isInWord(end)) end++;
  return { ...word, start: getFrameOffset(frames, start), end: getFrameOffset(frames, end) };
}

function getUpsideDownShare(flags: Float32Array): number {
  let sum = 0;
  for (let index = UPSIDE_DOWN_FLAG; index < flags.length; index += FLAG_COUNT) sum += flags[index];
  return (sum * FLAG_COUNT) / flags.length;
}

async function readStrip(
  models: RecognitionModels,
  page: GrayPage,
  crops: LineCrop[],
): Promise<ReadLine[]> {
  const strip = await cropStrip(models, page, crops, STRIP_FORMAT);
  const outputs = await models.reader.run({ strip });
  return crops.map(({ line, start, firstColumn, columnCount }) => {
    const firstFrame = firstColumn / FRAME_WIDTH;
    const frameCount = columnCount / FRAME_WIDTH;
    const sliceOutput = <T>(name: string, rowLength: number): T =>
      outputs[name].data.subarray(
        firstFrame * rowLength,
        (firstFrame + frameCount) * rowLength,
      ) as T;
    const frames: Frames = {
      start,
      step: FRAME_WIDTH / STRIP_FORMAT.columnsPerCapHeight,
      probabilities: sliceOutput('probabilities', CLASS_COUNT),
      bestClasses: sliceOutput('bestClasses', 1),
      accentClasses: sliceOutput('accentClasses', 1),
    };
    const flags = sliceOutput<Float32Array>('flags', FLAG_COUNT);
    const words = decodeWords(frames, { start, end: getFrameOffset(frames, frameCount) }).map(
      (word) => extendToInk(word, frames, flags),
    );
    return { line, frames, words, upsideDownShare: getUpsideDownShare(flags) };
  });
}

/** Reads `lines` with the project's own model. The results are in the same order. */
export async function readLines(
  models: RecognitionModels,
  page: GrayPage,
  lines: TextLine[],
  signal?: AbortSignal,
): Promise<ReadLine[]> {
  const strips = page.levels.flatMap((level) =>
    packStrips(lines.filter((line) => selectLineLevel(page, line, STRIP_FORMAT) === level)),
  );
  const results = new Map<TextLine, ReadLine>();
  for (const crops of strips) {
    await yieldToEventLoop(signal);
    for (const result of await readStrip(models, page, crops)) results.set(result.line, result);
  }
  return lines.flatMap((line) => results.get(line) ?? []);
}
