import type { ReactElement, ReactNode } from 'react';
import { chooseSpecialist, needsRedaction } from '../../engine/batch/batchRules';
import { joinDetails } from '../../i18n/format';
import { getText } from '../../i18n/getText';
import { useAppStore } from '../../store/hooks';
import { LAYOUT } from '../../theme/metrics';
import type { Tone } from '../../theme/palette';
import type { Document, DocumentStatus } from '../../types/document';
import { Badge } from '../ui/Badge';
import { Button } from '../ui/Button';
import { Label } from '../ui/Label';
import { LabeledProgressBar } from '../ui/ProgressBar';
import { ReorderableRow, type ReorderableRowHandlers } from './ReorderableRow';

const STATUS_TONES: Record<DocumentStatus, Tone> = {
  new: 'neutral',
  redacting: 'neutral',
  review: 'warning',
  approved: 'primary',
  failed: 'error',
  canceled: 'neutral',
};

function RedactionProgress({ document }: { document: Document }): ReactElement {
  const doneCount = useAppStore('batch', ({ redactionProgress }) =>
    redactionProgress?.documentId === document.id ? redactionProgress.doneCount : null,
  );
  const count = document.pages.length;
  const label =
    doneCount === null
      ? getText('batch.waiting')
      : getText('batch.readingPage', { number: Math.min(doneCount + 1, count), count });
  return <LabeledProgressBar label={label} progress={(doneCount ?? 0) / count} />;
}

type DocumentRowProps = ReorderableRowHandlers & {
  document: Document;
  /** The document's number in a chat and in a ZIP, where its title never appears. */
  number: number;
  onCancel: () => void;
  onRetry: () => void;
};

export function DocumentRow({
  document,
  number,
  onCancel,
  onRetry,
  ...handlers
}: DocumentRowProps): ReactElement {
  const { title, pages, status, savedFileId } = document;
  const specialist = useAppStore('settings', ({ settings }) =>
    needsRedaction(document)
      ? chooseSpecialist(document, settings.specialist)
      : document.specialist,
  );
  const statusText = getText(savedFileId ? 'batch.saved' : `batch.status.${status}`);

  function renderFooter(): ReactNode {
    if (status === 'redacting') {
      return (
        <>
          <RedactionProgress document={document} />
          <Button
            label={getText('common.cancel')}
            aria-label={getText('batch.cancelOne', { title })}
            variant="plain"
            onPress={onCancel}
          />
        </>
      );
    }
    return (
      status === 'failed' && (
        <>
          <Label variant="caption" color="error" style={LAYOUT.fill}>
            {getText('batch.failedHint')}
          </Label>
          <Button label={getText('common.retry')} variant="plain" onPress={onRetry} />
        </>
      )
    );
  }

  return (
    <ReorderableRow
      {...handlers}
      pageId={pages[0].id}
      title={title}
      hint={statusText}
      footer={renderFooter()}
    >
      <Label variant="caption" color="textMuted">
        {joinDetails(
          getText('common.documentNumber', { number }),
          getText('common.pageCount', { count: pages.length }),
          specialist !== 'none' && getText(`specialists.names.${specialist}`),
        )}
      </Label>
      <Badge text={statusText} tone={STATUS_TONES[status]} />
    </ReorderableRow>
  );
}
