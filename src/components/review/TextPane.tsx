import { type ReactElement, useCallback, useEffect, useMemo, useRef } from 'react';
import { ScrollView, StyleSheet } from 'react-native';
import { isUncertainWord } from '../../engine/recognition/legibility';
import { hasReadableText } from '../../engine/review/readability';
import { splitTextLines } from '../../engine/review/textLines';
import { getText } from '../../i18n/getText';
import { usePalette } from '../../theme/usePalette';
import type { Detection } from '../../types/detection';
import type { AnalyzedPage } from '../../types/document';
import type { TextSpan } from '../../types/page';
import type { ReviewSelection } from '../../types/review';
import { Banner } from '../ui/Banner';
import { isRunSelected, TextLine } from './TextLine';

const SCROLL_MARGIN = 16;

type TextPaneProps = {
  page: AnalyzedPage;
  selection: ReviewSelection | undefined;
  onTap: (target: Detection | TextSpan) => void;
};

export function TextPane({ page, selection, onTap }: TextPaneProps): ReactElement {
  const scrollViewRef = useRef<ScrollView>(null);
  const lineTops = useRef<number[]>([]);
  const wasTapped = useRef(false);
  const lines = useMemo(() => splitTextLines(page), [page]);
  const selectedFlags = lines.map((runs) => runs.some((run) => isRunSelected(run, selection)));
  const selectedIndex = selectedFlags.indexOf(true);
  const uncertainCount = page.analysis.pageText.words.filter(isUncertainWord).length;

  const recordLineTop = useCallback((index: number, top: number): void => {
    lineTops.current[index] = top;
  }, []);
  const reportTap = useCallback(
    (target: Detection | TextSpan): void => {
      wasTapped.current = true;
      onTap(target);
    },
    [onTap],
  );
  const scrollToSelection = useCallback((): void => {
    const top = lineTops.current[selectedIndex];
    if (top !== undefined) scrollViewRef.current?.scrollTo({ y: Math.max(top - SCROLL_MARGIN, 0) });
  }, [selectedIndex]);
  // The pane follows a selection that was made elsewhere, and never moves under the finger.
  useEffect(() => {
    if (!wasTapped.current) scrollToSelection();
    wasTapped.current = false;
  }, [scrollToSelection, selection]);

  return (
    <ScrollView
      ref={scrollViewRef}
      testID="text-pane"
      onContentSizeChange={scrollToSelection}
      style={{ backgroundColor: usePalette().surface }}
      contentContainerStyle={styles.content}
    >
      {!hasReadableText(page) ? (
        <Banner message={getText('review.noText')} />
      ) : (
        uncertainCount > 0 && (
          <Banner message={getText('review.uncertain', { count: uncertainCount })} />
        )
      )}
      {lines.map((runs, index) => (
        <TextLine
          key={index}
          index={index}
          runs={runs}
          selection={selectedFlags[index] ? selection : undefined}
          onTap={reportTap}
          onLayout={recordLineTop}
        />
      ))}
    </ScrollView>
  );
}

const styles = StyleSheet.create({ content: { paddingHorizontal: 16, paddingVertical: 8 } });
