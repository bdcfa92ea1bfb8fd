import { type ReactElement, useState } from 'react';
import { PagePager } from '../components/page/PagePager';
import { useBatchImageUri } from '../components/page/useImageUri';
import { Button, IconButton } from '../components/ui/Button';
import { ButtonRow } from '../components/ui/ButtonRow';
import { EmptyState } from '../components/ui/EmptyState';
import { Screen } from '../components/ui/Screen';
import { getText } from '../i18n/getText';
import { selectDocuments } from '../store/batch/batchStore';
import { useAppStore } from '../store/hooks';
import { ImageDown, Plus, ReceiptText, Share, Trash2 } from '../theme/icons';
import type { Document } from '../types/document';
import { openCapture } from './flows/batchFlows';
import { offerUndo } from './flows/offerUndo';
import { saveReceipts, shareReceipt } from './flows/receiptFlows';
import { useFlow } from './flows/useFlow';

function ReceiptPager({ document: { id, pages } }: { document: Document }): ReactElement {
  const runFlow = useFlow();
  const deletePage = useAppStore('batch', (state) => state.deletePage);
  const [selectedIndex, setSelectedIndex] = useState(0);
  const pageIndex = Math.min(selectedIndex, pages.length - 1);
  const imageUri = useBatchImageUri(pages[pageIndex].id, 'image');
  return (
    <Screen
      title={getText('receipts.title')}
      subtitle={getText('receipts.subtitle')}
      actions={
        <>
          <IconButton
            icon={Trash2}
            label={getText('receipts.delete')}
            onPress={() => offerUndo(getText('receipts.deleted'), deletePage(id, pageIndex))}
          />
          <IconButton
            icon={Plus}
            label={getText('receipts.add')}
            onPress={() => runFlow(openCapture, id)}
          />
        </>
      }
      footer={
        <>
          <ButtonRow>
            <Button
              icon={Share}
              label={getText('receipts.share')}
              variant="secondary"
              onPress={() => runFlow(shareReceipt, pageIndex)}
            />
            {pages.length > 1 && (
              <Button
                label={getText('receipts.saveAll')}
                variant="secondary"
                onPress={() => runFlow(saveReceipts, [...pages.keys()])}
              />
            )}
          </ButtonRow>
          <Button
            icon={ImageDown}
            label={getText('receipts.save')}
            onPress={() => runFlow(saveReceipts, [pageIndex])}
          />
        </>
      }
    >
      <PagePager
        pages={pages}
        pageIndex={pageIndex}
        imageUri={imageUri}
        onChangePage={setSelectedIndex}
      />
    </Screen>
  );
}

export function ReceiptsScreen(): ReactElement {
  const runFlow = useFlow();
  const document = useAppStore('batch', (state) => selectDocuments(state).at(0));
  if (document) return <ReceiptPager document={document} />;
  return (
    <Screen title={getText('receipts.title')}>
      <EmptyState
        icon={ReceiptText}
        title={getText('receipts.emptyTitle')}
        hint={getText('home.receiptsHint')}
      >
        <Button label={getText('receipts.add')} onPress={() => runFlow(openCapture)} />
      </EmptyState>
    </Screen>
  );
}
