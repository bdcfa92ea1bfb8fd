import type { SkImage, SkPaint, SkShader, TileMode } from '@shopify/react-native-skia';
import type { Quad, Size } from '../../types/geometry';
import type { SkiaApi } from '../runtime/skia';
import type { TrackResource } from './disposal';
import { getRectifyingHomography, scaleQuad } from './perspective';
import { getImageSize, LINEAR_FILTER, NO_MIPMAP } from './resampling';
import { FULL_FRAME } from './scanner';

const CLAMP_TILING: TileMode.Clamp = 0;
const DECAL_TILING: TileMode.Decal = 3;

/**
 * Divides the photo by the paper's color, with a margin that turns the paper's grain white. The
 * curve then deepens light tones, such as thermal print. What lies outside the photo is white.
 */
const FILTER_SOURCE = `
uniform shader photo;
uniform shader paper;

half4 main(float2 point) {
  half4 color = photo.eval(point);
  half3 tone = saturate(color.rgb / (0.96 * paper.eval(point).rgb) + 1 - color.a);
  return half4(tone * (0.55 + 0.45 * tone), 1);
}`;

type FilterInput = { photo: SkImage; corners: Quad; paper: SkImage; size: Size };

/** Returns a paint that fills `size` with the rectified page, white and free of shadows. */
export function createDocumentPaint(
  skia: SkiaApi,
  track: TrackResource,
  { photo, corners, paper, size }: FilterInput,
): SkPaint {
  function createShader(image: SkImage, quad: Quad, tiling: TileMode): SkShader {
    const homography = getRectifyingHomography(scaleQuad(quad, getImageSize(image)), size);
    // Native Skia keeps a dangling pointer when this matrix is a plain array.
    const matrix = track(skia.Matrix(homography));
    return track(image.makeShaderOptions(tiling, tiling, LINEAR_FILTER, NO_MIPMAP, matrix));
  }

  const effect = skia.RuntimeEffect.Make(FILTER_SOURCE);
  if (!effect) throw new Error('Skia cannot compile FILTER_SOURCE');
  const children = [
    createShader(photo, corners, DECAL_TILING),
    createShader(paper, FULL_FRAME, CLAMP_TILING),
  ];
  const paint = track(skia.Paint());
  paint.setShader(track(track(effect).makeShaderWithChildren([], children)));
  return paint;
}
