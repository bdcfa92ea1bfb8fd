import type { Size } from '../../types/geometry';
import type { PageImage } from '../../types/page';

const POINTS_PER_INCH = 72;
/** A 12-megapixel photo fits, and so does a canvas of an iOS WebView. */
const MAX_PAGE_PIXELS = 13_000_000;
const MAX_PAGE_SIDE = 16_000;
/** The models reduce a page by up to this factor. */
const MIN_PAGE_SIDE = 16;
const MIN_RENDERED_PIXELS = 1_500_000;
const RENDER_DPI = 200;
const LETTER_SQUARE_INCHES = 8.5 * 11;
/** Cameras and screenshots declare 72 or 96 dpi whatever they show. */
const MIN_PLAUSIBLE_DPI = 100;

function scaleWithinPageLimits({ width, height }: Size, preferredScale: number): Size {
  const scale = Math.min(
    preferredScale,
    Math.sqrt(MAX_PAGE_PIXELS / (width * height)),
    MAX_PAGE_SIDE / Math.max(width, height),
  );
  return {
    width: Math.max(MIN_PAGE_SIDE, Math.round(width * scale)),
    height: Math.max(MIN_PAGE_SIDE, Math.round(height * scale)),
  };
}

/** Returns the size in pixels at which an image is kept. */
export function getStoredSize(imageSize: Size): Size {
  return scaleWithinPageLimits(imageSize, 1);
}

/** Returns the size in pixels at which a PDF page is rendered. */
export function getRenderedSize(points: Size): Size {
  const minScale = Math.sqrt(MIN_RENDERED_PIXELS / (points.width * points.height));
  return scaleWithinPageLimits(points, Math.max(RENDER_DPI / POINTS_PER_INCH, minScale));
}

/** Without a plausible `declaredDpi`, the image gets at most the area of a Letter page. */
export function getPhysicalSize(
  { width, height }: Size,
  declaredDpi = 0,
): Pick<PageImage, 'widthPoints' | 'heightPoints'> {
  const letterDpi = Math.sqrt((width * height) / LETTER_SQUARE_INCHES);
  const dpi =
    declaredDpi >= MIN_PLAUSIBLE_DPI ? declaredDpi : Math.max(letterDpi, MIN_PLAUSIBLE_DPI);
  return {
    widthPoints: (width / dpi) * POINTS_PER_INCH,
    heightPoints: (height / dpi) * POINTS_PER_INCH,
  };
}
