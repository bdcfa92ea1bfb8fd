import { type ReactElement, useCallback } from 'react';
import { CropEditor, type CropSubject } from '../components/capture/CropEditor';
import { PageLoadFailure } from '../components/page/ZoomedPage';
import { LoadingState } from '../components/ui/EmptyState';
import { Screen } from '../components/ui/Screen';
import { useAsyncValue } from '../components/ui/useAsyncValue';
import { FULL_FRAME, type PageAdjustments } from '../engine/imaging/scanner';
import { getText } from '../i18n/getText';
import type { ScreenProps } from '../navigation/routes';
import { useApp } from '../store/hooks';
import { findEdges } from './flows/cropFlows';
import { runWithOverlay, useFlow } from './flows/useFlow';

const NO_ADJUSTMENTS: PageAdjustments = { corners: FULL_FRAME, filter: 'photo', rotation: 0 };

export function CropScreen({ route, navigation }: ScreenProps<'Crop'>): ReactElement {
  const { documentId, pageIndex } = route.params;
  const batchStore = useApp().stores.batch;
  const runFlow = useFlow();
  const { value: subject, hasFailed } = useAsyncValue(
    useCallback(async (): Promise<CropSubject> => {
      const page = batchStore.getState().getDocument(documentId).pages[pageIndex];
      const { bytes } = await batchStore.getState().readPage(page);
      const warning = page.analysis ? getText('crop.redactAgain') : undefined;
      return { photo: bytes, size: page, adjustments: NO_ADJUSTMENTS, warning };
    }, [batchStore, documentId, pageIndex]),
  );

  async function keepPage(adjustments: PageAdjustments): Promise<void> {
    if (JSON.stringify(adjustments) !== JSON.stringify(NO_ADJUSTMENTS)) {
      await runWithOverlay('common.working', () =>
        batchStore.getState().adjustPage(documentId, pageIndex, adjustments),
      );
    }
    navigation.goBack();
  }

  if (!subject) {
    return (
      <Screen title={getText('crop.title')}>
        {hasFailed ? <PageLoadFailure /> : <LoadingState />}
      </Screen>
    );
  }
  return (
    <CropEditor
      subject={subject}
      rejectLabel={getText('common.cancel')}
      onFindEdges={(onFound) => runFlow(findEdges, subject.photo, onFound)}
      onReject={() => navigation.goBack()}
      onKeep={(adjustments) => runFlow(() => keepPage(adjustments))}
    />
  );
}
