import { type PropsWithChildren, type ReactElement, useCallback, useEffect } from 'react';
import { Keyboard, StyleSheet, View } from 'react-native';
import { getText } from '../../i18n/getText';
import { useAppStore } from '../../store/hooks';
import { LockOpen } from '../../theme/icons';
import { LAYOUT } from '../../theme/metrics';
import { usePalette } from '../../theme/usePalette';
import { BrandMark } from '../ui/BrandMark';
import { Button } from '../ui/Button';
import { Label } from '../ui/Label';
import { useAppStateStatus } from '../ui/useAppStateStatus';

/** Hides `children` while the app is locked or is not in front. They stay mounted underneath. */
export function PrivacyCover({ children }: PropsWithChildren): ReactElement {
  const { background } = usePalette();
  const isLockEnabled = useAppStore('settings', (state) => state.settings.appLock);
  const isLocked = useAppStore('lock', (state) => state.isLocked) && isLockEnabled;
  const unlockApp = useAppStore('lock', (state) => state.unlockApp);
  const status = useAppStateStatus();
  const isCovered = isLocked || status === 'inactive' || status === 'background';

  const requestUnlock = useCallback((): void => {
    Keyboard.dismiss();
    void unlockApp(getText('lock.prompt'));
  }, [unlockApp]);
  useEffect(() => {
    if (isLocked) requestUnlock();
  }, [isLocked, requestUnlock]);

  return (
    <>
      <View aria-hidden={isCovered} collapsable={false} style={LAYOUT.fill}>
        {children}
      </View>
      {isCovered && (
        <View
          testID="privacy-cover"
          style={[
            StyleSheet.absoluteFill,
            LAYOUT.centered,
            styles.cover,
            { backgroundColor: background },
          ]}
        >
          <BrandMark size={96} />
          <Label variant="title">{getText(isLocked ? 'lock.title' : 'common.appName')}</Label>
          {isLocked && (
            <Button icon={LockOpen} label={getText('lock.unlock')} onPress={requestUnlock} />
          )}
        </View>
      )}
    </>
  );
}

const styles = StyleSheet.create({ cover: { gap: 16 } });
