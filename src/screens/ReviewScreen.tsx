import { type ReactElement, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { showToast } from '../components/overlay/toasts';
import { Measured } from '../components/page/Measured';
import { describeValue, describeValueType } from '../components/review/describeValue';
import { PageStrip } from '../components/review/PageStrip';
import { getRedactionState, RedactionToggle } from '../components/review/RedactionToggle';
import { SelectionBar, ToolBar } from '../components/review/ReviewBars';
import { ReviewPage } from '../components/review/ReviewPage';
import { TextPane } from '../components/review/TextPane';
import { Button, IconButton } from '../components/ui/Button';
import { Screen } from '../components/ui/Screen';
import type { CoverTarget } from '../engine/review/manualCover';
import { getEqualDetections } from '../engine/review/valueGroups';
import { joinDetails } from '../i18n/format';
import { getText } from '../i18n/getText';
import type { ScreenProps } from '../navigation/routes';
import { selectDocuments } from '../store/batch/batchStore';
import { useApp, useAppStore } from '../store/hooks';
import { Ellipsis, EyeOff, Redo2, Undo2 } from '../theme/icons';
import type { Document } from '../types/document';
import { useFlow } from './flows/useFlow';
import { ReviewFooter } from './review/ReviewFooter';
import { showDetectionMenu, showReviewMenu } from './review/reviewMenus';
import { useReviewedDocument } from './review/useReviewedDocument';
import { useReviewNavigation } from './review/useReviewNavigation';

function describePosition(documents: Document[], documentId: string): string | null {
  const number = documents.findIndex(({ id }) => id === documentId) + 1;
  return documents.length > 1
    ? getText('review.position', { number, count: documents.length })
    : null;
}

export function ReviewScreen(props: ScreenProps<'Review'>): ReactElement {
  const { navigation } = props;
  const { documentId, query } = props.route.params;
  const runFlow = useFlow();
  const actions = useApp().stores.batch.getState();
  const history = useAppStore('batch', (state) => state.historyByDocumentId[documentId]);
  const position = useAppStore('batch', (state) =>
    describePosition(selectDocuments(state), documentId),
  );
  const { document, pages } = useReviewedDocument(documentId);
  const { pageIndex, selection, setSelection, selectTapTarget, showPage, turnPage } =
    useReviewNavigation(props, pages);
  const [isDrawing, setIsDrawing] = useState(false);
  const [isTextVisible, setIsTextVisible] = useState(true);
  const page = pages[pageIndex];
  const detection = page.detections.find(({ id }) => id === selection?.detectionId);
  const span = selection?.span;

  function addCover(target: CoverTarget): void {
    const [added, ...repeats] = actions.addCovers(documentId, [target]);
    setIsDrawing(false);
    setSelection({ detectionId: added.id });
    if (repeats.length > 0) showToast(getText('review.repeatsCovered', { count: repeats.length }));
  }

  function renderBar(): ReactElement {
    const clearSelection = (): void => setSelection(undefined);
    if (isDrawing) {
      return (
        <SelectionBar
          title={getText('review.draw')}
          hint={getText('review.drawHint')}
          onClose={() => setIsDrawing(false)}
        />
      );
    }
    if (detection) {
      const subject = describeValue(detection);
      const count = getEqualDetections(pages, detection).length;
      return (
        <SelectionBar
          title={subject}
          hint={joinDetails(
            describeValueType(detection),
            count > 1 && getText('review.times', { count }),
          )}
          onClose={clearSelection}
          onOpenMenu={() => runFlow(showDetectionMenu, document, detection)}
        >
          <RedactionToggle
            subject={subject}
            state={getRedactionState([detection])}
            onChange={(redacted) => actions.setRedacted(documentId, [detection], redacted)}
          />
        </SelectionBar>
      );
    }
    if (span) {
      const words = page.analysis.pageText.text.slice(span.charStart, span.charEnd);
      return (
        <SelectionBar
          title={words.replace(/\s+/g, ' ')}
          hint={getText('review.extendHint')}
          onClose={clearSelection}
        >
          <Button
            icon={EyeOff}
            label={getText('review.cover')}
            variant="destructive"
            onPress={() => addCover({ pageId: page.id, span })}
          />
        </SelectionBar>
      );
    }
    return (
      <ToolBar
        detections={pages.flatMap(({ detections }) => detections)}
        isTextVisible={isTextVisible}
        onOpenValues={() => navigation.navigate('Values', { documentId })}
        onOpenSearch={() => navigation.navigate('Search', { documentId, query })}
        onStartDrawing={() => setIsDrawing(true)}
        onToggleText={() => setIsTextVisible(!isTextVisible)}
      />
    );
  }

  return (
    <Screen
      title={document.title}
      subtitle={joinDetails(
        position,
        getText(`batch.status.${document.status}`),
        page.analysis.taxForm?.title,
      )}
      actions={
        <>
          {history && (
            <>
              <IconButton
                icon={Undo2}
                label={getText('common.undo')}
                disabled={history.undoStack.length === 0}
                onPress={() => actions.undoEdit(documentId)}
              />
              <IconButton
                icon={Redo2}
                label={getText('common.redo')}
                disabled={history.redoStack.length === 0}
                onPress={() => actions.redoEdit(documentId)}
              />
            </>
          )}
          <IconButton
            icon={Ellipsis}
            label={getText('common.more')}
            onPress={() => runFlow(showReviewMenu, document, pageIndex)}
          />
        </>
      }
      footer={<ReviewFooter document={document} />}
    >
      <View style={styles.pageArea}>
        <Measured>
          {(viewport) => (
            <ReviewPage
              key={page.id}
              viewport={viewport}
              page={page}
              selectedDetection={detection}
              selectedSpan={span}
              isDrawing={isDrawing}
              onTap={selectTapTarget}
              onSelectSpan={(draggedSpan) => setSelection({ span: draggedSpan })}
              onDrawBox={(box) => addCover({ pageId: page.id, box })}
              onMoveBox={(movedDetection, box) =>
                actions.moveCover(documentId, movedDetection, box)
              }
              onSwipe={turnPage}
            />
          )}
        </Measured>
        {pages.length > 1 && <PageStrip pages={pages} pageIndex={pageIndex} onSelect={showPage} />}
      </View>
      {renderBar()}
      {isTextVisible && (
        <View style={styles.textArea}>
          <TextPane key={page.id} page={page} selection={selection} onTap={selectTapTarget} />
        </View>
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({ pageArea: { flex: 5 }, textArea: { flex: 2 } });
