import type { ReactElement } from 'react';
import { getText } from '../../i18n/getText';
import { useAppStore } from '../../store/hooks';
import { BusyOverlay } from '../overlay/BusyOverlay';
import { Button } from '../ui/Button';
import { ProgressBar } from '../ui/ProgressBar';

export function ImportProgressOverlay(): ReactElement {
  const status = useAppStore('batch', (state) => state.importProgress);
  const cancelImport = useAppStore('batch', (state) => state.cancelImport);
  const message = status ? getText('importing.progress', status) : getText('common.loading');
  return (
    <BusyOverlay message={message}>
      <ProgressBar label={message} progress={status?.progress ?? 0} />
      <Button label={getText('common.cancel')} variant="plain" onPress={cancelImport} />
    </BusyOverlay>
  );
}
