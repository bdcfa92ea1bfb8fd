import { memo } from 'react';
import { formatDate, joinDetails } from '../../i18n/format';
import { getText } from '../../i18n/getText';
import { Circle, CircleCheck, FileLock, FileX, Trash2 } from '../../theme/icons';
import type { SavedFileEntry, SavedFileSummary } from '../../types/savedFile';
import { IconButton } from '../ui/Button';
import { Icon } from '../ui/Icon';
import { Row } from '../ui/Row';
import { Card } from '../ui/Section';

export function describeSavedFile({ savedAt, pageCount, specialist }: SavedFileSummary): string {
  return joinDetails(
    formatDate(savedAt),
    getText('common.pageCount', { count: pageCount }),
    specialist !== 'none' && getText(`specialists.names.${specialist}`),
  );
}

type SavedFileRowProps = {
  entry: SavedFileEntry;
  /** `undefined` outside selection mode. */
  isSelected: boolean | undefined;
  onOpen: (id: string) => void;
  onToggle: (id: string) => void;
  onDelete: (id: string) => void;
};

export const SavedFileRow = memo(function SavedFileRow({
  entry: { id, summary },
  isSelected,
  onOpen,
  onToggle,
  onDelete,
}: SavedFileRowProps) {
  if (!summary) {
    return (
      <Card>
        <Row
          icon={FileX}
          tone="error"
          title={getText('files.unreadableTitle')}
          hint={getText('files.unreadableHint')}
          trailing={
            <IconButton
              icon={Trash2}
              label={getText('files.deleteUnreadable')}
              onPress={() => onDelete(id)}
            />
          }
        />
      </Card>
    );
  }
  const content = { icon: FileLock, title: summary.title, hint: describeSavedFile(summary) };
  return (
    <Card>
      {isSelected === undefined ? (
        <Row {...content} onPress={() => onOpen(id)} onLongPress={() => onToggle(id)} />
      ) : (
        <Row
          {...content}
          role="checkbox"
          aria-checked={isSelected}
          trailing={
            <Icon
              icon={isSelected ? CircleCheck : Circle}
              color={isSelected ? 'primary' : 'outline'}
              size={24}
            />
          }
          onPress={() => onToggle(id)}
        />
      )}
    </Card>
  );
});
