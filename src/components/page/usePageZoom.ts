import { useCallback, useEffect, useMemo } from 'react';
import { type ComposedGesture, Gesture } from 'react-native-gesture-handler';
import { type SharedValue, useSharedValue, withTiming } from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';
import { clampValue } from '../../engine/primitives/boxGeometry';
import type { Box, Point, Size } from '../../types/geometry';

const MARGIN = 8;
/** Lets the end of a page scroll clear of the zoom button. */
const BOTTOM_MARGIN = 68;
const MAX_ZOOM = 6;
const BUTTON_ZOOM = 2.5;
const MIN_SWIPE_DISTANCE = 60;
const FLING_SECONDS = 0.15;

/** Where the page is in the viewport, in points. */
export type PageFrame = { left: number; top: number; width: number };

export type PageZoom = {
  frame: SharedValue<PageFrame>;
  /** The page's height divided by its width. */
  aspectRatio: number;
  gesture: ComposedGesture;
  toPagePoint(viewportPoint: Point): Point;
  revealBox(box: Box): void;
  toggleZoom(): void;
};

function clampOffset(
  offset: number,
  contentLength: number,
  viewportLength: number,
  endMargin: number,
): number {
  'worklet';
  return contentLength + 2 * MARGIN <= viewportLength
    ? (viewportLength - contentLength) / 2
    : clampValue(offset, viewportLength - contentLength - endMargin, MARGIN);
}

function clampFrame(
  { left, top, width }: PageFrame,
  viewport: Size,
  aspectRatio: number,
): PageFrame {
  'worklet';
  return {
    width,
    left: clampOffset(left, width, viewport.width, MARGIN),
    top: clampOffset(top, width * aspectRatio, viewport.height, BOTTOM_MARGIN),
  };
}

/** Resizes the frame, and keeps the page still under `focus`. */
function zoomFrame(frame: PageFrame, width: number, focus: Point): PageFrame {
  'worklet';
  const ratio = width / frame.width;
  return {
    width,
    left: focus.x - (focus.x - frame.left) * ratio,
    top: focus.y - (focus.y - frame.top) * ratio,
  };
}

/** Pinch and pan, on the UI thread. A horizontal swipe on a page that fits calls `onSwipe`. */
export function usePageZoom(viewport: Size, page: Size, onSwipe: (step: 1 | -1) => void): PageZoom {
  const aspectRatio = page.height / page.width;
  const fitWidth = viewport.width - 2 * MARGIN;
  const frame = useSharedValue(
    clampFrame({ left: MARGIN, top: MARGIN, width: fitWidth }, viewport, aspectRatio),
  );

  const animateFrame = useCallback(
    (target: PageFrame): void => {
      'worklet';
      frame.set(withTiming(clampFrame(target, viewport, aspectRatio), { duration: 200 }));
    },
    [frame, viewport, aspectRatio],
  );
  useEffect(() => animateFrame(frame.get()), [animateFrame, frame]);

  const gesture = useMemo(() => {
    const minWidth = clampValue(
      (viewport.height - 2 * MARGIN) / aspectRatio,
      fitWidth / 4,
      fitWidth,
    );
    const pinch = Gesture.Pinch().onChange(({ scaleChange, focalX, focalY }) => {
      const width = clampValue(frame.get().width * scaleChange, minWidth, fitWidth * MAX_ZOOM);
      frame.set(
        clampFrame(zoomFrame(frame.get(), width, { x: focalX, y: focalY }), viewport, aspectRatio),
      );
    });
    const pan = Gesture.Pan()
      .averageTouches(true)
      .onChange(({ changeX, changeY }) => {
        const { left, top, width } = frame.get();
        frame.set(
          clampFrame({ left: left + changeX, top: top + changeY, width }, viewport, aspectRatio),
        );
      })
      .onEnd(({ translationX, translationY, velocityX, velocityY }) => {
        const { left, top, width } = frame.get();
        const isSwipe =
          Math.abs(translationX) > Math.max(MIN_SWIPE_DISTANCE, 2 * Math.abs(translationY));
        if (isSwipe && width <= fitWidth + 1) scheduleOnRN(onSwipe, translationX < 0 ? 1 : -1);
        else
          animateFrame({
            left: left + velocityX * FLING_SECONDS,
            top: top + velocityY * FLING_SECONDS,
            width,
          });
      });
    return Gesture.Simultaneous(pinch, pan);
  }, [animateFrame, aspectRatio, fitWidth, frame, onSwipe, viewport]);

  const revealBox = useCallback(
    (box: Box): void => {
      const { left, top, width } = frame.get();
      const reveal = (offset: number, start: number, length: number, limit: number): number =>
        offset + start >= 0 && offset + start + length <= limit
          ? offset
          : (limit - length) / 2 - start;
      const height = width * aspectRatio;
      animateFrame({
        width,
        left: reveal(left, box.x * width, box.w * width, viewport.width),
        top: reveal(top, box.y * height, box.h * height, viewport.height),
      });
    },
    [animateFrame, aspectRatio, frame, viewport],
  );

  return {
    frame,
    aspectRatio,
    gesture,
    revealBox,
    toPagePoint({ x, y }) {
      const { left, top, width } = frame.get();
      return {
        x: clampValue((x - left) / width, 0, 1),
        y: clampValue((y - top) / (width * aspectRatio), 0, 1),
      };
    },
    toggleZoom() {
      const width = frame.get().width > fitWidth + 1 ? fitWidth : fitWidth * BUTTON_ZOOM;
      animateFrame(zoomFrame(frame.get(), width, { x: 0, y: 0 }));
    },
  };
}
