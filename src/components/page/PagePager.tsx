import { type ReactElement, useCallback } from 'react';
import { StyleSheet, View } from 'react-native';
import { parsePageRange } from '../../engine/batch/pageRange';
import { getText } from '../../i18n/getText';
import { ChevronLeft, ChevronRight } from '../../theme/icons';
import { LAYOUT } from '../../theme/metrics';
import type { Size } from '../../types/geometry';
import { askText } from '../overlay/textPrompt';
import { Button, IconButton } from '../ui/Button';
import type { AsyncValue } from '../ui/useAsyncValue';
import { Measured } from './Measured';
import { usePageZoom } from './usePageZoom';
import { ZoomedPage } from './ZoomedPage';

type ReadOnlyPageProps = {
  viewport: Size;
  page: Size;
  imageUri: AsyncValue<string>;
  onSwipe: (step: number) => void;
};

function ReadOnlyPage({ viewport, page, imageUri, onSwipe }: ReadOnlyPageProps): ReactElement {
  const zoom = usePageZoom(viewport, page, onSwipe);
  return <ZoomedPage zoom={zoom} gesture={zoom.gesture} imageUri={imageUri} />;
}

function askPageIndex(count: number): Promise<number | null> {
  return askText<number>({
    title: getText('pages.goTo'),
    field: { label: getText('pages.numberLabel'), keyboardType: 'number-pad' },
    confirmLabel: getText('common.open'),
    parseInput(text) {
      const result = parsePageRange(text, count, 1);
      return 'error' in result
        ? { error: getText('pages.outOfRange', { count }) }
        : { value: result.pageIndexes[0] };
    },
  });
}

type PagePagerProps = {
  pages: Size[];
  pageIndex: number;
  /** The current page's image. Only one page is in memory at a time. */
  imageUri: AsyncValue<string>;
  onChangePage: (pageIndex: number) => void;
};

export function PagePager({
  pages,
  pageIndex,
  imageUri,
  onChangePage,
}: PagePagerProps): ReactElement {
  const turnPage = useCallback(
    (step: number): void => {
      if (pages[pageIndex + step]) onChangePage(pageIndex + step);
    },
    [onChangePage, pageIndex, pages],
  );
  return (
    <View style={LAYOUT.fill}>
      <Measured>
        {(viewport) => (
          <ReadOnlyPage
            key={pageIndex}
            viewport={viewport}
            page={pages[pageIndex]}
            imageUri={imageUri}
            onSwipe={turnPage}
          />
        )}
      </Measured>
      {pages.length > 1 && (
        <View style={[LAYOUT.row, styles.controls]}>
          <IconButton
            icon={ChevronLeft}
            label={getText('common.previousPage')}
            disabled={pageIndex === 0}
            onPress={() => turnPage(-1)}
          />
          <Button
            label={getText('common.pageOf', { number: pageIndex + 1, count: pages.length })}
            accessibilityHint={getText('pages.goTo')}
            aria-live="polite"
            variant="plain"
            onPress={async () => onChangePage((await askPageIndex(pages.length)) ?? pageIndex)}
          />
          <IconButton
            icon={ChevronRight}
            label={getText('common.nextPage')}
            disabled={pageIndex === pages.length - 1}
            onPress={() => turnPage(1)}
          />
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({ controls: { justifyContent: 'center' } });
