import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, Switch, View } from 'react-native';
import { ChevronRight, type LucideIcon } from '../../theme/icons';
import { LAYOUT } from '../../theme/metrics';
import type { Tone } from '../../theme/palette';
import { usePalette } from '../../theme/usePalette';
import { Icon, IconTile } from './Icon';
import { Label } from './Label';
import { Touchable, type TouchableProps } from './Touchable';

type RowContent = { icon?: LucideIcon; tone?: Tone; title: string; hint?: string };
type RowProps = RowContent & Omit<TouchableProps, 'label' | 'style'> & { trailing?: ReactNode };

/** With `onPress` the whole row is one control, so `trailing` must then be no control itself. */
export function Row({ icon, tone, title, hint, trailing, ...props }: RowProps): ReactElement {
  const content = (
    <>
      {icon && <IconTile icon={icon} tone={tone} />}
      <View style={[LAYOUT.fill, styles.texts]}>
        <Label variant="rowTitle" numberOfLines={5}>
          {title}
        </Label>
        {hint !== undefined && (
          <Label variant="caption" color="textMuted">
            {hint}
          </Label>
        )}
      </View>
      {trailing ?? (props.onPress && <Icon icon={ChevronRight} color="textHint" size={18} />)}
    </>
  );
  if (!props.onPress) return <View style={styles.row}>{content}</View>;
  return (
    <Touchable {...props} label={title} accessibilityHint={hint} style={styles.row}>
      {content}
    </Touchable>
  );
}

type SwitchRowProps = RowContent & { value: boolean; onChange: (value: boolean) => void };

export function SwitchRow({ value, onChange, ...content }: SwitchRowProps): ReactElement {
  const palette = usePalette();
  return (
    <Row
      {...content}
      trailing={
        <Switch
          aria-label={content.title}
          value={value}
          onValueChange={onChange}
          thumbColor="white"
          trackColor={{ false: palette.outline, true: palette.primary }}
        />
      }
    />
  );
}

const styles = StyleSheet.create({
  row: {
    minHeight: 64,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 12,
    paddingHorizontal: 12,
    paddingVertical: 8,
  },
  texts: { gap: 2, paddingVertical: 2 },
});
