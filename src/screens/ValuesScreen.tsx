import { type ReactElement, useCallback, useMemo } from 'react';
import { FlatList, StyleSheet, View } from 'react-native';
import { useShallow } from 'zustand/shallow';
import { showToast } from '../components/overlay/toasts';
import { getRedactionState, RedactionToggle } from '../components/review/RedactionToggle';
import { ValueRow } from '../components/review/ValueRow';
import { EmptyState } from '../components/ui/EmptyState';
import { Label } from '../components/ui/Label';
import { Screen } from '../components/ui/Screen';
import {
  getTypeToggleTargets,
  groupDetections,
  type TypeGroup,
} from '../engine/review/valueGroups';
import { getText } from '../i18n/getText';
import type { ScreenProps } from '../navigation/routes';
import { selectDocument } from '../store/batch/batchStore';
import { useAppStore } from '../store/hooks';
import { SearchCheck } from '../theme/icons';
import { LAYOUT } from '../theme/metrics';
import type { Detection } from '../types/detection';
import { useReviewedDocument } from './review/useReviewedDocument';

export function ValuesScreen({ route, navigation }: ScreenProps<'Values'>): ReactElement {
  const { documentId } = route.params;
  const { document, pages } = useReviewedDocument(documentId);
  const setRedacted = useAppStore('batch', (state) => state.setRedacted);
  const pageIds = useAppStore(
    'batch',
    useShallow((state) => selectDocument(state, documentId)?.pages.map((page) => page.id) ?? []),
  );
  const rows = useMemo(
    () => groupDetections(pages).flatMap((group) => [group, ...group.values]),
    [pages],
  );

  const changeDetections = useCallback(
    (detections: Detection[], redacted: boolean): void =>
      setRedacted(documentId, detections, redacted),
    [documentId, setRedacted],
  );
  const revealDetection = useCallback(
    ({ id, pageId }: Detection): void =>
      navigation.popTo('Review', {
        documentId,
        pageIndex: pageIds.indexOf(pageId),
        selection: { detectionId: id },
      }),
    [documentId, navigation, pageIds],
  );

  function renderTypeHeader(group: TypeGroup): ReactElement {
    const subject = getText(`valueTypes.${group.type}`);
    const detections = group.values.flatMap((value) => value.detections);
    return (
      <View style={[LAYOUT.row, styles.typeHeader]}>
        <Label role="heading" variant="label" style={LAYOUT.fill}>
          {subject}
        </Label>
        <RedactionToggle
          subject={subject}
          state={getRedactionState(detections)}
          onChange={(redacted) => {
            const targets = getTypeToggleTargets(group, redacted);
            changeDetections(targets, redacted);
            if (!redacted && targets.length < detections.length)
              showToast(getText('review.birthDatesKept'));
          }}
        />
      </View>
    );
  }

  return (
    <Screen title={getText('review.values')} subtitle={document.title}>
      <FlatList
        data={rows}
        initialNumToRender={20}
        keyExtractor={(row) => ('key' in row ? row.key : row.type)}
        contentContainerStyle={[LAYOUT.list, styles.list]}
        renderItem={({ item }) =>
          'key' in item ? (
            <ValueRow
              detections={item.detections}
              pageIds={pageIds}
              onChange={changeDetections}
              onReveal={revealDetection}
            />
          ) : (
            renderTypeHeader(item)
          )
        }
        ListEmptyComponent={
          <EmptyState
            icon={SearchCheck}
            title={getText('review.noValuesTitle')}
            hint={getText('review.noValuesHint')}
          />
        }
      />
    </Screen>
  );
}

const styles = StyleSheet.create({
  list: { paddingTop: 4, gap: 6 },
  typeHeader: { paddingLeft: 4, paddingRight: 12 },
});
