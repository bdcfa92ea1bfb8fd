import { type ReactElement, useCallback, useRef } from 'react';
import { ActivityIndicator, type LayoutChangeEvent, ScrollView, View } from 'react-native';
import { QuestionBubble, TurnView } from '../../components/chat/TurnView';
import { Button } from '../../components/ui/Button';
import { EmptyState } from '../../components/ui/EmptyState';
import { Label } from '../../components/ui/Label';
import type { ChatSession } from '../../engine/chat/chatSession';
import { getText } from '../../i18n/getText';
import { useAppStore } from '../../store/hooks';
import { MessagesSquare } from '../../theme/icons';
import { LAYOUT } from '../../theme/metrics';
import { usePalette } from '../../theme/usePalette';
import type { AnswerBlock } from '../../types/chat';
import { exportAnswer } from '../flows/chatFlows';
import { useFlow } from '../flows/useFlow';

export function AnswerList({
  session: { turns, sentTokenMap, draft },
}: {
  session: ChatSession;
}): ReactElement {
  const runFlow = useFlow();
  const { primary } = usePalette();
  const isSending = useAppStore('chat', (state) => state.isSending);
  const cancelQuestion = useAppStore('chat', (state) => state.cancelQuestion);
  const scrollViewRef = useRef<ScrollView>(null);
  const exportBlocks = useCallback(
    (blocks: AnswerBlock[]) => runFlow(exportAnswer, blocks),
    [runFlow],
  );
  // A long answer is read from its start, so the list scrolls to the question and not to the end.
  const scrollToTurn = ({ nativeEvent }: LayoutChangeEvent): void =>
    scrollViewRef.current?.scrollTo({ y: nativeEvent.layout.y - 12 });

  return (
    <ScrollView
      ref={scrollViewRef}
      keyboardShouldPersistTaps="handled"
      keyboardDismissMode="on-drag"
      contentContainerStyle={LAYOUT.list}
    >
      {turns.length === 0 && !isSending && (
        <EmptyState
          icon={MessagesSquare}
          title={getText('chat.emptyTitle')}
          hint={getText('chat.emptyHint')}
        />
      )}
      {turns.map((turn, index) => (
        <View key={index} onLayout={index === turns.length - 1 ? scrollToTurn : undefined}>
          <TurnView turn={turn} tokenMap={sentTokenMap} onExport={exportBlocks} />
        </View>
      ))}
      {isSending && (
        <View onLayout={scrollToTurn} style={LAYOUT.stack}>
          <QuestionBubble text={draft.text} />
          <View style={LAYOUT.row}>
            <ActivityIndicator aria-hidden color={primary} />
            <Label aria-live="polite" color="textMuted" style={LAYOUT.fill}>
              {getText('chat.waiting')}
            </Label>
            <Button label={getText('common.cancel')} variant="secondary" onPress={cancelQuestion} />
          </View>
        </View>
      )}
    </ScrollView>
  );
}
