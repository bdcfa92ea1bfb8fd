import { type ReactElement, useCallback } from 'react';
import { StyleSheet, View } from 'react-native';
import { getText } from '../../i18n/getText';
import { ChevronLeft, ChevronRight } from '../../theme/icons';
import { LAYOUT } from '../../theme/metrics';
import type { Size } from '../../types/geometry';
import { IconButton } from '../ui/Button';
import { Label } from '../ui/Label';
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
          <Label aria-live="polite" variant="captionStrong" color="textMuted">
            {getText('common.pageOf', { number: pageIndex + 1, count: pages.length })}
          </Label>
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
