import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { Button } from '../../components/ui/Button';
import { ButtonRow } from '../../components/ui/ButtonRow';
import { getText } from '../../i18n/getText';
import type { ScreenProps } from '../../navigation/routes';
import { selectDocuments } from '../../store/batch/batchStore';
import { useAppStore } from '../../store/hooks';
import { ArrowRight, Check, Layers, Sparkles } from '../../theme/icons';
import type { Document } from '../../types/document';
import { approveDocument } from '../flows/approvalFlows';
import { openBatch } from '../flows/batchFlows';
import { askAboutDocuments, exportRedacted, saveDocuments } from '../flows/outputFlows';
import { useFlow } from '../flows/useFlow';

export function ReviewFooter({ document }: { document: Document }): ReactElement {
  const runFlow = useFlow();
  const navigation = useNavigation<ScreenProps<'Review'>['navigation']>();
  const nextId = useAppStore(
    'batch',
    (state) => selectDocuments(state).find(({ status }) => status === 'review')?.id,
  );
  const isOnlyDocument = useAppStore('batch', (state) => selectDocuments(state).length === 1);

  if (document.status !== 'approved') {
    return (
      <Button
        icon={Check}
        label={getText('approval.approve')}
        onPress={() => runFlow(approveDocument, document)}
      />
    );
  }
  return (
    <>
      <ButtonRow>
        <Button
          label={getText(document.savedFileId ? 'review.saved' : 'common.save')}
          aria-label={getText('exporting.save')}
          variant="secondary"
          onPress={() => runFlow(saveDocuments, [document])}
        />
        <Button
          label={getText('review.export')}
          aria-label={getText('exporting.redacted')}
          variant="secondary"
          onPress={() => runFlow(exportRedacted, [document])}
        />
        <Button
          icon={Sparkles}
          label={getText('chat.title')}
          variant={isOnlyDocument ? 'primary' : 'secondary'}
          onPress={() => runFlow(askAboutDocuments, [document])}
        />
      </ButtonRow>
      {nextId !== undefined && (
        <Button
          icon={ArrowRight}
          label={getText('review.nextDocument')}
          onPress={() => navigation.replace('Review', { documentId: nextId })}
        />
      )}
      {nextId === undefined && !isOnlyDocument && (
        <Button
          icon={Layers}
          label={getText('review.allDocuments')}
          onPress={() => runFlow(openBatch)}
        />
      )}
    </>
  );
}
