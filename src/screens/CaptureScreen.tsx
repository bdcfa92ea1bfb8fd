import { usePreventRemove } from '@react-navigation/native';
import { type ReactElement, useState } from 'react';
import { CropEditor, type CropSubject } from '../components/capture/CropEditor';
import { askConfirmation } from '../components/overlay/dialogs';
import { Button } from '../components/ui/Button';
import { ButtonRow } from '../components/ui/ButtonRow';
import { EmptyState, LoadingState } from '../components/ui/EmptyState';
import { Screen } from '../components/ui/Screen';
import { assertBatchCapacity } from '../engine/batch/batchRules';
import { FULL_FRAME, type PageAdjustments } from '../engine/imaging/scanner';
import { formatDate } from '../i18n/format';
import { getText } from '../i18n/getText';
import type { ScreenProps } from '../navigation/routes';
import type { ViewfinderHandle } from '../services/camera/camera';
import { selectDocuments } from '../store/batch/batchStore';
import { useAppStore } from '../store/hooks';
import { CameraOff } from '../theme/icons';
import { CameraStep } from './capture/CameraStep';
import { useCameraPermission } from './capture/useCameraPermission';
import { openBatch } from './flows/batchFlows';
import { findEdges } from './flows/cropFlows';
import { type FlowContext, runWithOverlay, useFlow } from './flows/useFlow';

export function CaptureScreen({ route, navigation }: ScreenProps<'Capture'>): ReactElement {
  const runFlow = useFlow();
  const isPermitted = useCameraPermission();
  const documents = useAppStore('batch', selectDocuments);
  const isReceiptMode = useAppStore('batch', (state) => state.batch?.mode === 'receipt');
  const [documentId, setDocumentId] = useState(route.params.documentId);
  const [subject, setSubject] = useState<CropSubject | null>(null);
  const [isTorchOn, setIsTorchOn] = useState(false);
  const [filter, setFilter] = useState<PageAdjustments['filter']>('document');
  const document = documents.find(({ id }) => id === documentId);
  usePreventRemove(subject !== null, () => setSubject(null));

  async function takePhoto({ services }: FlowContext, viewfinder: ViewfinderHandle): Promise<void> {
    assertBatchCapacity(documents, { documentCount: document ? 0 : 1, pageCount: 1 });
    services.system.playHaptic();
    const photo = await viewfinder.takePhoto();
    const { size, corners, isBlurred } = await runWithOverlay('capture.findingEdges', () =>
      services.engine.scanner.inspectPhoto(photo),
    );
    const warning = isBlurred ? getText('capture.blurred') : undefined;
    setSubject({
      photo,
      size,
      warning,
      adjustments: { corners: corners ?? FULL_FRAME, filter, rotation: 0 },
    });
  }

  function keepPage(
    { services, stores }: FlowContext,
    photo: Uint8Array,
    adjustments: PageAdjustments,
  ): Promise<void> {
    return runWithOverlay('common.working', async () => {
      const batch = stores.batch.getState();
      const image = await services.engine.scanner.renderPage(photo, adjustments);
      const title = getText('capture.documentTitle', {
        number: documents.length + 1,
        date: formatDate(new Date().toISOString()),
      });
      if (document) await batch.addPage(document.id, image);
      else setDocumentId(await batch.addDocument(title, image));
      setFilter(adjustments.filter);
      setSubject(null);
    });
  }

  async function retakeLastPage({ stores }: FlowContext): Promise<void> {
    const isConfirmed = await askConfirmation({
      title: getText('capture.retakeTitle'),
      confirmLabel: getText('capture.retake'),
    });
    if (isConfirmed && document)
      stores.batch.getState().deletePage(document.id, document.pages.length - 1);
  }

  function startNewDocument(): void {
    assertBatchCapacity(documents, { documentCount: 1, pageCount: 1 });
    setDocumentId(undefined);
  }

  function finishCapture(context: FlowContext): void {
    navigation.goBack();
    openBatch(context);
  }

  if (!isPermitted) {
    return (
      <Screen title={getText('home.scan')}>
        {isPermitted === null ? (
          <LoadingState />
        ) : (
          <EmptyState
            icon={CameraOff}
            title={getText('capture.permissionTitle')}
            hint={getText('capture.permissionHint')}
          >
            <Button
              label={getText('common.openSettings')}
              onPress={() => runFlow(({ services }) => services.system.openAppSettings())}
            />
          </EmptyState>
        )}
      </Screen>
    );
  }
  if (subject) {
    return (
      <CropEditor
        subject={subject}
        rejectLabel={getText('capture.retake')}
        onFindEdges={(onFound) => runFlow(findEdges, subject.photo, onFound)}
        onReject={() => setSubject(null)}
        onKeep={(adjustments) => runFlow(keepPage, subject.photo, adjustments)}
      />
    );
  }
  const number = (document ? documents.indexOf(document) : documents.length) + 1;
  return (
    <CameraStep
      title={
        isReceiptMode ? getText('receipts.title') : getText('common.documentNumber', { number })
      }
      pages={document?.pages ?? []}
      isTorchOn={isTorchOn}
      onToggleTorch={() => setIsTorchOn(!isTorchOn)}
      onOpenLastPage={() => runFlow(retakeLastPage)}
      onShutter={(viewfinder) => runFlow(takePhoto, viewfinder)}
      buttons={
        <ButtonRow>
          {!isReceiptMode && (
            <Button
              label={getText('capture.newDocument')}
              variant="secondary"
              disabled={!document}
              onPress={() => runFlow(startNewDocument)}
            />
          )}
          <Button
            label={getText(isReceiptMode ? 'common.done' : 'capture.finish')}
            disabled={!document}
            onPress={() => runFlow(finishCapture)}
          />
        </ButtonRow>
      }
    />
  );
}
