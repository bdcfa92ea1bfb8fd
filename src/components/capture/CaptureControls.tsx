import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { getText } from '../../i18n/getText';
import { Flashlight, FlashlightOff } from '../../theme/icons';
import type { Palette } from '../../theme/palette';
import { useThemedStyles } from '../../theme/usePalette';
import { Thumbnail } from '../page/Thumbnail';
import { IconButton } from '../ui/Button';
import { Touchable } from '../ui/Touchable';

type CaptureControlsProps = {
  lastPageId: string | undefined;
  isReady: boolean;
  isTorchOn: boolean;
  onOpenLastPage: () => void;
  onShutter: () => void;
  onToggleTorch: () => void;
};

export function CaptureControls({
  lastPageId,
  isReady,
  isTorchOn,
  onOpenLastPage,
  onShutter,
  onToggleTorch,
}: CaptureControlsProps): ReactElement {
  const styles = useThemedStyles(createStyles);
  return (
    <View style={styles.row}>
      <View style={styles.side}>
        {lastPageId !== undefined && (
          <Touchable label={getText('capture.lastPage')} onPress={onOpenLastPage}>
            <Thumbnail pageId={lastPageId} />
          </Touchable>
        )}
      </View>
      <Touchable
        label={getText('capture.shutter')}
        disabled={!isReady}
        onPress={onShutter}
        style={styles.shutter}
      >
        <View style={styles.shutterCenter} />
      </Touchable>
      <View style={styles.side}>
        <IconButton
          icon={isTorchOn ? Flashlight : FlashlightOff}
          label={getText('capture.torch')}
          isActive={isTorchOn}
          onPress={onToggleTorch}
        />
      </View>
    </View>
  );
}

const createStyles = (palette: Palette) =>
  StyleSheet.create({
    row: { flexDirection: 'row', alignItems: 'center' },
    side: { flex: 1, alignItems: 'center' },
    shutter: {
      width: 72,
      height: 72,
      borderWidth: 3,
      borderColor: palette.primary,
      borderRadius: 36,
    },
    shutterCenter: { width: 58, height: 58, borderRadius: 29, backgroundColor: palette.primary },
  });
