import { createRandom } from '../../../evaluation/imaging/random';
import { nodeInference } from '../../../evaluation/runtime/nodeInference';
import { createRectifier } from '../../../src/engine/imaging/rectifier';
import { FULL_FRAME } from '../../../src/engine/imaging/scanner';
import { renderInStrips } from '../../../src/engine/imaging/strips';

const rectifyStrip = createRectifier(nodeInference);
const toGrayPixels = (levels) => levels.flatMap((level) => [level, level, level, 255]);

async function stretchPixels(pixels, [photoWidth, photoHeight], [width, height]) {
  const photo = { type: 'uint8', data: new Uint8Array(pixels), dims: [photoHeight, photoWidth, 4] };
  const region = { photo, corners: FULL_FRAME, background: 'white' };
  return (await renderInStrips({ width, height }, (strip) => rectifyStrip(region, strip))).data;
}

test('a whole photo of several strips keeps every pixel', async () => {
  const pixels = createRandom('rectifier')
    .getBytes(701 * 903 * 4)
    .map((level, index) => (index % 4 === 3 ? 255 : level));
  expect(Buffer.compare(await stretchPixels(pixels, [701, 903], [701, 903]), pixels)).toBe(0);
});

test.each([
  ['columns', [2, 1], [4, 1]],
  ['rows', [1, 2], [1, 4]],
])('levels between two %s are interpolated', async (_, photoSize, size) => {
  const pixels = await stretchPixels(toGrayPixels([0, 200]), photoSize, size);
  expect([...pixels]).toEqual(toGrayPixels([0, 50, 150, 200]));
});
