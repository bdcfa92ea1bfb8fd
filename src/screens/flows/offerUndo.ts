import { showToast } from '../../components/overlay/toasts';
import { getText } from '../../i18n/getText';
import { showError } from './errorMessages';

export function offerUndo(message: string, undoDeletion: () => void | Promise<void>): void {
  showToast(message, {
    label: getText('common.undo'),
    async onPress() {
      try {
        await undoDeletion();
      } catch (error) {
        showError(error);
      }
    },
  });
}
