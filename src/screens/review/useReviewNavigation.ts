import { useCallback, useLayoutEffect, useRef } from 'react';
import { selectTappedWord } from '../../engine/review/wordSelection';
import type { ScreenProps } from '../../navigation/routes';
import type { Detection } from '../../types/detection';
import type { AnalyzedPage } from '../../types/document';
import type { TextSpan } from '../../types/page';
import type { ReviewSelection } from '../../types/review';

type ReviewNavigation = {
  pageIndex: number;
  selection: ReviewSelection | undefined;
  setSelection(selection: ReviewSelection | undefined): void;
  selectTapTarget(target: Detection | TextSpan | undefined): void;
  showPage(pageIndex: number): void;
  turnPage(step: number): void;
};

/** The page and the selection are route parameters, so that Values and Search can set them. */
export function useReviewNavigation(
  { route, navigation }: ScreenProps<'Review'>,
  pages: AnalyzedPage[],
): ReviewNavigation {
  const { pageIndex = 0, selection } = route.params;
  const pageCount = pages.length;
  const { text } = pages[pageIndex].analysis.pageText;
  // Read through a ref, so that a new selection does not give every text line a new callback.
  const selectionRef = useRef(selection);
  useLayoutEffect(() => {
    selectionRef.current = selection;
  }, [selection]);

  const setSelection = useCallback(
    (next: ReviewSelection | undefined): void => navigation.setParams({ selection: next }),
    [navigation],
  );
  const selectTapTarget = useCallback(
    (target: Detection | TextSpan | undefined): void => {
      if (!target) setSelection(undefined);
      else if ('id' in target) setSelection({ detectionId: target.id });
      else setSelection({ span: selectTappedWord(text, target, selectionRef.current?.span) });
    },
    [setSelection, text],
  );
  const showPage = useCallback(
    (index: number): void => {
      if (index >= 0 && index < pageCount)
        navigation.setParams({ pageIndex: index, selection: undefined });
    },
    [navigation, pageCount],
  );
  const turnPage = useCallback(
    (step: number): void => showPage(pageIndex + step),
    [pageIndex, showPage],
  );
  return { pageIndex, selection, setSelection, selectTapTarget, showPage, turnPage };
}
