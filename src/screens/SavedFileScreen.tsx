import { type ReactElement, useCallback, useState } from 'react';
import { View } from 'react-native';
import { ProtectedTextList } from '../components/chat/ProtectedText';
import { describeSavedFile } from '../components/files/SavedFileRow';
import { showMenu } from '../components/overlay/dialogs';
import { PagePager } from '../components/page/PagePager';
import { useImageUri } from '../components/page/useImageUri';
import { Banner } from '../components/ui/Banner';
import { Button, IconButton } from '../components/ui/Button';
import { ButtonRow } from '../components/ui/ButtonRow';
import { EmptyState, LoadingState } from '../components/ui/EmptyState';
import { Screen } from '../components/ui/Screen';
import { SegmentedControl } from '../components/ui/SegmentedControl';
import { useAsyncValue } from '../components/ui/useAsyncValue';
import { getText } from '../i18n/getText';
import type { ScreenProps } from '../navigation/routes';
import { useAppStore } from '../store/hooks';
import {
  Copy,
  Ellipsis,
  Eye,
  FileWarning,
  FileX,
  Pencil,
  Printer,
  Share,
  Sparkles,
  Trash2,
} from '../theme/icons';
import { LAYOUT } from '../theme/metrics';
import type { SavedFile, SavedPdfKind } from '../types/savedFile';
import { confirmOriginalAccess } from './flows/outputFlows';
import {
  askAboutFiles,
  copySavedText,
  deleteFiles,
  exportSavedFile,
  printSavedFile,
  reviseFile,
} from './flows/savedFileFlows';
import { type FlowContext, useFlow } from './flows/useFlow';

async function deleteAndClose(context: FlowContext, fileId: string): Promise<void> {
  if (await deleteFiles(context, [fileId])) context.navigation.goBack();
}

function SavedPages({ file, kind }: { file: SavedFile; kind: SavedPdfKind }): ReactElement {
  const renderPage = useAppStore('savedFiles', (state) => state.renderPage);
  const [pageIndex, setPageIndex] = useState(0);
  const imageUri = useImageUri(
    useCallback(() => renderPage(file, pageIndex, kind), [renderPage, file, pageIndex, kind]),
  );
  return (
    <PagePager
      pages={file.pages}
      pageIndex={pageIndex}
      imageUri={imageUri}
      onChangePage={setPageIndex}
    />
  );
}

function SavedFileView({ file }: { file: SavedFile }): ReactElement {
  const runFlow = useFlow();
  const [view, setView] = useState<SavedPdfKind | 'text'>('redacted');
  const { id, title } = file.summary;

  const showFileMenu = (context: FlowContext): Promise<void> =>
    showMenu(title, [
      {
        icon: Pencil,
        title: getText('files.revise'),
        hint: getText('files.reviseHint'),
        onSelect: () => reviseFile(context, file),
      },
      {
        icon: Printer,
        title: getText('exporting.print'),
        onSelect: () => printSavedFile(context, file),
      },
      {
        icon: Copy,
        title: getText('exporting.copy'),
        onSelect: () => copySavedText(context, file),
      },
      {
        icon: Eye,
        tone: 'warning',
        title: getText('files.openOriginal'),
        onSelect: async () => (await confirmOriginalAccess('open')) && setView('original'),
      },
      {
        icon: FileWarning,
        tone: 'warning',
        title: getText('files.exportOriginal'),
        onSelect: () => exportSavedFile(context, file, 'original'),
      },
      {
        icon: Trash2,
        tone: 'error',
        title: getText('common.delete'),
        onSelect: () => deleteAndClose(context, id),
      },
    ]);

  return (
    <Screen
      title={title}
      subtitle={describeSavedFile(file.summary)}
      actions={
        <IconButton
          icon={Ellipsis}
          label={getText('common.more')}
          onPress={() => runFlow(showFileMenu)}
        />
      }
      footer={
        view === 'original' ? (
          <Button label={getText('files.closeOriginal')} onPress={() => setView('redacted')} />
        ) : (
          <ButtonRow>
            <Button
              icon={Share}
              label={getText('exporting.redacted')}
              variant="secondary"
              onPress={() => runFlow(exportSavedFile, file, 'redacted')}
            />
            <Button
              icon={Sparkles}
              label={getText('chat.title')}
              onPress={() => runFlow(askAboutFiles, [id])}
            />
          </ButtonRow>
        )
      }
    >
      <View style={LAYOUT.pinned}>
        {view === 'original' ? (
          <Banner message={getText('files.originalBanner')} />
        ) : (
          <SegmentedControl
            label={getText('files.view')}
            options={['redacted', 'text']}
            value={view}
            getOptionLabel={(option) => getText(`files.views.${option}`)}
            onChange={setView}
          />
        )}
      </View>
      {view === 'text' ? (
        <ProtectedTextList sections={file.sections} />
      ) : (
        <SavedPages file={file} kind={view} />
      )}
    </Screen>
  );
}

export function SavedFileScreen({ route }: ScreenProps<'SavedFile'>): ReactElement {
  const { fileId } = route.params;
  const runFlow = useFlow();
  const loadFile = useAppStore('savedFiles', (state) => state.loadFile);
  const { value: file, hasFailed } = useAsyncValue(
    useCallback(() => loadFile(fileId), [loadFile, fileId]),
  );
  if (file) return <SavedFileView file={file} />;
  return (
    <Screen title={getText('tabs.files')}>
      {hasFailed ? (
        <EmptyState
          icon={FileX}
          tone="error"
          title={getText('files.unreadableTitle')}
          hint={getText('files.unreadableHint')}
        >
          <Button
            label={getText('files.deleteUnreadable')}
            variant="destructive"
            onPress={() => runFlow(deleteAndClose, fileId)}
          />
        </EmptyState>
      ) : (
        <LoadingState />
      )}
    </Screen>
  );
}
