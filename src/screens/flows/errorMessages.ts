import { showMessage } from '../../components/overlay/dialogs';
import { showToast } from '../../components/overlay/toasts';
import { BatchLimitError } from '../../engine/batch/batchRules';
import { ImportError } from '../../engine/import/importer';
import { getText } from '../../i18n/getText';
import { DownloadError } from '../../services/downloads/specialistClient';
import { KeystoreLockedError } from '../../services/storage/vaultKey';
import type { Notice } from '../../store/notices';

export function describeError(error: unknown): string {
  if (error instanceof BatchLimitError) return getText(`batch.limit.${error.limit}`);
  if (error instanceof ImportError) return getText(`importing.errors.${error.code}`);
  if (error instanceof DownloadError) return getText(`specialists.errors.${error.code}`);
  if (error instanceof KeystoreLockedError) return getText('errors.keystoreLocked');
  return getText('errors.unexpected');
}

export function showError(error: unknown): void {
  if (error instanceof BatchLimitError) showToast(describeError(error));
  else void showMessage({ title: getText('errors.title'), message: describeError(error) });
}

export function showNotice(notice: Notice): void {
  if (notice.kind === 'approvedDocumentChanged') {
    showToast(getText('batch.approvedChanged', { titles: notice.titles.join(', ') }));
  } else if (notice.kind === 'batchNotSaved') {
    showToast(getText('errors.batchNotSaved'));
  } else {
    void showMessage({
      title: getText('errors.listsTitle'),
      message: getText('errors.listsUnreadable'),
    });
  }
}
