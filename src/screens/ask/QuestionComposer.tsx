import type { ReactElement } from 'react';
import { ScrollView, StyleSheet, useWindowDimensions, View } from 'react-native';
import { Badge } from '../../components/ui/Badge';
import { Button } from '../../components/ui/Button';
import { TextField } from '../../components/ui/TextField';
import { Touchable } from '../../components/ui/Touchable';
import type { ChatSession } from '../../engine/chat/chatSession';
import { getText } from '../../i18n/getText';
import { selectIsQuestionChecked } from '../../store/conversationStore';
import { useAppStore } from '../../store/hooks';
import type { SendBlocker } from '../../store/sendBlocker';
import { LAYOUT } from '../../theme/metrics';
import type { AskRoute } from '../../types/chat';
import { sendQuestion } from '../flows/chatFlows';
import { useFlow } from '../flows/useFlow';
import { QuestionPreview } from './QuestionPreview';
import { SendStatus } from './SendStatus';

const SUGGESTION_NAMES = ['summary', 'figures', 'actions', 'problems'] as const;
/** Leaves room for the question box and the keyboard on a small phone. */
const MAX_NOTES_HEIGHT_RATIO = 0.24;

type QuestionComposerProps = { session: ChatSession; route: AskRoute; blocker: SendBlocker | null };

export function QuestionComposer({ session, route, blocker }: QuestionComposerProps): ReactElement {
  const runFlow = useFlow();
  const maxHeight = useWindowDimensions().height * MAX_NOTES_HEIGHT_RATIO;
  const chat = useAppStore('chat', (state) => state);
  const { question, isSending, setQuestion } = chat;
  const isChecked = selectIsQuestionChecked(chat);
  const canSend = !blocker && !isSending && isChecked && question.trim() !== '';
  const submitQuestion = (): void => void runFlow(sendQuestion, route);

  return (
    <View style={LAYOUT.stack}>
      {!isSending && (
        <ScrollView
          keyboardShouldPersistTaps="handled"
          style={{ maxHeight }}
          contentContainerStyle={LAYOUT.stack}
        >
          <SendStatus
            blocker={blocker}
            route={route}
            onRetry={isChecked ? submitQuestion : () => setQuestion(question)}
          />
          <QuestionPreview outgoing={session.outgoing} />
          {question === '' && !blocker && session.turns.length === 0 && (
            <ScrollView
              horizontal
              keyboardShouldPersistTaps="handled"
              showsHorizontalScrollIndicator={false}
              contentContainerStyle={LAYOUT.row}
            >
              {SUGGESTION_NAMES.map((name) => getText(`chat.suggestions.${name}`)).map((text) => (
                <Touchable key={text} label={text} onPress={() => setQuestion(text)}>
                  <Badge text={text} tone="neutral" isOutlined />
                </Touchable>
              ))}
            </ScrollView>
          )}
        </ScrollView>
      )}
      <View style={styles.inputRow}>
        <View style={LAYOUT.fill}>
          <TextField
            isCompact
            multiline
            label={getText('chat.question')}
            editable={!isSending}
            value={isSending ? '' : question}
            onChangeText={setQuestion}
            style={styles.input}
          />
        </View>
        <Button label={getText('chat.send')} disabled={!canSend} onPress={submitQuestion} />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  inputRow: { flexDirection: 'row', alignItems: 'flex-end', gap: 8 },
  input: { maxHeight: 120 },
});
