import { memo, type ReactElement, useMemo, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { restoreAnswerBlocks } from '../../engine/chat/answerBlocks';
import type { TokenMap } from '../../engine/placeholders/tokenMap';
import { getText } from '../../i18n/getText';
import { Share } from '../../theme/icons';
import { LAYOUT, RADII } from '../../theme/metrics';
import { usePalette } from '../../theme/usePalette';
import type { AnswerBlock, ChatTurn } from '../../types/chat';
import { Banner } from '../ui/Banner';
import { Button, IconButton } from '../ui/Button';
import { Label } from '../ui/Label';
import { Card } from '../ui/Section';
import { AnswerBody } from './AnswerBody';

export function QuestionBubble({ text }: { text: string }): ReactElement {
  return (
    <View style={[styles.question, { backgroundColor: usePalette().primary }]}>
      <Label color="onPrimary">{text}</Label>
    </View>
  );
}

type TurnViewProps = {
  turn: ChatTurn;
  tokenMap: TokenMap;
  onExport: (blocks: AnswerBlock[]) => void;
};

export const TurnView = memo(function TurnView({
  turn: { question, rawAnswer, isTruncated },
  tokenMap,
  onExport,
}: TurnViewProps) {
  const [isRaw, setIsRaw] = useState(false);
  const blocks = useMemo(
    () => restoreAnswerBlocks(rawAnswer, tokenMap.getEntries()),
    [rawAnswer, tokenMap],
  );
  const heading = question?.text ?? getText('chat.pasted');
  const headingBlock: AnswerBlock = {
    kind: 'heading',
    depth: 0,
    runs: [{ text: heading, isBold: true }],
  };
  return (
    <View style={LAYOUT.stack}>
      <QuestionBubble text={heading} />
      <Card style={styles.answer}>
        <View testID="answer" style={LAYOUT.stack}>
          {isRaw ? <Label variant="mono">{rawAnswer}</Label> : <AnswerBody blocks={blocks} />}
          {isTruncated && <Banner message={getText('chat.truncated')} />}
        </View>
        <View style={styles.actions}>
          <View style={LAYOUT.shrink}>
            <Button
              label={getText(isRaw ? 'chat.showRestored' : 'chat.showRaw')}
              variant="plain"
              onPress={() => setIsRaw(!isRaw)}
            />
          </View>
          <IconButton
            icon={Share}
            label={getText('chat.exportAnswer')}
            onPress={() => onExport([headingBlock, ...blocks])}
          />
        </View>
      </Card>
    </View>
  );
});

const styles = StyleSheet.create({
  question: {
    alignSelf: 'flex-end',
    maxWidth: '88%',
    padding: 12,
    borderRadius: RADII.bubble,
    borderBottomRightRadius: 4,
  },
  answer: {
    width: '96%',
    padding: 12,
    paddingBottom: 0,
    borderRadius: RADII.bubble,
    borderBottomLeftRadius: 4,
  },
  actions: { flexDirection: 'row', justifyContent: 'space-between', marginHorizontal: -8 },
});
