import { type ReactElement, type ReactNode, useRef, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { CaptureControls } from '../../components/capture/CaptureControls';
import { Button } from '../../components/ui/Button';
import { EmptyState } from '../../components/ui/EmptyState';
import { Screen } from '../../components/ui/Screen';
import { getText } from '../../i18n/getText';
import type { ViewfinderHandle } from '../../services/camera/camera';
import { useApp } from '../../store/hooks';
import { CameraOff } from '../../theme/icons';
import type { Page } from '../../types/document';

type CameraStepProps = {
  title: string;
  pages: Page[];
  isTorchOn: boolean;
  buttons: ReactNode;
  onToggleTorch: () => void;
  onOpenLastPage: () => void;
  onShutter: (viewfinder: ViewfinderHandle) => void;
};

export function CameraStep({
  title,
  pages,
  buttons,
  onShutter,
  ...controls
}: CameraStepProps): ReactElement {
  const { Viewfinder } = useApp().services.camera;
  const viewfinderRef = useRef<ViewfinderHandle>(null);
  const [status, setStatus] = useState<'starting' | 'ready' | 'failed'>('starting');
  return (
    <Screen
      title={title}
      subtitle={getText('capture.counter', { count: pages.length })}
      footer={
        <>
          <CaptureControls
            {...controls}
            lastPageId={pages.at(-1)?.id}
            isReady={status === 'ready'}
            onShutter={() => viewfinderRef.current && onShutter(viewfinderRef.current)}
          />
          {buttons}
        </>
      }
    >
      {status === 'failed' ? (
        <EmptyState
          icon={CameraOff}
          tone="error"
          title={getText('capture.failedTitle')}
          hint={getText('capture.failedHint')}
        >
          <Button label={getText('common.tryAgain')} onPress={() => setStatus('starting')} />
        </EmptyState>
      ) : (
        <View style={styles.viewfinder}>
          <Viewfinder
            ref={viewfinderRef}
            isTorchOn={controls.isTorchOn}
            onReady={() => setStatus('ready')}
            onError={() => setStatus('failed')}
          />
        </View>
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({
  viewfinder: { flex: 1, overflow: 'hidden', backgroundColor: 'black' },
});
