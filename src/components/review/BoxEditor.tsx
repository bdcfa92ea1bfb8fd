import { type ReactElement, useEffect } from 'react';
import { StyleSheet, View } from 'react-native';
import { Gesture, GestureDetector, type PanGesture } from 'react-native-gesture-handler';
import Animated, { useAnimatedStyle, useSharedValue } from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';
import { clampValue } from '../../engine/primitives/boxGeometry';
import { TOUCH_TARGET } from '../../theme/metrics';
import { LIGHT_PALETTE } from '../../theme/palette';
import type { Box } from '../../types/geometry';
import type { PageZoom } from '../page/usePageZoom';

/** In page fractions. */
const MIN_SIDE = 0.005;
/** The handles sit outside the box, so that a finger does not hide a small one. */
const PADDING = 36;

type DraggedPart = 'body' | 'topLeft' | 'bottomRight';

function dragBox({ x, y, w, h }: Box, part: DraggedPart, deltaX: number, deltaY: number): Box {
  'worklet';
  if (part === 'body')
    return { x: clampValue(x + deltaX, 0, 1 - w), y: clampValue(y + deltaY, 0, 1 - h), w, h };
  if (part === 'bottomRight') {
    return {
      x,
      y,
      w: clampValue(w + deltaX, MIN_SIDE, 1 - x),
      h: clampValue(h + deltaY, MIN_SIDE, 1 - y),
    };
  }
  const left = clampValue(x + deltaX, 0, x + w - MIN_SIDE);
  const top = clampValue(y + deltaY, 0, y + h - MIN_SIDE);
  return { x: left, y: top, w: x + w - left, h: y + h - top };
}

type BoxEditorProps = { box: Box; zoom: PageZoom; onChange: (box: Box) => void };

export function BoxEditor({
  box,
  zoom: { frame, aspectRatio },
  onChange,
}: BoxEditorProps): ReactElement {
  const draft = useSharedValue(box);
  const start = useSharedValue({ x: 0, y: 0 });
  useEffect(() => draft.set(box), [box, draft]);

  const position = useAnimatedStyle(() => {
    const { left, top, width } = frame.get();
    const { x, y, w, h } = draft.get();
    return {
      left: left + x * width - PADDING,
      top: top + y * width * aspectRatio - PADDING,
      width: w * width + 2 * PADDING,
      height: h * width * aspectRatio + 2 * PADDING,
    };
  });

  const createDrag = (part: DraggedPart): PanGesture =>
    Gesture.Pan()
      .minDistance(2)
      .onBegin(({ absoluteX, absoluteY }) => start.set({ x: absoluteX, y: absoluteY }))
      .onUpdate(({ absoluteX, absoluteY }) => {
        const { width } = frame.get();
        const deltaY = (absoluteY - start.get().y) / (width * aspectRatio);
        draft.set(dragBox(box, part, (absoluteX - start.get().x) / width, deltaY));
      })
      .onEnd(() => scheduleOnRN(onChange, draft.get()));

  return (
    <Animated.View style={[styles.editor, position]}>
      <GestureDetector gesture={createDrag('body')}>
        <View testID="box-body" collapsable={false} style={styles.body}>
          <View style={styles.outline} />
        </View>
      </GestureDetector>
      {(['topLeft', 'bottomRight'] as const).map((part) => (
        <GestureDetector key={part} gesture={createDrag(part)}>
          <View testID="box-handle" collapsable={false} style={[styles.handle, styles[part]]}>
            <View style={styles.knob} />
          </View>
        </GestureDetector>
      ))}
    </Animated.View>
  );
}

const styles = StyleSheet.create({
  editor: { position: 'absolute', pointerEvents: 'box-none' },
  body: { flex: 1, margin: PADDING / 2, padding: PADDING / 2 },
  outline: { flex: 1, borderWidth: 1.5, borderColor: LIGHT_PALETTE.text },
  handle: { position: 'absolute', width: TOUCH_TARGET, height: TOUCH_TARGET, padding: 9 },
  topLeft: { left: 0, top: 0, alignItems: 'flex-end', justifyContent: 'flex-end' },
  bottomRight: { right: 0, bottom: 0 },
  knob: {
    width: 18,
    height: 18,
    borderWidth: 2,
    borderColor: 'white',
    borderRadius: 9,
    backgroundColor: LIGHT_PALETTE.text,
  },
});
