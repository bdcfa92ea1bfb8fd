import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';
import { DocumentRow } from '../components/batch/DocumentRow';
import { ReorderableList } from '../components/batch/ReorderableList';
import { Button, IconButton } from '../components/ui/Button';
import { ButtonRow } from '../components/ui/ButtonRow';
import { EmptyState } from '../components/ui/EmptyState';
import { LabeledProgressBar } from '../components/ui/ProgressBar';
import { Screen } from '../components/ui/Screen';
import { countPages, isReviewable, needsRedaction } from '../engine/batch/batchRules';
import { getText } from '../i18n/getText';
import type { ScreenProps } from '../navigation/routes';
import { selectDocuments } from '../store/batch/batchStore';
import { useAppStore } from '../store/hooks';
import { Ellipsis, FileUp, Layers, ScanLine, Share, ShieldCheck, Sparkles } from '../theme/icons';
import { LAYOUT } from '../theme/metrics';
import type { Document } from '../types/document';
import { showBatchMenu, showDocumentMenu } from './batch/batchMenus';
import { openCapture, redactDocuments } from './flows/batchFlows';
import { importFiles } from './flows/importFlows';
import { askAboutDocuments, exportRedacted } from './flows/outputFlows';
import { useFlow } from './flows/useFlow';
import { SpecialistDownload } from './settings/SpecialistPicker';

export function BatchScreen({ navigation }: ScreenProps<'Batch'>): ReactElement {
  const runFlow = useFlow();
  const documents = useAppStore('batch', selectDocuments);
  const moveDocument = useAppStore('batch', (state) => state.moveDocument);
  const cancelRedaction = useAppStore('batch', (state) => state.cancelRedaction);

  function openDocument(document: Document): void {
    navigation.navigate(isReviewable(document) ? 'Review' : 'Pages', { documentId: document.id });
  }

  function renderMainAction(): ReactNode {
    const pending = documents.filter(needsRedaction);
    const nextToReview = documents.find((document) => document.status === 'review');
    const redactingCount = documents.filter((document) => document.status === 'redacting').length;
    if (redactingCount > 0) {
      return (
        <View style={documents.length > 1 && LAYOUT.row}>
          {documents.length > 1 && (
            <LabeledProgressBar
              label={getText('batch.documentsLeft', { count: redactingCount })}
              progress={1 - redactingCount / documents.length}
            />
          )}
          <Button
            label={getText('batch.cancelAll')}
            variant="secondary"
            onPress={() => cancelRedaction(documents.map(({ id }) => id))}
          />
        </View>
      );
    }
    if (pending.length > 0) {
      return (
        <Button
          icon={ShieldCheck}
          label={getText('batch.redactAll')}
          onPress={() => runFlow(redactDocuments, pending)}
        />
      );
    }
    if (nextToReview) {
      return <Button label={getText('batch.review')} onPress={() => openDocument(nextToReview)} />;
    }
    return (
      <ButtonRow>
        <Button
          icon={Share}
          label={getText('exporting.redacted')}
          variant="secondary"
          onPress={() => runFlow(exportRedacted, documents)}
        />
        <Button
          icon={Sparkles}
          label={getText('chat.title')}
          onPress={() => runFlow(askAboutDocuments, documents)}
        />
      </ButtonRow>
    );
  }

  const hasDocuments = documents.length > 0;
  return (
    <Screen
      title={getText('batch.title')}
      subtitle={getText('batch.counts', {
        documentCount: documents.length,
        pageCount: countPages(documents),
      })}
      actions={
        hasDocuments && (
          <IconButton
            icon={Ellipsis}
            label={getText('common.more')}
            onPress={() => runFlow(showBatchMenu, documents)}
          />
        )
      }
      footer={
        <>
          <SpecialistDownload />
          <ButtonRow>
            <Button
              icon={ScanLine}
              label={getText('home.scan')}
              variant="secondary"
              onPress={() => runFlow(openCapture)}
            />
            <Button
              icon={FileUp}
              label={getText('home.import')}
              variant="secondary"
              onPress={() => runFlow(importFiles)}
            />
          </ButtonRow>
          {hasDocuments && renderMainAction()}
        </>
      }
    >
      {hasDocuments ? (
        <ReorderableList
          items={documents}
          onMove={moveDocument}
          renderItem={({ item, drag, isActive }) => (
            <DocumentRow
              document={item}
              number={documents.indexOf(item) + 1}
              isDragging={isActive}
              onDragStart={drag}
              onOpen={() => openDocument(item)}
              onOpenMenu={() => runFlow(showDocumentMenu, item)}
              onCancel={() => cancelRedaction([item.id])}
              onRetry={() => runFlow(redactDocuments, [item])}
            />
          )}
        />
      ) : (
        <EmptyState
          icon={Layers}
          title={getText('batch.emptyTitle')}
          hint={getText('batch.emptyHint')}
        />
      )}
    </Screen>
  );
}
