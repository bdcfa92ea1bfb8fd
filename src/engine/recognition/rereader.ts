import type { Tensor } from '../runtime/inference';
import { BLANK_CLASS, CLASS_COUNT } from './alphabet';
import { type DecodedWord, type Frames, NEGLIGIBLE_PROBABILITY } from './ctc';
import type { GrayPage } from './grayPage';
import { cropStrip, type StripFormat } from './lineCropper';
import { LINE_MARGIN, type ReadLine } from './lineReader';
import type { RecognitionModels } from './models';
import type { LineRange, TextLine } from './textLine';
import { checkSpelling, reconcileWord } from './wordChoice';

const STRIP_FORMAT: StripFormat = {
  outputName: 'darkStrip',
  height: 48,
  rowsPerCapHeight: 27,
  columnsPerCapHeight: 27,
};
const FRAME_WIDTH = 8;
const CHANNEL_COUNT = 3;
const MIN_TRUSTED_CONFIDENCE = 0.9;
/** In cap heights. */
const CROP_MARGIN = 0.1;

function repeatChannels({ data, dims: [, height, width] }: Tensor): Tensor {
  const channels = new Float32Array(CHANNEL_COUNT * data.length);
  for (let index = 0; index < CHANNEL_COUNT; index++) channels.set(data, index * data.length);
  return { type: 'float32', data: channels, dims: [1, CHANNEL_COUNT, height, width] };
}

/** Runs PP-OCRv4 on `range`, and restricts its output to the line reader's classes. */
export async function rereadRange(
  models: RecognitionModels,
  page: GrayPage,
  line: TextLine,
  range: LineRange,
): Promise<Frames> {
  const start = range.start - CROP_MARGIN;
  const step = FRAME_WIDTH / STRIP_FORMAT.columnsPerCapHeight;
  const frameCount = Math.max(2, Math.round((range.end + CROP_MARGIN - start) / step));
  const crop = { line, start, firstColumn: 0, columnCount: frameCount * FRAME_WIDTH };
  const darkStrip = await cropStrip(models, page, [crop], STRIP_FORMAT);
  const outputs = await models.rereader.run({ x: repeatChannels(darkStrip) });
  const [{ data, dims }] = Object.values(outputs);
  const sourceClassCount = dims[2];

  const probabilities = new Float32Array(frameCount * CLASS_COUNT);
  const bestClasses = new Int32Array(frameCount).fill(BLANK_CLASS);
  for (const [sourceClass, targetClass] of models.rereaderClasses) {
    for (let frame = 0; frame < frameCount; frame++) {
      const probability = data[frame * sourceClassCount + sourceClass];
      if (probability < NEGLIGIBLE_PROBABILITY) continue;
      const row = frame * CLASS_COUNT;
      probabilities[row + targetClass] += probability;
      const isBest = probabilities[row + targetClass] > probabilities[row + bestClasses[frame]];
      if (isBest) bestClasses[frame] = targetClass;
    }
  }
  return { start, step, probabilities, bestClasses };
}

function isDoubtful(word: DecodedWord | undefined): boolean {
  if (!word) return false;
  return word.confidence < MIN_TRUSTED_CONFIDENCE || word.layerText !== undefined;
}

/** A line in which the line reader saw nothing counts as one doubtful word. */
function getWordsToCheck({ line, frames, words }: ReadLine): DecodedWord[] {
  if (words.length > 0) return words.map((word) => checkSpelling(word, frames));
  const range = { start: -LINE_MARGIN, end: line.length + LINE_MARGIN };
  return [{ text: '', start: 0, end: line.length, confidence: 0, range }];
}

/** Gives each run of doubtful words to PP-OCRv4, which is slower and knows more kinds of print. */
export async function rereadDoubtfulWords(
  models: RecognitionModels,
  page: GrayPage,
  readLine: ReadLine,
): Promise<ReadLine> {
  const words = getWordsToCheck(readLine);
  const results: DecodedWord[] = [];
  let run: DecodedWord[] = [];
  for (const [index, word] of words.entries()) {
    (isDoubtful(word) ? run : results).push(word);
    if (run.length === 0 || isDoubtful(words[index + 1])) continue;
    const range = { start: run[0].range.start, end: word.range.end };
    const frames = await rereadRange(models, page, readLine.line, range);
    results.push(...run.flatMap((doubtful) => reconcileWord(doubtful, readLine.frames, frames)));
    run = [];
  }
  return { ...readLine, words: results.filter(({ text }) => text !== '') };
}
