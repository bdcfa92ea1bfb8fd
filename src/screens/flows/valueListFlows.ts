import { showToast } from '../../components/overlay/toasts';
import { getText } from '../../i18n/getText';
import type { PrivateValue, ValueLists } from '../../types/detection';
import { offerUndo } from './offerUndo';
import type { FlowContext } from './useFlow';

/** Always-cover reaches the open batch at once. Never-cover exposes nothing that was reviewed. */
export async function addListedValue(
  { stores }: FlowContext,
  listName: keyof ValueLists,
  value: PrivateValue,
): Promise<void> {
  await stores.valueLists.getState().addValue(listName, value);
  showToast(getText(`lists.${listName}.added`));
  if (listName === 'alwaysCover') stores.batch.getState().coverListedValue(value);
}

export async function removeListedValue(
  { stores }: FlowContext,
  listName: keyof ValueLists,
  value: PrivateValue,
): Promise<void> {
  const { addValue, removeValue } = stores.valueLists.getState();
  await removeValue(value);
  offerUndo(getText('lists.removed'), () => addValue(listName, value));
}
