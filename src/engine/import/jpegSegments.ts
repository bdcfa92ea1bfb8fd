import { createDataView } from './byteReading';

/** `bytes` starts at the marker. A scan's segment includes its entropy-coded data. */
export type JpegSegment = { marker: number; bytes: Uint8Array };

const MARKER_PREFIX = 0xff;
const START_OF_IMAGE = 0xd8;
const END_OF_IMAGE = 0xd9;
const START_OF_SCAN = 0xda;
const FIRST_APPLICATION_MARKER = 0xe0;
/** It names the color transform, so decoding depends on it. */
const ADOBE_MARKER = 0xee;

function findScanEnd(bytes: Uint8Array, start: number): number {
  let offset = bytes.indexOf(MARKER_PREFIX, start);
  // A stuffed zero and the restart markers 0xd0 to 0xd7 are part of the scan.
  while (offset >= 0 && (bytes[offset + 1] === 0 || (bytes[offset + 1] & 0xf8) === 0xd0)) {
    offset = bytes.indexOf(MARKER_PREFIX, offset + 2);
  }
  return offset < 0 ? bytes.length : offset;
}

/** Splits a file up to its end marker. Throws a `RangeError` when it is truncated. */
export function splitJpegSegments(bytes: Uint8Array): JpegSegment[] {
  const view = createDataView(bytes);
  const segments: JpegSegment[] = [];
  let offset = 0;
  while (segments.at(-1)?.marker !== END_OF_IMAGE) {
    const marker = view.getUint8(offset + 1);
    if (bytes[offset] !== MARKER_PREFIX || marker === MARKER_PREFIX || marker === 0) {
      // Decoders skip padding between segments.
      offset++;
      continue;
    }
    let end = offset + 2;
    if (marker !== START_OF_IMAGE && marker !== END_OF_IMAGE) end += view.getUint16(end);
    if (marker === START_OF_SCAN) end = findScanEnd(bytes, end);
    segments.push({ marker, bytes: bytes.subarray(offset, end) });
    offset = end;
  }
  return segments;
}

/** Removes EXIF, XMP, comments, thumbnails and appended data, with no loss of image quality. */
export function stripJpegMetadata(bytes: Uint8Array): Uint8Array {
  const stripped = new Uint8Array(bytes.length);
  let length = 0;
  for (const segment of splitJpegSegments(bytes)) {
    if (segment.marker >= FIRST_APPLICATION_MARKER && segment.marker !== ADOBE_MARKER) continue;
    stripped.set(segment.bytes, length);
    length += segment.bytes.length;
  }
  return stripped.slice(0, length);
}
