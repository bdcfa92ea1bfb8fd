import type { SkImage } from '@shopify/react-native-skia';
import type { Quad, Size } from '../../types/geometry';
import { decodeRuns, groupRuns, type Run } from '../primitives/maskRuns';
import { sumValues } from '../primitives/statistics';
import type { ModelSession, Tensor } from '../runtime/inference';
import { createModelLoader } from '../runtime/verifiedModel';
import { createEdgeFitter } from './edgeFitter';
import type { ImagingRuntime } from './imagingRuntime';
import { getDistance, scaleQuad, shiftCorners } from './perspective';
import { fitQuad } from './quadFitting';
import { getImageSize, renderResizedTensor } from './resampling';
import { renderTestPattern, TEST_PATTERN_CORNERS } from './testPattern';

/** Resolves to `null` when `photo` shows no page, or nothing but the page. */
type PageFinder = (photo: SkImage) => Promise<Quad | null>;

const INPUT_SIZE = { width: 768, height: 768 };
const MASK_SIDE = 192;
/** Shares of the frame's area. */
const MIN_PAGE_SHARE = 0.015;
const MAX_PAGE_SHARE = 0.985;
/** A mask that no quad matches this well is not a page. */
const MIN_QUAD_OVERLAP = 0.88;

async function findRoughCorners(session: ModelSession, pixels: Tensor): Promise<Quad | null> {
  const { runEdges } = await session.run({ pixels });
  const getShare = (runs: Run[]): number =>
    sumValues(runs, ({ start, end }) => end - start) / MASK_SIDE ** 2;
  const [page = []] = groupRuns(
    decodeRuns(runEdges.data as Int32Array, MASK_SIDE + 1, () => 0),
  ).sort((first, second) => getShare(second) - getShare(first));
  if (getShare(page) < MIN_PAGE_SHARE || getShare(page) > MAX_PAGE_SHARE) return null;
  const quad = fitQuad(page, MASK_SIDE);
  return quad && quad.overlap >= MIN_QUAD_OVERLAP ? quad.corners : null;
}

/** Starts at the corner whose side runs most nearly from left to right. */
function startAtTopLeft(corners: Quad, photoSize: Size): Quad {
  const cosines = scaleQuad(corners, photoSize).map((start, index, quad) => {
    const end = quad[(index + 1) % 4];
    return (end.x - start.x) / getDistance(start, end);
  });
  return shiftCorners(corners, cosines.indexOf(Math.max(...cosines)));
}

export function createPageFinder(runtime: ImagingRuntime): PageFinder {
  const { skia, inference } = runtime;
  const fitEdges = createEdgeFitter(runtime);
  const loadModel = createModelLoader(inference, 'page-finder.onnx', async (session) => {
    const pixels = renderTestPattern(skia, INPUT_SIZE, { inner: '#eeeeee', outer: '#604020' });
    const corners = (await findRoughCorners(session, pixels)) ?? [];
    return TEST_PATTERN_CORNERS.every((expected) =>
      corners.some((corner) => getDistance(corner, expected) < 0.02),
    );
  });

  return async (photo) => {
    const session = await loadModel();
    const pixels = renderResizedTensor(skia, photo, INPUT_SIZE);
    const roughCorners = await findRoughCorners(session, pixels);
    const corners = roughCorners && (await fitEdges(pixels, roughCorners));
    return corners && startAtTopLeft(corners, getImageSize(photo));
  };
}
