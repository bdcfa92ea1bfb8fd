import { memo, type ReactElement, useEffect, useRef } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { hasReadableText } from '../../engine/review/readability';
import { getText } from '../../i18n/getText';
import { EyeOff, TriangleAlert } from '../../theme/icons';
import { MAX_FONT_SCALES, RADII } from '../../theme/metrics';
import type { Palette } from '../../theme/palette';
import { useThemedStyles } from '../../theme/usePalette';
import type { AnalyzedPage } from '../../types/document';
import { Icon } from '../ui/Icon';
import { Label } from '../ui/Label';
import { Touchable } from '../ui/Touchable';

const TAB_WIDTH = 76;

type PageTabProps = {
  page: AnalyzedPage;
  index: number;
  isSelected: boolean;
  onSelect: (index: number) => void;
};

const PageTab = memo(function PageTab({ page, index, isSelected, onSelect }: PageTabProps) {
  const styles = useThemedStyles(createStyles);
  const count = page.detections.filter((detection) => detection.redacted).length;
  return (
    <Touchable
      role="tab"
      aria-selected={isSelected}
      label={getText('review.pageTab', { number: index + 1, count })}
      onPress={() => onSelect(index)}
      style={[styles.tab, isSelected && styles.selectedTab]}
    >
      <Label
        variant="captionStrong"
        color={isSelected ? 'text' : 'textMuted'}
        numberOfLines={1}
        maxFontSizeMultiplier={MAX_FONT_SCALES.bar}
      >
        {getText('pages.number', { number: index + 1 })}
      </Label>
      <View style={styles.count}>
        {!hasReadableText(page) && <Icon icon={TriangleAlert} color="warning" size={12} />}
        <Icon icon={EyeOff} color="error" size={12} />
        <Label variant="caption" color="error" maxFontSizeMultiplier={MAX_FONT_SCALES.bar}>
          {count}
        </Label>
      </View>
    </Touchable>
  );
});

type PageStripProps = {
  pages: AnalyzedPage[];
  pageIndex: number;
  onSelect: (index: number) => void;
};

export function PageStrip({ pages, pageIndex, onSelect }: PageStripProps): ReactElement {
  const styles = useThemedStyles(createStyles);
  const scrollViewRef = useRef<ScrollView>(null);
  useEffect(() => {
    scrollViewRef.current?.scrollTo({ x: Math.max(pageIndex - 2, 0) * TAB_WIDTH });
  }, [pageIndex]);
  return (
    <ScrollView
      ref={scrollViewRef}
      role="tablist"
      horizontal
      showsHorizontalScrollIndicator={false}
      style={styles.strip}
      contentContainerStyle={styles.content}
    >
      {pages.map((page, index) => (
        <PageTab
          key={page.id}
          page={page}
          index={index}
          isSelected={index === pageIndex}
          onSelect={onSelect}
        />
      ))}
    </ScrollView>
  );
}

const createStyles = (palette: Palette) =>
  StyleSheet.create({
    strip: { flexGrow: 0, flexShrink: 0 },
    content: { paddingHorizontal: 8, paddingVertical: 4 },
    tab: {
      width: TAB_WIDTH,
      borderWidth: 1,
      borderColor: 'transparent',
      borderRadius: RADII.control,
    },
    selectedTab: { borderColor: palette.outline, backgroundColor: palette.surface },
    count: { flexDirection: 'row', alignItems: 'center', gap: 3 },
  });
