import type { ReactElement } from 'react';
import { createStore, type StoreApi, useStore } from 'zustand';
import { ProgressBar } from '../../components/ui/ProgressBar';
import { getText, type TextKey } from '../../i18n/getText';
import { runWithOverlay } from './useFlow';

type PageProgressProps = { numberStore: StoreApi<number>; count: number };

function PageProgress({ numberStore, count }: PageProgressProps): ReactElement {
  const number = useStore(numberStore);
  return (
    <ProgressBar label={getText('common.pageOf', { number, count })} progress={number / count} />
  );
}

/** Like `runWithOverlay`, with a progress bar. `task` calls `onPage` once for each page. */
export function runWithPageProgress<T>(
  messageKey: TextKey,
  pageCount: number,
  task: (onPage: () => void) => Promise<T>,
): Promise<T> {
  const numberStore = createStore(() => 0);
  return runWithOverlay(
    messageKey,
    () => task(() => numberStore.setState((number) => number + 1)),
    pageCount > 1 ? <PageProgress numberStore={numberStore} count={pageCount} /> : undefined,
  );
}
