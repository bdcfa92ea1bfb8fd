import { type ReactElement, useEffect, useMemo, useRef, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { Gesture, type PanGesture } from 'react-native-gesture-handler';
import { createBoxFromCorners, getEnclosingBox } from '../../engine/primitives/boxGeometry';
import { getSpanBoxes } from '../../engine/recognition/spanBoxes';
import { findTapTarget, findWordAt } from '../../engine/review/hitTest';
import { selectWords } from '../../engine/review/wordSelection';
import type { Detection } from '../../types/detection';
import type { AnalyzedPage } from '../../types/document';
import type { Box, Point, Size } from '../../types/geometry';
import type { TextSpan } from '../../types/page';
import { useBatchImageUri } from '../page/useImageUri';
import { usePageZoom } from '../page/usePageZoom';
import { ZoomedPage } from '../page/ZoomedPage';
import { BoxEditor } from './BoxEditor';
import { Boxes, PageBoxes } from './PageBoxes';

// In points on the screen.
const TAP_TOLERANCE = 14;
const MIN_DRAWN_SIDE = 3;
const LONG_PRESS_MS = 300;
const NO_BOXES: Box[] = [];

type ReviewPageProps = {
  viewport: Size;
  page: AnalyzedPage;
  selectedDetection: Detection | undefined;
  selectedSpan: TextSpan | undefined;
  isDrawing: boolean;
  onTap: (target: Detection | TextSpan | undefined) => void;
  onSelectSpan: (span: TextSpan) => void;
  onDrawBox: (box: Box) => void;
  onMoveBox: (detection: Detection, box: Box) => void;
  onSwipe: (step: number) => void;
};

export function ReviewPage({
  viewport,
  page,
  selectedDetection,
  selectedSpan,
  isDrawing,
  onTap,
  onSelectSpan,
  onDrawBox,
  onMoveBox,
  onSwipe,
}: ReviewPageProps): ReactElement {
  const { pageText } = page.analysis;
  const imageUri = useBatchImageUri(page.id, 'image');
  const zoom = usePageZoom(viewport, page, onSwipe);
  const { revealBox, toPagePoint, frame } = zoom;
  const dragStart = useRef<Point>({ x: 0, y: 0 });
  const [dragBoxes, setDragBoxes] = useState<Box[] | null>(null);

  const detectionBoxes = selectedDetection?.boxes;
  const selectedBoxes = useMemo(
    () => detectionBoxes ?? (selectedSpan && getSpanBoxes(pageText, selectedSpan)),
    [detectionBoxes, pageText, selectedSpan],
  );
  const selectedBounds = useMemo(
    () => selectedBoxes && getEnclosingBox(selectedBoxes),
    [selectedBoxes],
  );
  useEffect(() => {
    if (selectedBounds) revealBox(selectedBounds);
  }, [revealBox, selectedBounds]);

  const toPageDistance = (points: number): number => points / frame.get().width;

  function getDraggedSpan(position: Point): TextSpan | undefined {
    const first = findWordAt(page, dragStart.current, toPageDistance(TAP_TOLERANCE));
    const last = findWordAt(page, toPagePoint(position), Infinity);
    return first && last && selectWords(pageText.text, first, last);
  }

  const getDrawnBox = (position: Point): Box =>
    createBoxFromCorners(dragStart.current, toPagePoint(position));

  function previewDraggedWords(position: Point): void {
    const span = getDraggedSpan(position);
    if (span) setDragBoxes(getSpanBoxes(pageText, span));
  }

  const createDrag = (onFinish: (position: Point) => void): PanGesture =>
    Gesture.Pan()
      .runOnJS(true)
      .maxPointers(1)
      .onBegin((event) => {
        dragStart.current = toPagePoint(event);
      })
      .onEnd((event, isCompleted) => {
        setDragBoxes(null);
        if (isCompleted) onFinish(event);
      });
  const boxDrag = createDrag((position) => {
    const box = getDrawnBox(position);
    if (Math.min(box.w, box.h * zoom.aspectRatio) > toPageDistance(MIN_DRAWN_SIDE)) onDrawBox(box);
  })
    .enabled(isDrawing)
    .minDistance(2)
    .onUpdate((position) => setDragBoxes([getDrawnBox(position)]));
  const wordDrag = createDrag((position) => {
    const span = getDraggedSpan(position);
    if (span) onSelectSpan(span);
  })
    .enabled(!isDrawing)
    .activateAfterLongPress(LONG_PRESS_MS)
    .onStart(previewDraggedWords)
    .onUpdate(previewDraggedWords);
  const tap = Gesture.Tap()
    .runOnJS(true)
    .maxDistance(TAP_TOLERANCE)
    .onStart((event) =>
      onTap(findTapTarget(page, toPagePoint(event), toPageDistance(TAP_TOLERANCE))),
    );

  const isEditable = selectedDetection?.source === 'manual' && !isDrawing;
  return (
    <View style={styles.container}>
      <ZoomedPage
        zoom={zoom}
        gesture={Gesture.Race(boxDrag, wordDrag, zoom.gesture, tap)}
        imageUri={imageUri}
      >
        <PageBoxes detections={page.detections} words={pageText.words} />
        <Boxes
          boxes={dragBoxes ?? (isEditable ? undefined : selectedBoxes) ?? NO_BOXES}
          appearance="selected"
        />
      </ZoomedPage>
      {isEditable && selectedBounds && (
        <BoxEditor
          box={selectedBounds}
          zoom={zoom}
          onChange={(box) => onMoveBox(selectedDetection, box)}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({ container: { flex: 1, overflow: 'hidden' } });
