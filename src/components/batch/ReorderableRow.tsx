import type { PropsWithChildren, ReactElement, ReactNode } from 'react';
import { Pressable, StyleSheet, View } from 'react-native';
import { getText } from '../../i18n/getText';
import { EllipsisVertical, GripVertical } from '../../theme/icons';
import { LAYOUT } from '../../theme/metrics';
import { usePalette } from '../../theme/usePalette';
import { Thumbnail } from '../page/Thumbnail';
import { IconButton } from '../ui/Button';
import { Icon } from '../ui/Icon';
import { Label } from '../ui/Label';
import { Card } from '../ui/Section';
import { Touchable } from '../ui/Touchable';

export type ReorderableRowHandlers = {
  isDragging: boolean;
  onDragStart: () => void;
  onOpen: () => void;
  onOpenMenu: () => void;
};

type ReorderableRowProps = PropsWithChildren<
  ReorderableRowHandlers & { pageId: string; title: string; hint?: string; footer?: ReactNode }
>;

/** The row's menu has Move up and Move down, so screen readers skip the drag handle. */
export function ReorderableRow({
  pageId,
  title,
  hint,
  footer,
  children,
  isDragging,
  onDragStart,
  onOpen,
  onOpenMenu,
}: ReorderableRowProps): ReactElement {
  const { primaryContainer } = usePalette();
  return (
    <Card
      testID="reorderable-row"
      style={[styles.card, isDragging && { backgroundColor: primaryContainer }]}
    >
      <View style={styles.row}>
        <Pressable aria-hidden testID="drag-handle" onPressIn={onDragStart} style={styles.handle}>
          <Icon icon={GripVertical} color="textHint" />
        </Pressable>
        <Touchable
          label={title}
          accessibilityHint={hint}
          onPress={onOpen}
          onLongPress={onDragStart}
          style={[LAYOUT.fill, styles.main]}
        >
          <Thumbnail pageId={pageId} />
          <View style={[LAYOUT.fill, styles.texts]}>
            <Label variant="rowTitle" numberOfLines={4}>
              {title}
            </Label>
            {children}
          </View>
        </Touchable>
        <IconButton
          icon={EllipsisVertical}
          label={getText('common.moreFor', { title })}
          onPress={onOpenMenu}
        />
      </View>
      {footer && <View style={[LAYOUT.row, styles.footer]}>{footer}</View>}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { marginHorizontal: 16, marginVertical: 4 },
  row: { flexDirection: 'row', alignItems: 'center' },
  handle: { width: 44, alignSelf: 'stretch', alignItems: 'center', justifyContent: 'center' },
  main: { flexDirection: 'row', gap: 12, paddingVertical: 12 },
  texts: { alignItems: 'flex-start', gap: 3 },
  footer: { paddingLeft: 16, paddingRight: 8, paddingBottom: 8 },
});
