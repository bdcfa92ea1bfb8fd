import { type ReactElement, useRef } from 'react';
import { Image, StyleSheet, View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import Svg, { Path } from 'react-native-svg';
import { clampValue, isConvexQuad } from '../../engine/primitives/boxGeometry';
import { getText } from '../../i18n/getText';
import { LAYOUT, TOUCH_TARGET } from '../../theme/metrics';
import { DARK_PALETTE } from '../../theme/palette';
import type { Point, Quad, Size } from '../../types/geometry';

const CORNER_NAMES = ['topLeft', 'topRight', 'bottomRight', 'bottomLeft'] as const;
const INSET = TOUCH_TARGET / 2;
/** What each screen reader action adds to a corner's position, in points. */
const STEPS = {
  left: { x: -8, y: 0 },
  right: { x: 8, y: 0 },
  up: { x: 0, y: -8 },
  down: { x: 0, y: 8 },
};
type StepName = keyof typeof STEPS;

type CornerHandleProps = { label: string; position: Point; onMove: (position: Point) => void };

function CornerHandle({ label, position, onMove }: CornerHandleProps): ReactElement {
  const grabOffset = useRef<Point>({ x: 0, y: 0 });
  const pan = Gesture.Pan()
    .runOnJS(true)
    .minDistance(0)
    .onBegin(({ absoluteX, absoluteY }) => {
      grabOffset.current = { x: absoluteX - position.x, y: absoluteY - position.y };
    })
    .onUpdate(({ absoluteX, absoluteY }) =>
      onMove({ x: absoluteX - grabOffset.current.x, y: absoluteY - grabOffset.current.y }),
    );
  return (
    <GestureDetector gesture={pan}>
      <View
        accessible
        role="button"
        aria-label={label}
        accessibilityActions={(Object.keys(STEPS) as StepName[]).map((name) => ({
          name,
          label: getText(`crop.move.${name}`),
        }))}
        onAccessibilityAction={({ nativeEvent }) => {
          const step = STEPS[nativeEvent.actionName as StepName];
          onMove({ x: position.x + step.x, y: position.y + step.y });
        }}
        style={[styles.handle, { left: position.x, top: position.y }]}
      >
        <View style={styles.ring} />
      </View>
    </GestureDetector>
  );
}

type CornerEditorProps = {
  area: Size;
  photoSize: Size;
  uri: string;
  corners: Quad;
  onChange: (corners: Quad) => void;
};

export function CornerEditor({
  area,
  photoSize,
  uri,
  corners,
  onChange,
}: CornerEditorProps): ReactElement {
  const scale = Math.min(
    (area.width - 2 * INSET) / photoSize.width,
    (area.height - 2 * INSET) / photoSize.height,
  );
  const width = photoSize.width * scale;
  const height = photoSize.height * scale;
  const positions = corners.map(({ x, y }) => ({ x: x * width, y: y * height }));
  const outline = `M${positions.map(({ x, y }) => `${x} ${y}`).join('L')}Z`;

  /** A detected corner can be outside the photo, but its handle must stay in reach. */
  function clampPosition({ x, y }: Point): Point {
    return { x: clampValue(x, 0, width), y: clampValue(y, 0, height) };
  }

  function moveCorner(index: number, position: Point): void {
    const { x, y } = clampPosition(position);
    const movedCorners: Quad = [...corners];
    movedCorners[index] = { x: x / width, y: y / height };
    if (isConvexQuad(movedCorners)) onChange(movedCorners);
  }

  return (
    <View style={LAYOUT.centered}>
      <View style={{ width: width + 2 * INSET, height: height + 2 * INSET }}>
        <Image source={{ uri }} resizeMethod="resize" style={[styles.layer, { width, height }]} />
        <Svg width={width} height={height} style={styles.layer}>
          <Path
            d={`M0 0H${width}V${height}H0Z${outline}`}
            fill="black"
            fillOpacity={0.45}
            fillRule="evenodd"
          />
          <Path d={outline} fill="none" stroke={DARK_PALETTE.primary} strokeWidth={2} />
        </Svg>
        {CORNER_NAMES.map((name, index) => (
          <CornerHandle
            key={name}
            label={getText(`crop.corners.${name}`)}
            position={clampPosition(positions[index])}
            onMove={(position) => moveCorner(index, position)}
          />
        ))}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  layer: { position: 'absolute', left: INSET, top: INSET },
  handle: { position: 'absolute', width: TOUCH_TARGET, height: TOUCH_TARGET, padding: 10 },
  ring: {
    flex: 1,
    borderWidth: 3,
    borderColor: DARK_PALETTE.primary,
    borderRadius: 14,
    backgroundColor: '#ffffff55',
  },
});
