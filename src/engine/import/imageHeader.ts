import type { Size } from '../../types/geometry';
import { createDataView, readLatin1 } from './byteReading';
import type { SourceFormat } from './importer';
import { splitJpegSegments } from './jpegSegments';

export type ImageFormat = Exclude<SourceFormat, 'pdf'>;

/** The size is the stored one, before any EXIF orientation. */
export type ImageHeader = Size & {
  dpi?: number;
  /** An upright gray or RGB JPEG, which every decoder and PDF viewer shows alike. */
  isPlainJpeg?: boolean;
};

const EXIF_ORIENTATION_TAG = 0x0112;
const INCHES_PER_METER = 39.3701;
/** Baseline, extended and progressive frames with Huffman coding. */
const JPEG_FRAME_MARKERS = [0xc0, 0xc1, 0xc2];
const HEADER_SEARCH_LENGTH = 16_384;

function hasExifRotation(segment: Uint8Array): boolean {
  const tiff = createDataView(segment.subarray(10));
  try {
    const isLittleEndian = tiff.getUint16(0) === 0x4949;
    const directory = tiff.getUint32(4, isLittleEndian);
    for (let index = 0; index < tiff.getUint16(directory, isLittleEndian); index++) {
      const entry = directory + 2 + index * 12;
      if (tiff.getUint16(entry, isLittleEndian) !== EXIF_ORIENTATION_TAG) continue;
      return tiff.getUint16(entry + 8, isLittleEndian) > 1;
    }
    return false;
  } catch {
    // Malformed EXIF data does not spoil the picture. The decoder decides what it means.
    return true;
  }
}

function readJfifDpi(segment: Uint8Array): number {
  const unitsPerInch = [0, 1, 2.54][segment[11]] ?? 0;
  return createDataView(segment).getUint16(12) * unitsPerInch;
}

function readJpegHeader(bytes: Uint8Array): ImageHeader {
  const segments = splitJpegSegments(bytes);
  const findSegment = (identifier: string): Uint8Array | undefined =>
    segments.find((segment) => readLatin1(segment.bytes, 4, 4) === identifier)?.bytes;
  const frame = segments.find(({ marker }) => JPEG_FRAME_MARKERS.includes(marker));
  if (!frame) throw new RangeError('The JPEG file has no Huffman-coded frame');
  const view = createDataView(frame.bytes);
  const [exif, jfif] = [findSegment('Exif'), findSegment('JFIF')];
  const componentCount = view.getUint8(9);
  return {
    width: view.getUint16(7),
    height: view.getUint16(5),
    dpi: jfif && readJfifDpi(jfif),
    isPlainJpeg: componentCount <= 3 && !(exif && hasExifRotation(exif)),
  };
}

function readPngHeader(bytes: Uint8Array): ImageHeader {
  const view = createDataView(bytes);
  const header: ImageHeader = { width: view.getUint32(16), height: view.getUint32(20) };
  for (let at = 8; readLatin1(bytes, at + 4, 4) !== 'IEND'; at += view.getUint32(at) + 12) {
    const isMetricDensity = readLatin1(bytes, at + 4, 4) === 'pHYs' && bytes[at + 16] === 1;
    if (isMetricDensity) header.dpi = Math.round(view.getUint32(at + 8) / INCHES_PER_METER);
  }
  return header;
}

function readWebpHeader(bytes: Uint8Array): ImageHeader {
  const readBits = (offset: number, shift: number, count: number): number =>
    (createDataView(bytes).getUint32(offset, true) >>> shift) & (2 ** count - 1);
  if (readBits(4, 0, 31) > bytes.length) throw new RangeError('The WebP file is truncated');
  switch (readLatin1(bytes, 12, 4)) {
    case 'VP8X':
      return { width: readBits(24, 0, 24) + 1, height: readBits(27, 0, 24) + 1 };
    case 'VP8L':
      return { width: readBits(21, 0, 14) + 1, height: readBits(21, 14, 14) + 1 };
    default:
      return { width: readBits(26, 0, 14), height: readBits(26, 16, 14) };
  }
}

/** A HEIC file declares a size for its image, its tiles and its thumbnail. The largest counts. */
function readHeicHeader(bytes: Uint8Array): ImageHeader {
  const view = createDataView(bytes);
  const size = { width: 1, height: 1 };
  for (const { index } of readLatin1(bytes, 0, HEADER_SEARCH_LENGTH).matchAll(/ispe/g)) {
    size.width = Math.max(size.width, view.getUint32(index + 8));
    size.height = Math.max(size.height, view.getUint32(index + 12));
  }
  return size;
}

const HEADER_READERS: Record<ImageFormat, (bytes: Uint8Array) => ImageHeader> = {
  jpeg: readJpegHeader,
  png: readPngHeader,
  webp: readWebpHeader,
  heic: readHeicHeader,
};

/** Decodes no pixels. Throws a `RangeError` for a truncated file. */
export function readImageHeader(bytes: Uint8Array, format: ImageFormat): ImageHeader {
  return HEADER_READERS[format](bytes);
}
