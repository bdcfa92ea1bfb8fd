import { loadAsync } from 'expo-font';
import { hide, preventAutoHideAsync } from 'expo-splash-screen';
import { type PropsWithChildren, type ReactNode, useCallback, useEffect, useState } from 'react';
import { AppState } from 'react-native';
import { Button } from '../components/ui/Button';
import { EmptyState } from '../components/ui/EmptyState';
import { getText } from '../i18n/getText';
import { FONT_ASSETS } from '../services/inference/bundledAssets';
import { useApp } from '../store/hooks';
import { KeyRound } from '../theme/icons';
import { FONT_FAMILIES } from '../theme/metrics';
import { describeError } from './flows/errorMessages';

void preventAutoHideAsync();

type Launch = { status: 'loading' | 'ready' } | { status: 'failed'; error: unknown };

function loadFonts(): Promise<void> {
  return loadAsync({
    [FONT_FAMILIES.regular]: FONT_ASSETS.regular,
    [FONT_FAMILIES.semibold]: FONT_ASSETS.semibold,
    [FONT_FAMILIES.mono]: FONT_ASSETS.mono,
  });
}

/** Keeps the splash screen up until the stores are loaded, then reports app state changes to them. */
export function LaunchGate({ children }: PropsWithChildren): ReactNode {
  const app = useApp();
  const [launch, setLaunch] = useState<Launch>({ status: 'loading' });
  const { status } = launch;
  const retryLaunch = useCallback((): void => setLaunch({ status: 'loading' }), []);

  useEffect(() => {
    if (status !== 'loading') return hide();
    Promise.all([app.initialize(), loadFonts()]).then(
      () => setLaunch({ status: 'ready' }),
      (error: unknown) => setLaunch({ status: 'failed', error }),
    );
  }, [app, status]);

  useEffect(() => {
    const subscription = AppState.addEventListener('change', (state) => {
      if (status === 'failed' && state === 'active') retryLaunch();
      if (status === 'ready' && state !== 'inactive') app.setForeground(state === 'active');
    });
    return () => subscription.remove();
  }, [app, retryLaunch, status]);

  if (launch.status !== 'failed') return status === 'ready' && children;
  return (
    <EmptyState
      icon={KeyRound}
      tone="warning"
      title={getText('errors.launchTitle')}
      hint={describeError(launch.error)}
    >
      <Button label={getText('common.tryAgain')} onPress={retryLaunch} />
    </EmptyState>
  );
}
