import { createMoveMenuItems } from '../../components/batch/ReorderableList';
import { type MenuItem, showMenu } from '../../components/overlay/dialogs';
import { askText, parseRequiredText } from '../../components/overlay/textPrompt';
import { getText } from '../../i18n/getText';
import { selectDocuments } from '../../store/batch/batchStore';
import {
  FileWarning,
  FolderLock,
  Layers,
  Pencil,
  RotateCw,
  Share,
  Sparkles,
  Trash2,
} from '../../theme/icons';
import type { Document } from '../../types/document';
import { discardBatch } from '../flows/batchFlows';
import { offerUndo } from '../flows/offerUndo';
import {
  askAboutDocuments,
  exportOriginals,
  exportRedacted,
  saveDocuments,
} from '../flows/outputFlows';
import { type FlowContext, runWithOverlay } from '../flows/useFlow';

export function createOutputMenuItems(context: FlowContext, documents: Document[]): MenuItem[] {
  return [
    {
      icon: Sparkles,
      title: getText('chat.title'),
      onSelect: () => askAboutDocuments(context, documents),
    },
    {
      icon: FolderLock,
      title: getText('exporting.save'),
      onSelect: () => saveDocuments(context, documents),
    },
    {
      icon: Share,
      title: getText('exporting.redacted'),
      onSelect: () => exportRedacted(context, documents),
    },
  ];
}

export function showBatchMenu(context: FlowContext, documents: Document[]): Promise<void> {
  return showMenu(getText('batch.allDocuments'), [
    ...createOutputMenuItems(context, documents),
    {
      icon: FileWarning,
      tone: 'warning',
      title: getText('exporting.originals'),
      onSelect: () => exportOriginals(context, documents),
    },
    {
      icon: Trash2,
      tone: 'error',
      title: getText('batch.discard'),
      onSelect: async () => (await discardBatch(context)) && context.navigation.goBack(),
    },
  ]);
}

async function renameDocument({ stores }: FlowContext, document: Document): Promise<void> {
  const title = await askText({
    title: getText('batch.rename'),
    message: getText('batch.renameHint'),
    field: {
      label: getText('batch.titleLabel'),
      defaultValue: document.title,
      selectTextOnFocus: true,
    },
    confirmLabel: getText('common.save'),
    parseInput: parseRequiredText,
  });
  if (title) stores.batch.getState().renameDocument(document.id, title);
}

export function showDocumentMenu(context: FlowContext, document: Document): Promise<void> {
  const batch = context.stores.batch.getState();
  const documents = selectDocuments(batch);
  const documentId = document.id;
  return showMenu(document.title, [
    {
      icon: Layers,
      title: getText('batch.editPages'),
      onSelect: () => context.navigation.navigate('Pages', { documentId }),
    },
    {
      icon: Pencil,
      title: getText('batch.rename'),
      onSelect: () => renameDocument(context, document),
    },
    {
      icon: RotateCw,
      title: getText('crop.rotate'),
      onSelect: () =>
        runWithOverlay('common.working', () => batch.rotatePages(documentId, document.pages)),
    },
    ...createMoveMenuItems(documents.indexOf(document), documents.length, batch.moveDocument),
    {
      icon: Trash2,
      tone: 'error',
      title: getText('common.delete'),
      onSelect: () => offerUndo(getText('batch.documentDeleted'), batch.deleteDocument(documentId)),
    },
  ]);
}
