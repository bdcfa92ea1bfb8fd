import { type ReactElement, type ReactNode, useState } from 'react';
import { View } from 'react-native';
import { LAYOUT } from '../../theme/metrics';
import type { Size } from '../../types/geometry';

/** Fills its parent, and renders its children once its size is known. */
export function Measured({ children }: { children: (size: Size) => ReactNode }): ReactElement {
  const [size, setSize] = useState<Size | null>(null);
  return (
    <View
      testID="measured-area"
      style={LAYOUT.fill}
      onLayout={({ nativeEvent: { layout } }) => {
        if (layout.width > 0) setSize({ width: layout.width, height: layout.height });
      }}
    >
      {size && children(size)}
    </View>
  );
}
