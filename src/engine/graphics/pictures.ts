import type { Box } from '../../types/geometry';
import { mergeOverlappingBoxes, scaleBox, WHOLE_PAGE } from '../primitives/boxOperations';
import { sumValues } from '../primitives/statistics';
import { findRegions, getBoxProbability, getRegionBox, type Segmentation } from './segmentation';

const PICTURE_LIMITS = { minCellCount: 60, minProbability: 0.7 };
/** From afar, a desk or a shadow can pass for a picture. */
const MIN_DETAIL_PROBABILITY = 0.25;
const CONTEXT_SCALE = 1.5;
/** Of a page that is one photograph, the segmenter marks at least this share. */
const MIN_PHOTOGRAPH_SHARE = 0.3;
/** A shadow across text can pass for a picture. */
const MAX_PRINT_PROBABILITY = 0.03;
const MIN_HEAD_PICTURE_PROBABILITY = 0.45;

/** Returns the parts of the page in which to look for faces. */
export function findPictures(detail: Segmentation, overview: Segmentation): Box[] {
  const findBoxes = (segmentation: Segmentation): Box[] =>
    findRegions(segmentation, 'picture', PICTURE_LIMITS).map((region) =>
      getRegionBox(segmentation, region, 1),
    );
  const largeBoxes = findBoxes(overview).filter(
    (box) => getBoxProbability(detail, 'picture', box) >= MIN_DETAIL_PROBABILITY,
  );
  const boxes = [...findBoxes(detail), ...largeBoxes];
  const pictures = mergeOverlappingBoxes(boxes).map((box) => scaleBox(box, CONTEXT_SCALE));
  const isPhotograph =
    sumValues(pictures, ({ w, h }) => w * h) > MIN_PHOTOGRAPH_SHARE &&
    getBoxProbability(detail, 'print', WHOLE_PAGE) < MAX_PRINT_PROBABILITY;
  return isPhotograph ? [...pictures, WHOLE_PAGE] : pictures;
}

export function isInPicture(detail: Segmentation, overview: Segmentation, head: Box): boolean {
  const face = scaleBox(head, 0.6);
  return (
    getBoxProbability(detail, 'print', face) < MAX_PRINT_PROBABILITY &&
    [detail, overview].some(
      (segmentation) =>
        getBoxProbability(segmentation, 'picture', face) >= MIN_HEAD_PICTURE_PROBABILITY,
    )
  );
}
