import { memo } from 'react';
import { Image, StyleSheet, View } from 'react-native';
import { usePalette } from '../../theme/usePalette';
import { useBatchImageUri } from './useImageUri';

export const Thumbnail = memo(function Thumbnail({ pageId }: { pageId: string }) {
  const { value: uri } = useBatchImageUri(pageId, 'thumbnail');
  const { divider, surfaceVariant } = usePalette();
  return (
    <View
      aria-hidden
      style={[styles.frame, { borderColor: divider, backgroundColor: surfaceVariant }]}
    >
      {uri !== undefined && (
        <Image source={{ uri }} resizeMode="contain" style={StyleSheet.absoluteFill} />
      )}
    </View>
  );
});

const styles = StyleSheet.create({
  frame: { width: 50, height: 64, overflow: 'hidden', borderWidth: 1, borderRadius: 6 },
});
