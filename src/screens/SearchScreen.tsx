import { type ReactElement, useDeferredValue, useMemo, useState } from 'react';
import { FlatList, View } from 'react-native';
import { REDACTION_STATES } from '../components/review/RedactionToggle';
import { Badge } from '../components/ui/Badge';
import { Button } from '../components/ui/Button';
import { EmptyState } from '../components/ui/EmptyState';
import { Row } from '../components/ui/Row';
import { Screen } from '../components/ui/Screen';
import { Card } from '../components/ui/Section';
import { TextField } from '../components/ui/TextField';
import { MIN_QUERY_LENGTH, type SearchHit, searchPages } from '../engine/review/search';
import { getText } from '../i18n/getText';
import type { ScreenProps } from '../navigation/routes';
import { useAppStore } from '../store/hooks';
import { EyeOff, Search, SearchX } from '../theme/icons';
import { LAYOUT } from '../theme/metrics';
import { useReviewedDocument } from './review/useReviewedDocument';

const CONTEXT_LENGTH = 16;

export function SearchScreen({ route, navigation }: ScreenProps<'Search'>): ReactElement {
  const { documentId } = route.params;
  const { document, pages } = useReviewedDocument(documentId);
  const addCovers = useAppStore('batch', (state) => state.addCovers);
  const [query, setQuery] = useState('');
  const deferredQuery = useDeferredValue(query);
  const hits = useMemo(() => searchPages(pages, deferredQuery), [pages, deferredQuery]);
  const uncoveredHits = hits.filter((hit) => !hit.isCovered);

  function renderHit({ pageIndex, span, isCovered }: SearchHit): ReactElement {
    const { text } = pages[pageIndex].analysis.pageText;
    const excerpt = text.slice(
      Math.max(span.charStart - CONTEXT_LENGTH, 0),
      span.charEnd + CONTEXT_LENGTH,
    );
    const state = isCovered ? 'redacted' : 'shown';
    return (
      <Card>
        <Row
          title={`…${excerpt.replace(/\s+/g, ' ')}…`}
          hint={getText('pages.number', { number: pageIndex + 1 })}
          trailing={<Badge {...REDACTION_STATES[state]} text={getText(`review.states.${state}`)} />}
          onPress={() => navigation.popTo('Review', { documentId, pageIndex, selection: { span } })}
        />
      </Card>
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
          autoFocus
          isCompact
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
