import type { PropsWithChildren, ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { getText } from '../../i18n/getText';
import { Ellipsis, Eye, EyeOff, Search, SquareDashed, TextAlignStart, X } from '../../theme/icons';
import { LAYOUT, MAX_FONT_SCALES } from '../../theme/metrics';
import { usePalette } from '../../theme/usePalette';
import type { Detection } from '../../types/detection';
import { Badge } from '../ui/Badge';
import { IconButton } from '../ui/Button';
import { Label } from '../ui/Label';
import { Touchable } from '../ui/Touchable';

function Bar({ children }: PropsWithChildren): ReactElement {
  const { divider, navigationBar } = usePalette();
  return (
    <View style={[styles.bar, { borderColor: divider, backgroundColor: navigationBar }]}>
      {children}
    </View>
  );
}

type ToolBarProps = {
  detections: Detection[];
  isTextVisible: boolean;
  onOpenValues: () => void;
  onOpenSearch: () => void;
  onStartDrawing: () => void;
  onToggleText: () => void;
};

export function ToolBar({
  detections,
  isTextVisible,
  onOpenValues,
  onOpenSearch,
  onStartDrawing,
  onToggleText,
}: ToolBarProps): ReactElement {
  const shownCount = detections.filter((detection) => !detection.redacted).length;
  const redactedText = getText('review.redactedCount', { count: detections.length - shownCount });
  const shownText = getText('review.shownCount', { count: shownCount });
  return (
    <Bar>
      <Touchable
        label={getText('review.values')}
        accessibilityHint={`${redactedText}, ${shownText}`}
        onPress={onOpenValues}
        style={[LAYOUT.fill, styles.counts]}
      >
        <Badge icon={EyeOff} tone="error" text={redactedText} isOutlined={shownCount === 0} />
        {shownCount > 0 && <Badge icon={Eye} tone="primary" text={shownText} />}
      </Touchable>
      <IconButton icon={Search} label={getText('search.title')} onPress={onOpenSearch} />
      <IconButton icon={SquareDashed} label={getText('review.draw')} onPress={onStartDrawing} />
      <IconButton
        icon={TextAlignStart}
        label={getText('review.textPane')}
        isActive={isTextVisible}
        onPress={onToggleText}
      />
    </Bar>
  );
}

/** `children` is the main action. */
type SelectionBarProps = PropsWithChildren<{
  title: string;
  hint: string;
  onClose: () => void;
  onOpenMenu?: () => void;
}>;

/** Takes the tool bar's place, so that selecting something moves nothing on the screen. */
export function SelectionBar({
  title,
  hint,
  onClose,
  onOpenMenu,
  children,
}: SelectionBarProps): ReactElement {
  return (
    <Bar>
      <IconButton icon={X} label={getText('common.done')} onPress={onClose} />
      <View testID="selection-summary" aria-live="polite" style={LAYOUT.fill}>
        <Label variant="label" numberOfLines={1} maxFontSizeMultiplier={MAX_FONT_SCALES.bar}>
          {title}
        </Label>
        <Label
          variant="caption"
          color="textMuted"
          numberOfLines={1}
          maxFontSizeMultiplier={MAX_FONT_SCALES.bar}
        >
          {hint}
        </Label>
      </View>
      <View style={styles.action}>{children}</View>
      {onOpenMenu && (
        <IconButton
          icon={Ellipsis}
          label={getText('common.moreFor', { title })}
          onPress={onOpenMenu}
        />
      )}
    </Bar>
  );
}

const styles = StyleSheet.create({
  bar: {
    minHeight: 60,
    flexDirection: 'row',
    alignItems: 'center',
    paddingHorizontal: 4,
    borderTopWidth: StyleSheet.hairlineWidth,
    borderBottomWidth: StyleSheet.hairlineWidth,
  },
  counts: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignContent: 'center',
    justifyContent: 'flex-start',
    gap: 4,
    paddingLeft: 8,
    paddingVertical: 2,
  },
  action: { paddingHorizontal: 4 },
});
