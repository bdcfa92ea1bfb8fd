import type { SkImage } from '@shopify/react-native-skia';
import type { Box, Rotation } from '../../types/geometry';
import { withDisposalScope } from '../imaging/disposal';
import type { ImagingRuntime } from '../imaging/imagingRuntime';
import { drawImage } from '../imaging/pageImage';
import { LINEAR_FILTER, NO_MIPMAP, readPixelTensor } from '../imaging/resampling';
import { rotateBox, rotateImage, toRotation } from '../imaging/rotation';
import { renderTestPattern } from '../imaging/testPattern';
import { clampValue } from '../primitives/boxGeometry';
import { scaleBox } from '../primitives/boxOperations';
import type { ModelSession, Tensor } from '../runtime/inference';
import type { SkiaApi } from '../runtime/skia';
import { createModelLoader } from '../runtime/verifiedModel';

/** Returns boxes around the heads in `region`, whichever way up it lies. */
export type FaceFinder = (image: SkImage, region: Box) => Promise<Box[]>;

const ROTATIONS: Rotation[] = [0, 90, 270, 180];
const MIN_UPRIGHT_SCORE = 0.3;
const MIN_TURNED_SCORE = 0.4;
/** The model's box runs from the brows to the chin. */
const HEAD_SCALE = 1.3;
const HEAD_RISE = 0.12;
/** In pixels of the model's input. */
const SIDE_MULTIPLE = 64;
const MIN_SIDE = 320;
const MAX_SIDE = 832;
/** The center and the size of the first candidate for the test pattern. */
const KNOWN_CANDIDATE = [0.244, 0.468, 1.388, 1.475];

function cropRegion(skia: SkiaApi, image: SkImage, region: Box): SkImage {
  const sides = [region.w * image.width(), region.h * image.height()];
  const scale = clampValue(Math.max(...sides), MIN_SIDE, MAX_SIDE) / Math.max(...sides);
  const [width, height] = sides.map(
    (side) => Math.max(Math.round((side * scale) / SIDE_MULTIPLE), 1) * SIDE_MULTIPLE,
  );
  return drawImage(skia, { width, height }, (canvas) => {
    canvas.scale(width / sides[0], height / sides[1]);
    canvas.translate(-region.x * image.width(), -region.y * image.height());
    canvas.drawImageOptions(image, 0, 0, LINEAR_FILTER, NO_MIPMAP);
  });
}

export function createFaceFinder({ skia, inference }: ImagingRuntime): FaceFinder {
  let weights: Uint8Array | undefined;

  /** Returns five numbers for each candidate: its center, its size and its score. */
  async function scoreCandidates(session: ModelSession, pixels: Tensor): Promise<Float32Array> {
    weights ??= await inference.readBundledData('vendor/face-weights.bin');
    const { faces } = await session.run({
      pixels,
      weights: { type: 'uint8', data: weights, dims: [weights.length] },
    });
    return faces.data as Float32Array;
  }

  const loadModel = createModelLoader(inference, 'face-detector.onnx', async (session) => {
    const size = { width: SIDE_MULTIPLE, height: SIDE_MULTIPLE };
    const pixels = renderTestPattern(skia, size, { inner: '#d0a080', outer: '#404040' });
    const candidates = await scoreCandidates(session, pixels);
    return KNOWN_CANDIDATE.every(
      (expected, index) => Math.abs(candidates[index] - expected) < 0.02,
    );
  });

  async function findUprightHeads(image: SkImage, minScore: number): Promise<Box[]> {
    const candidates = await scoreCandidates(await loadModel(), readPixelTensor(image));
    const heads: Box[] = [];
    for (let offset = 0; offset < candidates.length; offset += 5) {
      if (candidates[offset + 4] < minScore) continue;
      const [x, y, w, h] = candidates.subarray(offset, offset + 4);
      heads.push(scaleBox({ x: x - w / 2, y: y - h * (0.5 + HEAD_RISE), w, h }, HEAD_SCALE));
    }
    return heads;
  }

  return (image, region) =>
    withDisposalScope(async (track) => {
      const crop = track(cropRegion(skia, image, region));
      const heads: Box[] = [];
      for (const rotation of ROTATIONS) {
        const upright =
          rotation === 0 ? crop : track(rotateImage(skia, crop, toRotation(-rotation)));
        const boxes = await findUprightHeads(
          upright,
          rotation === 0 ? MIN_UPRIGHT_SCORE : MIN_TURNED_SCORE,
        );
        heads.push(...boxes.map((box) => rotateBox(box, rotation)));
      }
      return heads.map(({ x, y, w, h }) => ({
        x: region.x + x * region.w,
        y: region.y + y * region.h,
        w: w * region.w,
        h: h * region.h,
      }));
    });
}
