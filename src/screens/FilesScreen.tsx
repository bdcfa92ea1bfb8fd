import { useIsFocused } from '@react-navigation/native';
import { type ReactElement, useCallback, useEffect, useMemo, useState } from 'react';
import { FlatList } from 'react-native';
import { SavedFileRow } from '../components/files/SavedFileRow';
import { Button } from '../components/ui/Button';
import { ButtonRow } from '../components/ui/ButtonRow';
import { EmptyState, LoadingState } from '../components/ui/EmptyState';
import { Screen } from '../components/ui/Screen';
import { TextField } from '../components/ui/TextField';
import { useAppStateStatus } from '../components/ui/useAppStateStatus';
import { foldForSearch } from '../engine/review/search';
import { getText } from '../i18n/getText';
import { useAppStore } from '../store/hooks';
import { FolderLock, KeyRound, SearchX, Sparkles, Trash2 } from '../theme/icons';
import { LAYOUT } from '../theme/metrics';
import type { SavedFileEntry } from '../types/savedFile';
import { describeError } from './flows/errorMessages';
import { askAboutFiles, deleteFiles } from './flows/savedFileFlows';
import { type FlowContext, useFlow } from './flows/useFlow';

function filterEntries(entries: SavedFileEntry[], query: string): SavedFileEntry[] {
  const terms = foldForSearch(query.normalize('NFC')).split(/\s+/);
  return entries.filter(({ summary }) => {
    const title = foldForSearch((summary?.title ?? '').normalize('NFC'));
    return terms.every((term) => title.includes(term));
  });
}

export function FilesScreen(): ReactElement {
  const runFlow = useFlow();
  const entries = useAppStore('savedFiles', (state) => state.entries);
  const loadEntries = useAppStore('savedFiles', (state) => state.loadEntries);
  const [loadError, setLoadError] = useState<unknown>(null);
  const [query, setQuery] = useState('');
  const [selectedIds, setSelectedIds] = useState<string[] | null>(null);
  const visibleEntries = useMemo(() => filterEntries(entries ?? [], query), [entries, query]);
  const hasFiles = entries !== null && entries.length > 0;

  const loadList = useCallback((): void => void loadEntries().catch(setLoadError), [loadEntries]);
  const isFocused = useIsFocused();
  const mustLoad = useAppStateStatus() !== 'background' && isFocused && entries === null;
  useEffect(() => {
    if (mustLoad) loadList();
  }, [loadList, mustLoad]);

  const openFile = useCallback(
    (fileId: string) => runFlow(({ navigation }) => navigation.navigate('SavedFile', { fileId })),
    [runFlow],
  );
  const deleteFile = useCallback((id: string) => runFlow(deleteFiles, [id]), [runFlow]);
  const toggleFile = useCallback(
    (id: string): void =>
      setSelectedIds((ids) =>
        ids?.includes(id) ? ids.filter((other) => other !== id) : [...(ids ?? []), id],
      ),
    [],
  );

  function selectVisibleFiles(): void {
    setSelectedIds(visibleEntries.filter(({ summary }) => summary).map(({ id }) => id));
  }

  async function deleteSelection(context: FlowContext, ids: string[]): Promise<void> {
    if (await deleteFiles(context, ids)) setSelectedIds(null);
  }

  async function askAboutSelection(context: FlowContext, ids: string[]): Promise<void> {
    await askAboutFiles(context, ids);
    setSelectedIds(null);
  }

  function renderEmptyState(): ReactElement {
    if (hasFiles)
      return (
        <EmptyState
          icon={SearchX}
          title={getText('search.noHitsTitle')}
          hint={getText('files.noHitsHint')}
        />
      );
    if (entries) {
      return (
        <EmptyState
          icon={FolderLock}
          title={getText('files.emptyTitle')}
          hint={getText('files.emptyHint')}
        >
          <Button
            label={getText('files.emptyAction')}
            onPress={() =>
              runFlow(({ navigation }) => navigation.navigate('Tabs', { screen: 'Home' }))
            }
          />
        </EmptyState>
      );
    }
    if (!loadError) return <LoadingState />;
    return (
      <EmptyState
        icon={KeyRound}
        tone="warning"
        title={getText('files.lockedTitle')}
        hint={describeError(loadError)}
      >
        <Button label={getText('common.tryAgain')} onPress={loadList} />
      </EmptyState>
    );
  }

  return (
    <Screen
      isTab
      title={
        selectedIds
          ? getText('files.selectedCount', { count: selectedIds.length })
          : getText('tabs.files')
      }
      actions={
        hasFiles && (
          <>
            {selectedIds && (
              <Button
                label={getText('files.all')}
                aria-label={getText('files.selectAll')}
                variant="plain"
                onPress={selectVisibleFiles}
              />
            )}
            <Button
              label={getText(selectedIds ? 'common.done' : 'files.select')}
              variant="plain"
              onPress={() => setSelectedIds(selectedIds ? null : [])}
            />
          </>
        )
      }
      footer={
        selectedIds && (
          <ButtonRow>
            <Button
              icon={Trash2}
              label={getText('common.delete')}
              variant="secondary"
              disabled={selectedIds.length === 0}
              onPress={() => runFlow(deleteSelection, selectedIds)}
            />
            <Button
              icon={Sparkles}
              label={getText('files.newChat')}
              disabled={selectedIds.length === 0}
              onPress={() => runFlow(askAboutSelection, selectedIds)}
            />
          </ButtonRow>
        )
      }
    >
      <FlatList
        data={visibleEntries}
        keyExtractor={(entry) => entry.id}
        keyboardShouldPersistTaps="handled"
        keyboardDismissMode="on-drag"
        contentContainerStyle={LAYOUT.list}
        ListHeaderComponent={
          hasFiles ? (
            <TextField
              isCompact
              label={getText('files.search')}
              autoCapitalize="none"
              returnKeyType="search"
              value={query}
              onChangeText={setQuery}
            />
          ) : null
        }
        ListEmptyComponent={renderEmptyState()}
        renderItem={({ item }) => (
          <SavedFileRow
            entry={item}
            isSelected={selectedIds?.includes(item.id)}
            onOpen={openFile}
            onToggle={toggleFile}
            onDelete={deleteFile}
          />
        )}
      />
    </Screen>
  );
}
