import type { PropsWithChildren, ReactElement } from 'react';
import { Keyboard, StyleSheet, View } from 'react-native';
import { create } from 'zustand';
import { LAYOUT } from '../../theme/metrics';

type Overlay = { key: number; element: ReactElement };

export const useOverlayStack = create<{ overlays: Overlay[] }>(() => ({ overlays: [] }));
let lastKey = 0;

/** Returns the function that removes the overlay. */
export function pushOverlay(element: ReactElement): () => void {
  Keyboard.dismiss();
  const overlay = { key: ++lastKey, element };
  useOverlayStack.setState(({ overlays }) => ({ overlays: [...overlays, overlay] }));
  return () =>
    useOverlayStack.setState(({ overlays }) => ({
      overlays: overlays.filter((other) => other !== overlay),
    }));
}

/**
 * Draws the top overlay above `children`. Overlays are ordinary views, since a native modal would
 * stay above the privacy cover.
 */
export function OverlayHost({ children }: PropsWithChildren): ReactElement {
  const overlay = useOverlayStack((state) => state.overlays.at(-1));
  return (
    <>
      <View aria-hidden={overlay !== undefined} collapsable={false} style={LAYOUT.fill}>
        {children}
      </View>
      {overlay && (
        <View key={overlay.key} aria-modal style={StyleSheet.absoluteFill}>
          {overlay.element}
        </View>
      )}
    </>
  );
}
