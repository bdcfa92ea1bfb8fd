import type { PageGeometry } from '../../types/document';
import type { Quad } from '../../types/geometry';
import type { PageImage } from '../../types/page';

/** Gives `cropped` the physical area that `corners` enclosed on the `source` page. */
export function keepPhysicalScale(
  cropped: PageImage,
  source: PageGeometry,
  corners: Quad,
): PageImage {
  const [topLeft, topRight, bottomRight, bottomLeft] = corners;
  const areaFraction =
    Math.abs(
      (bottomRight.x - topLeft.x) * (bottomLeft.y - topRight.y) -
        (bottomRight.y - topLeft.y) * (bottomLeft.x - topRight.x),
    ) / 2;
  const areaPoints = areaFraction * source.widthPoints * source.heightPoints;
  const pointsPerPixel = Math.sqrt(areaPoints / (cropped.width * cropped.height));
  return {
    ...cropped,
    widthPoints: cropped.width * pointsPerPixel,
    heightPoints: cropped.height * pointsPerPixel,
  };
}
