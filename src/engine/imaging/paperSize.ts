import type { Size } from '../../types/geometry';
import type { PageImage } from '../../types/page';

type PhysicalSize = Pick<PageImage, 'widthPoints' | 'heightPoints'>;

const LETTER = { widthPoints: 612, heightPoints: 792 };
const A4 = { widthPoints: 595, heightPoints: 842 };
const LEGAL = { widthPoints: 612, heightPoints: 1008 };
const ID_CARD = { widthPoints: 243, heightPoints: 153 };
const FORMATS = [LETTER, A4, LEGAL, ID_CARD, toLandscape(LETTER), toLandscape(A4)];
const ASPECT_RATIO_TOLERANCE = 0.025;
/** A receipt from an 80 mm roll is this wide, and a check is about this high. */
const STRIP_POINTS = 227;
const MIN_STRIP_ELONGATION = 1.9;

function toLandscape({ widthPoints, heightPoints }: PhysicalSize): PhysicalSize {
  return { widthPoints: heightPoints, heightPoints: widthPoints };
}

/** A photo has no scale, so the page's shape decides. An unknown shape gets a Letter page's area. */
export function estimatePaperSize({ width, height }: Size): PhysicalSize {
  const format = FORMATS.find(
    ({ widthPoints, heightPoints }) =>
      Math.abs((width * heightPoints) / (height * widthPoints) - 1) < ASPECT_RATIO_TOLERANCE,
  );
  if (format) return format;
  const shorterSide = Math.min(width, height);
  const pointsPerPixel =
    Math.max(width, height) > shorterSide * MIN_STRIP_ELONGATION
      ? STRIP_POINTS / shorterSide
      : Math.sqrt((LETTER.widthPoints * LETTER.heightPoints) / (width * height));
  return { widthPoints: width * pointsPerPixel, heightPoints: height * pointsPerPixel };
}
