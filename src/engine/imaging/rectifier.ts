import type { Quad } from '../../types/geometry';
import type { InferenceRuntime, ModelSession, Tensor } from '../runtime/inference';
import { createModelLoader } from '../runtime/verifiedModel';
import { getHomography, scaleQuad } from './perspective';
import { getTensorSize } from './resampling';
import { FULL_FRAME } from './scanner';
import { renderInStrips, type Strip } from './strips';

const BACKGROUND_LEVELS = { transparent: 0, white: 255 };

/** `corners` enclose a page in the RGBA `photo`. `background` fills what is out of frame. */
type PageRegion = {
  photo: Tensor;
  corners: Quad;
  background: keyof typeof BACKGROUND_LEVELS;
};

/** Resolves to one strip of the page as it looks from straight above. */
export type Rectifier = (region: PageRegion, strip: Strip) => Promise<Tensor>;

async function rectifyStrip(
  session: ModelSession,
  { photo, corners, background }: PageRegion,
  strip: Strip,
): Promise<Tensor> {
  const homography = getHomography(scaleQuad(corners, getTensorSize(photo)));
  const { rectified } = await session.run({
    photo,
    homography: { type: 'float32', data: Float32Array.from(homography), dims: [3, 3] },
    background: {
      type: 'float32',
      data: Float32Array.of(BACKGROUND_LEVELS[background]),
      dims: [1],
    },
    ...strip,
  });
  return rectified;
}

export function createRectifier(inference: InferenceRuntime): Rectifier {
  const loadModel = createModelLoader(inference, 'rectifier.onnx', async (session) => {
    const blackAndGray = Uint8Array.of(0, 0, 0, 255, 200, 200, 200, 255);
    const photo: Tensor = { type: 'uint8', data: blackAndGray, dims: [1, 2, 4] };
    const { data } = await renderInStrips({ width: 1, height: 1 }, (strip) =>
      rectifyStrip(session, { photo, corners: FULL_FRAME, background: 'white' }, strip),
    );
    return [100, 100, 100, 255].every((level, index) => data[index] === level);
  });
  return async (region, strip) => rectifyStrip(await loadModel(), region, strip);
}
