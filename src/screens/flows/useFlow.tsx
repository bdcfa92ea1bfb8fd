import { useNavigation } from '@react-navigation/native';
import { type ReactElement, useCallback, useRef } from 'react';
import { BusyOverlay } from '../../components/overlay/BusyOverlay';
import { pushOverlay } from '../../components/overlay/overlayStack';
import { yieldToEventLoop } from '../../engine/runtime/scheduling';
import { getText, type TextKey } from '../../i18n/getText';
import type { Navigation } from '../../navigation/routes';
import type { AppRuntime } from '../../store/appRuntime';
import { useApp } from '../../store/hooks';
import { showError } from './errorMessages';

/** A flow is a user action of several steps, with questions between them. */
export type FlowContext = Pick<AppRuntime, 'services' | 'stores'> & { navigation: Navigation };

export type FlowRunner = <Arguments extends unknown[]>(
  flow: (context: FlowContext, ...flowArguments: Arguments) => unknown,
  ...flowArguments: Arguments
) => Promise<void>;

/** The runner shows a flow's failure, and ignores a second tap while a flow is running. */
export function useFlow(): FlowRunner {
  const { services, stores } = useApp();
  const navigation = useNavigation<Navigation>();
  const isRunning = useRef(false);
  return useCallback(
    async (flow, ...flowArguments) => {
      if (isRunning.current) return;
      isRunning.current = true;
      try {
        await flow({ services, stores, navigation }, ...flowArguments);
      } catch (error) {
        showError(error);
      } finally {
        isRunning.current = false;
      }
    },
    [navigation, services, stores],
  );
}

export async function runWithOverlay<T>(
  messageKey: TextKey,
  task: () => T | Promise<T>,
  content?: ReactElement,
): Promise<T> {
  const removeOverlay = pushOverlay(
    <BusyOverlay message={getText(messageKey)}>{content}</BusyOverlay>,
  );
  try {
    await yieldToEventLoop();
    return await task();
  } finally {
    removeOverlay();
  }
}
