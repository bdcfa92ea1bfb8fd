import type { Tensor } from '../runtime/inference';
import { type GrayPage, selectLevel } from './grayPage';
import type { RecognitionModels } from './models';
import { getLineCenter, locateOffset, type TextLine } from './textLine';

/** The size at which a model expects text, in pixels. */
export type StripFormat = {
  height: number;
  rowsPerCapHeight: number;
  columnsPerCapHeight: number;
};

/** `columnCount` columns from `firstColumn` of a strip show `line` from the offset `start` on. */
export type LineCrop = { line: TextLine; start: number; firstColumn: number; columnCount: number };

export function selectLineLevel(page: GrayPage, line: TextLine, format: StripFormat): Tensor {
  return selectLevel(page, format.rowsPerCapHeight / getLineCenter(line).capHeight);
}

/**
 * Straightens `crops` and sets them side by side. They must be sorted and share a pyramid level.
 * Resolves to `grayStrip` for the detector, `strip` for the reader and `colorStrip` for PP-OCR.
 */
export function cropStrip(
  { cropper }: RecognitionModels,
  page: GrayPage,
  crops: LineCrop[],
  format: StripFormat,
): Promise<Record<string, Tensor>> {
  const lastCrop = crops[crops.length - 1];
  const width = lastCrop.firstColumn + lastCrop.columnCount;
  const columns = new Float32Array(width * 4);
  const lineNumbers = new Int32Array(width);
  const [scaleX, scaleY] = [2 / page.width, 2 / page.height];
  crops.forEach(({ line, start, firstColumn, columnCount }, cropIndex) => {
    lineNumbers.fill(cropIndex + 1, firstColumn, firstColumn + columnCount);
    for (let column = 0; column < columnCount; column++) {
      const point = locateOffset(line, start + (column + 0.5) / format.columnsPerCapHeight);
      const index = (firstColumn + column) * 4;
      columns[index] = point.x * scaleX - 1;
      columns[index + 1] = point.y * scaleY - 1;
      columns[index + 2] = point.downX * scaleX;
      columns[index + 3] = point.downY * scaleY;
    }
  });
  const rowOffsets = new Float32Array(format.height).map(
    (_, row) => (row + 0.5 - format.height / 2) / format.rowsPerCapHeight,
  );
  return cropper.run({
    image: selectLineLevel(page, lastCrop.line, format),
    columns: { type: 'float32', data: columns, dims: [width, 4] },
    rowOffsets: { type: 'float32', data: rowOffsets, dims: [format.height] },
    lineNumbers: { type: 'int32', data: lineNumbers, dims: [width] },
  });
}
