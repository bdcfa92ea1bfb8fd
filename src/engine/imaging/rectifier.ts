import type { Quad } from '../../types/geometry';
import type { ModelSession, Tensor } from '../runtime/inference';
import { createModelLoader } from '../runtime/verifiedModel';
import type { ImagingRuntime } from './imagingRuntime';
import { getHomography, scaleQuad } from './perspective';
import { getTensorSize } from './resampling';
import { renderInStrips, type Strip } from './strips';
import { renderTestPattern, TEST_PATTERN_CORNERS } from './testPattern';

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

export function createRectifier({ skia, inference }: ImagingRuntime): Rectifier {
  const loadModel = createModelLoader(inference, 'rectifier.onnx', async (session) => {
    const photo = renderTestPattern(
      skia,
      { width: 8, height: 8 },
      { inner: '#404040', outer: 'white' },
    );
    const region: PageRegion = { photo, corners: TEST_PATTERN_CORNERS, background: 'white' };
    const { data } = await renderInStrips({ width: 2, height: 2 }, (strip) =>
      rectifyStrip(session, region, strip),
    );
    return data[0] === 0x40;
  });
  return async (region, strip) => rectifyStrip(await loadModel(), region, strip);
}
