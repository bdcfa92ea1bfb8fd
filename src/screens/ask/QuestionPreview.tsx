import type { ReactElement } from 'react';
import { View } from 'react-native';
import { ProtectedText } from '../../components/chat/ProtectedText';
import { describeValue } from '../../components/review/describeValue';
import { getRedactionState, RedactionToggle } from '../../components/review/RedactionToggle';
import { Label } from '../../components/ui/Label';
import type { Outgoing } from '../../engine/chat/outgoingText';
import { normalizeValue } from '../../engine/detection/valueMatcher';
import { getText } from '../../i18n/getText';
import { useAppStore } from '../../store/hooks';
import { LAYOUT } from '../../theme/metrics';

/** A question with no private value goes out as typed, so the box itself is its preview. */
export function QuestionPreview({ outgoing }: { outgoing: Outgoing }): ReactElement | null {
  const setRedacted = useAppStore('chat', (state) => state.setQuestionValueRedacted);
  const marksByValue = new Map(
    outgoing.markedQuestion.marks.map((mark) => [normalizeValue(mark), mark]),
  );
  if (marksByValue.size === 0) return null;
  return (
    <View>
      <Label variant="caption" color="textMuted">
        {getText('chat.questionPreview')}
      </Label>
      <ProtectedText segments={outgoing.questionSegments} testID="protected-question" />
      {[...marksByValue].map(([key, mark]) => (
        <View key={key} style={LAYOUT.row}>
          <Label numberOfLines={1} style={LAYOUT.fill}>
            {describeValue(mark)}
          </Label>
          <RedactionToggle
            subject={describeValue(mark)}
            state={getRedactionState([mark])}
            onChange={(redacted) => setRedacted(mark, redacted)}
          />
        </View>
      ))}
    </View>
  );
}
