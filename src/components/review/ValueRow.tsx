import { memo, type ReactElement, useState } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { shallow } from 'zustand/shallow';
import { joinDetails } from '../../i18n/format';
import { getText } from '../../i18n/getText';
import { ChevronDown, ChevronRight } from '../../theme/icons';
import { LAYOUT, MAX_FONT_SCALES } from '../../theme/metrics';
import type { Detection } from '../../types/detection';
import { Icon } from '../ui/Icon';
import { Label } from '../ui/Label';
import { Section } from '../ui/Section';
import { Touchable } from '../ui/Touchable';
import { describeValue, describeValueType } from './describeValue';
import { getRedactionState, RedactionToggle } from './RedactionToggle';

type ValueRowProps = {
  /** Every occurrence of one value. */
  detections: Detection[];
  pageIds: string[];
  onChange: (detections: Detection[], redacted: boolean) => void;
  onReveal: (detection: Detection) => void;
};

function ValueRowView({ detections, pageIds, onChange, onReveal }: ValueRowProps): ReactElement {
  const [isExpanded, setIsExpanded] = useState(false);
  // Beside the toggle, large text would break inside words.
  const isStacked = useWindowDimensions().fontScale > MAX_FONT_SCALES.bar;
  const [first] = detections;
  const subject = describeValue(first);
  const times = getText('review.times', { count: detections.length });

  function renderOccurrence(detection: Detection, index: number): ReactElement {
    const number = pageIds.indexOf(detection.pageId) + 1;
    const occurrence = getText('review.occurrence', { subject, index: index + 1, number });
    return (
      <View key={detection.id} style={[LAYOUT.row, styles.occurrence]}>
        <Touchable
          label={occurrence}
          onPress={() => onReveal(detection)}
          style={[LAYOUT.fill, styles.link]}
        >
          <Label color="primary">{getText('review.seeOnPage', { number })}</Label>
        </Touchable>
        <RedactionToggle
          subject={occurrence}
          state={getRedactionState([detection])}
          onChange={(redacted) => onChange([detection], redacted)}
        />
      </View>
    );
  }

  return (
    <Section>
      <View style={[isStacked ? styles.stacked : LAYOUT.row, styles.summary]}>
        <Touchable
          label={`${subject}, ${times}`}
          aria-expanded={isExpanded}
          onPress={() => setIsExpanded(!isExpanded)}
          style={[isStacked ? styles.fullWidth : LAYOUT.fill, LAYOUT.row]}
        >
          <Icon icon={isExpanded ? ChevronDown : ChevronRight} color="textHint" size={18} />
          <View style={LAYOUT.fill}>
            <Label variant="rowTitle">{subject}</Label>
            <Label variant="caption" color="textMuted">
              {joinDetails(times, first.value && first.subtype && describeValueType(first))}
            </Label>
          </View>
        </Touchable>
        <RedactionToggle
          subject={subject}
          state={getRedactionState(detections)}
          onChange={(redacted) => onChange(detections, redacted)}
        />
      </View>
      {isExpanded && detections.map(renderOccurrence)}
    </Section>
  );
}

/** The groups are built again on each edit, so they are compared by content. */
export const ValueRow = memo(
  ValueRowView,
  ({ detections: previousDetections, ...previous }, { detections, ...next }) =>
    shallow(previousDetections, detections) && shallow(previous, next),
);

const styles = StyleSheet.create({
  summary: { paddingLeft: 8, paddingRight: 12, paddingVertical: 6 },
  stacked: { alignItems: 'flex-end' },
  fullWidth: { alignSelf: 'stretch' },
  occurrence: { paddingLeft: 34, paddingRight: 12 },
  link: { alignItems: 'flex-start' },
});
