import type { PropsWithChildren, ReactElement } from 'react';
import { Image, StyleSheet, View } from 'react-native';
import { type ComposedGesture, GestureDetector } from 'react-native-gesture-handler';
import Animated, { useAnimatedStyle } from 'react-native-reanimated';
import { getText } from '../../i18n/getText';
import { ImageOff, ZoomIn } from '../../theme/icons';
import { IconButton } from '../ui/Button';
import { EmptyState, LoadingState } from '../ui/EmptyState';
import { Card } from '../ui/Section';
import type { AsyncValue } from '../ui/useAsyncValue';
import type { PageZoom } from './usePageZoom';

/** The page is laid out this wide and scaled down, since iOS decodes an image at its layout size. */
const PAGE_LAYOUT_WIDTH = 1000;

export function PageLoadFailure(): ReactElement {
  return (
    <EmptyState
      icon={ImageOff}
      tone="error"
      title={getText('errors.pageTitle')}
      hint={getText('errors.pageHint')}
    />
  );
}

/** `children` are drawn on the page and zoom with it. */
type ZoomedPageProps = PropsWithChildren<{
  zoom: PageZoom;
  gesture: ComposedGesture;
  imageUri: AsyncValue<string>;
}>;

export function ZoomedPage({
  zoom: { frame, aspectRatio, toggleZoom },
  gesture,
  imageUri,
  children,
}: ZoomedPageProps): ReactElement {
  const frameStyle = useAnimatedStyle(() => {
    const { left, top, width } = frame.get();
    return {
      transform: [{ translateX: left }, { translateY: top }, { scale: width / PAGE_LAYOUT_WIDTH }],
    };
  });
  if (imageUri.hasFailed) return <PageLoadFailure />;
  if (imageUri.value === undefined) return <LoadingState />;
  return (
    <>
      <GestureDetector gesture={gesture}>
        <View testID="page-viewport" collapsable={false} style={styles.viewport}>
          <Animated.View
            testID="page-frame"
            style={[styles.page, { height: PAGE_LAYOUT_WIDTH * aspectRatio }, frameStyle]}
          >
            <Image
              accessible
              aria-label={getText('common.pageImage')}
              source={{ uri: imageUri.value }}
              resizeMode="stretch"
              fadeDuration={0}
              style={StyleSheet.absoluteFill}
            />
            {children}
          </Animated.View>
        </View>
      </GestureDetector>
      <Card style={styles.zoomButton}>
        <IconButton icon={ZoomIn} label={getText('common.zoom')} onPress={toggleZoom} />
      </Card>
    </>
  );
}

const styles = StyleSheet.create({
  viewport: { flex: 1, overflow: 'hidden' },
  page: {
    position: 'absolute',
    width: PAGE_LAYOUT_WIDTH,
    transformOrigin: 'top left',
    pointerEvents: 'none',
  },
  zoomButton: { position: 'absolute', right: 12, bottom: 12, borderRadius: 25 },
});
