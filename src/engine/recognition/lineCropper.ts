import { clampValue } from '../primitives/boxGeometry';
import type { Tensor } from '../runtime/inference';
import { type GrayPage, type PyramidLevel, selectLevel } from './grayPage';
import type { RecognitionModels } from './models';
import { getLineCenter, locateOffset, type TextLine } from './textLine';

/** How a model expects text. The sizes are in pixels. */
export type StripFormat = {
  /** The cropper's output: gray levels, normalized tones, or normalized tones with dark ink. */
  outputName: 'grayStrip' | 'strip' | 'darkStrip';
  height: number;
  rowsPerCapHeight: number;
  columnsPerCapHeight: number;
};

/** `columnCount` columns from `firstColumn` of a strip show `line` from the offset `start` on. */
export type LineCrop = { line: TextLine; start: number; firstColumn: number; columnCount: number };

/** `CropperGraph` in training/recognition/image_graphs.py describes a segment's values. */
const SEGMENT_LENGTH = 11;

export function selectLineLevel(page: GrayPage, line: TextLine, format: StripFormat): PyramidLevel {
  return selectLevel(page, format.rowsPerCapHeight / getLineCenter(line).capHeight);
}

/** Returns the columns of `crop` at which it starts, bends and ends. */
function getSegmentEdges({ line, start, columnCount }: LineCrop, format: StripFormat): number[] {
  const bends = line.knots
    .slice(1, -1)
    .map(({ offset }) => Math.round((offset - start) * format.columnsPerCapHeight));
  return [...new Set([0, ...bends.map((bend) => clampValue(bend, 0, columnCount)), columnCount])];
}

/** Straightens `crops` and sets them side by side. They must be sorted and share a pyramid level. */
export async function cropStrip(
  { cropper }: RecognitionModels,
  page: GrayPage,
  crops: LineCrop[],
  format: StripFormat,
): Promise<Tensor> {
  const lastCrop = crops[crops.length - 1];
  const { image, scale } = selectLineLevel(page, lastCrop.line, format);
  const segmentIndexes = new Int32Array(lastCrop.firstColumn + lastCrop.columnCount);
  // The columns between two lines belong to segment 0.
  const segments: number[][] = [Array(SEGMENT_LENGTH).fill(0)];
  crops.forEach((crop, cropIndex) => {
    const describeColumn = (column: number): number[] => {
      const offset = crop.start + (column + 0.5) / format.columnsPerCapHeight;
      const { x, y, downX, downY } = locateOffset(crop.line, offset);
      return [x * scale, y * scale, downX * scale, downY * scale, cropIndex + 1];
    };
    const edges = getSegmentEdges(crop, format);
    edges.slice(1).forEach((end, index) => {
      const start = edges[index];
      const [first, last] = [describeColumn(start), describeColumn(end - 1)];
      const slopes = last.map(
        (value, axis) => (value - first[axis]) / Math.max(end - 1 - start, 1),
      );
      segmentIndexes.fill(segments.length, crop.firstColumn + start, crop.firstColumn + end);
      segments.push([crop.firstColumn + start, ...first, ...slopes]);
    });
  });
  const rowOffsets = new Float32Array(format.height).map(
    (_, row) => (row + 0.5 - format.height / 2) / format.rowsPerCapHeight,
  );
  const segmentValues = new Float32Array(segments.flat());
  const inputs: Record<string, Tensor> = {
    image,
    segments: { type: 'float32', data: segmentValues, dims: [segments.length, SEGMENT_LENGTH] },
    segmentIndexes: { type: 'int32', data: segmentIndexes, dims: [segmentIndexes.length] },
    rowOffsets: { type: 'float32', data: rowOffsets, dims: [format.height] },
  };
  const outputs = await cropper.run(inputs, [format.outputName]);
  return outputs[format.outputName];
}
