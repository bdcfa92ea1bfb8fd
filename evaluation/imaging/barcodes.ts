import { readFileSync } from 'node:fs';
import type { SkImage } from '@shopify/react-native-skia';
import { toBuffer } from 'bwip-js/node';
import { prepareZXingModule, readBarcodes } from 'zxing-wasm/reader';
import { decodeImage } from '../../src/engine/imaging/pageImage';
import { getImageSize, resizeImage, scaleSize } from '../../src/engine/imaging/resampling';
import type { Size } from '../../src/types/geometry';
import type { DrawingContext } from './drawing';

/** `moduleSize` is in pixels of the encoder's output at a scale of 1. */
const BARCODE_KINDS = {
  QR: { symbologies: ['qrcode'], moduleSize: 2, maxLength: 120 },
  'Data Matrix': { symbologies: ['datamatrix'], moduleSize: 2, maxLength: 80 },
  PDF417: { symbologies: ['pdf417'], moduleSize: 1, maxLength: 200 },
  linear: { symbologies: ['code128', 'code39', 'interleaved2of5'], moduleSize: 1, maxLength: 14 },
};

type BarcodeKind = keyof typeof BARCODE_KINDS;
export const BARCODE_KIND_NAMES = Object.keys(BARCODE_KINDS) as BarcodeKind[];

const ENCODER_SCALE = 4;

/** Modules are 0.25 to 0.9 mm wide at 200 dpi, or smaller where `maxSize` requires it. */
export async function generateBarcode(
  { skia, random, track }: DrawingContext,
  kind: BarcodeKind,
  maxSize: Size,
): Promise<{ image: SkImage; text: string }> {
  const { symbologies, moduleSize, maxLength } = BARCODE_KINDS[kind];
  const bytes = random.getBytes(2 * Math.round(random.getNumber(4, maxLength / 2)));
  const radix = kind === 'linear' ? 10 : 36;
  const text = Array.from(bytes, (byte) => (byte % radix).toString(radix)).join('');
  const file = await toBuffer({
    bcid: random.chooseItem(symbologies),
    text,
    scale: ENCODER_SCALE,
    ...(kind === 'linear' && { height: random.getNumber(5, 14) }),
  });
  const original = track(decodeImage(skia, new Uint8Array(file)));
  const scale = Math.min(
    2 ** random.getNumber(1, 2.8) / (moduleSize * ENCODER_SCALE),
    maxSize.width / original.width(),
    maxSize.height / original.height(),
  );
  const image = resizeImage(skia, original, scaleSize(getImageSize(original), scale));
  return { image: track(image), text };
}

// Without the binary, the library would download it.
prepareZXingModule({
  overrides: {
    wasmBinary: new Uint8Array(readFileSync(require.resolve('zxing-wasm/reader/zxing_reader.wasm')))
      .buffer,
  },
});

/** Returns the text of every code that ZXing can decode in an image file. */
export async function decodeBarcodes(file: Uint8Array): Promise<string[]> {
  return (await readBarcodes(file, { tryHarder: true })).map(({ text }) => text);
}
