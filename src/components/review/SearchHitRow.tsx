import type { ReactElement } from 'react';
import { StyleSheet, Text, View } from 'react-native';
import { getExcerpt, type SearchHit } from '../../engine/review/search';
import { getText } from '../../i18n/getText';
import { FONT_FAMILIES, LAYOUT } from '../../theme/metrics';
import { usePalette } from '../../theme/usePalette';
import { Badge } from '../ui/Badge';
import { Label } from '../ui/Label';
import { Card } from '../ui/Section';
import { Touchable } from '../ui/Touchable';
import { REDACTION_STATES } from './RedactionToggle';

type SearchHitRowProps = { hit: SearchHit; pageText: string; onPress: () => void };

export function SearchHitRow({ hit, pageText, onPress }: SearchHitRowProps): ReactElement {
  const { text, warningContainer } = usePalette();
  const { before, match, after } = getExcerpt(pageText, hit.span);
  const state = hit.isCovered ? 'redacted' : 'shown';
  const stateText = getText(`review.states.${state}`);
  const pageLabel = getText('pages.number', { number: hit.pageIndex + 1 });
  const matchStyle = {
    color: text,
    backgroundColor: warningContainer,
    fontFamily: FONT_FAMILIES.semibold,
  };
  return (
    <Card>
      <Touchable
        label={before + match + after}
        accessibilityHint={`${pageLabel}, ${stateText}`}
        onPress={onPress}
        style={styles.hit}
      >
        <Label>
          {before}
          <Text style={matchStyle}>{match}</Text>
          {after}
        </Label>
        <View style={LAYOUT.row}>
          <Label variant="caption" color="textMuted" style={LAYOUT.fill}>
            {pageLabel}
          </Label>
          <Badge {...REDACTION_STATES[state]} text={stateText} />
        </View>
      </Touchable>
    </Card>
  );
}

const styles = StyleSheet.create({ hit: { alignItems: 'stretch', gap: 4, padding: 12 } });
