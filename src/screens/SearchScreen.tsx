import { type ReactElement, useDeferredValue, useMemo, useState } from 'react';
import { FlatList, View } from 'react-native';
import { SearchHitRow } from '../components/review/SearchHitRow';
import { Button } from '../components/ui/Button';
import { EmptyState } from '../components/ui/EmptyState';
import { Screen } from '../components/ui/Screen';
import { TextField } from '../components/ui/TextField';
import { MIN_QUERY_LENGTH, type SearchHit, searchPages } from '../engine/review/search';
import { getText } from '../i18n/getText';
import type { ScreenProps } from '../navigation/routes';
import { useAppStore } from '../store/hooks';
import { EyeOff, Search, SearchX } from '../theme/icons';
import { LAYOUT } from '../theme/metrics';
import { useReviewedDocument } from './review/useReviewedDocument';

export function SearchScreen({ route, navigation }: ScreenProps<'Search'>): ReactElement {
  const { documentId } = route.params;
  const { document, pages } = useReviewedDocument(documentId);
  const addCovers = useAppStore('batch', (state) => state.addCovers);
  const [query, setQuery] = useState(route.params.query ?? '');
  const deferredQuery = useDeferredValue(query);
  const hits = useMemo(() => searchPages(pages, deferredQuery), [pages, deferredQuery]);
  const uncoveredHits = hits.filter((hit) => !hit.isCovered);

  function renderHit(hit: SearchHit): ReactElement {
    const { pageIndex, span } = hit;
    return (
      <SearchHitRow
        hit={hit}
        pageText={pages[pageIndex].analysis.pageText.text}
        onPress={() =>
          navigation.popTo('Review', { documentId, pageIndex, selection: { span }, query })
        }
      />
    );
  }

  return (
    <Screen
      title={getText('search.title')}
      subtitle={
        hits.length > 0 ? getText('search.hitCount', { count: hits.length }) : document.title
      }
      footer={
        <Button
          icon={EyeOff}
          label={getText('search.coverAll')}
          disabled={uncoveredHits.length === 0}
          onPress={() => addCovers(documentId, uncoveredHits)}
        />
      }
    >
      <View style={LAYOUT.pinned}>
        <TextField
          autoFocus={!route.params.query}
          isCompact
          selectTextOnFocus
          label={getText('search.label')}
          autoCapitalize="none"
          returnKeyType="search"
          maxLength={200}
          value={query}
          onChangeText={setQuery}
        />
      </View>
      <FlatList
        data={hits}
        keyExtractor={(hit) => `${hit.pageId}:${hit.span.charStart}`}
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={LAYOUT.list}
        renderItem={({ item }) => renderHit(item)}
        ListEmptyComponent={
          deferredQuery.trim().length < MIN_QUERY_LENGTH ? (
            <EmptyState
              icon={Search}
              title={getText('search.emptyTitle')}
              hint={getText('search.emptyHint')}
            />
          ) : (
            <EmptyState
              icon={SearchX}
              title={getText('search.noHitsTitle')}
              hint={getText('search.noHitsHint')}
            />
          )
        }
      />
    </Screen>
  );
}
