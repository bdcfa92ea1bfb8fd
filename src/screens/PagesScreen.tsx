import type { ReactElement } from 'react';
import { createMoveMenuItems, ReorderableList } from '../components/batch/ReorderableList';
import { ReorderableRow } from '../components/batch/ReorderableRow';
import { showMenu } from '../components/overlay/dialogs';
import { Button } from '../components/ui/Button';
import { EmptyState } from '../components/ui/EmptyState';
import { Screen } from '../components/ui/Screen';
import { getText } from '../i18n/getText';
import type { ScreenProps } from '../navigation/routes';
import { useAppStore, useDocument } from '../store/hooks';
import { Crop, Layers, RotateCw, ScanLine, Trash2 } from '../theme/icons';
import type { Document } from '../types/document';
import { openCapture } from './flows/batchFlows';
import { offerUndo } from './flows/offerUndo';
import { type FlowContext, runWithOverlay, useFlow } from './flows/useFlow';

function showPageMenu(
  { stores, navigation }: FlowContext,
  { id: documentId, pages }: Document,
  pageIndex: number,
): Promise<void> {
  const batch = stores.batch.getState();
  return showMenu(getText('pages.number', { number: pageIndex + 1 }), [
    {
      icon: Crop,
      title: getText('crop.title'),
      onSelect: () => navigation.navigate('Crop', { documentId, pageIndex }),
    },
    {
      icon: RotateCw,
      title: getText('crop.rotate'),
      onSelect: () =>
        runWithOverlay('common.working', () => batch.rotatePages(documentId, [pages[pageIndex]])),
    },
    ...createMoveMenuItems(pageIndex, pages.length, (from, to) =>
      batch.movePage(documentId, from, to),
    ),
    {
      icon: Trash2,
      tone: 'error',
      title: getText('common.delete'),
      onSelect: () => offerUndo(getText('pages.deleted'), batch.deletePage(documentId, pageIndex)),
    },
  ]);
}

export function PagesScreen({ route, navigation }: ScreenProps<'Pages'>): ReactElement {
  const { documentId } = route.params;
  const runFlow = useFlow();
  const document = useDocument(documentId);
  const movePage = useAppStore('batch', (state) => state.movePage);
  if (!document) {
    return (
      <Screen title={getText('batch.editPages')}>
        <EmptyState
          icon={Layers}
          title={getText('batch.documentDeleted')}
          hint={getText('pages.emptyHint')}
        />
      </Screen>
    );
  }
  return (
    <Screen
      title={document.title}
      subtitle={getText('common.pageCount', { count: document.pages.length })}
      footer={
        <Button
          icon={ScanLine}
          label={getText('pages.add')}
          variant="secondary"
          onPress={() => runFlow(openCapture, documentId)}
        />
      }
    >
      <ReorderableList
        items={document.pages}
        onMove={(fromIndex, toIndex) => movePage(documentId, fromIndex, toIndex)}
        renderItem={({ item, drag, isActive }) => {
          const pageIndex = document.pages.indexOf(item);
          return (
            <ReorderableRow
              pageId={item.id}
              title={getText('pages.number', { number: pageIndex + 1 })}
              isDragging={isActive}
              onDragStart={drag}
              onOpen={() => navigation.navigate('Crop', { documentId, pageIndex })}
              onOpenMenu={() => runFlow(showPageMenu, document, pageIndex)}
            />
          );
        }}
      />
    </Screen>
  );
}
