import { memo, type ReactElement, type ReactNode } from 'react';
import { StyleSheet, Text } from 'react-native';
import type { TextRun } from '../../engine/review/textLines';
import { getText } from '../../i18n/getText';
import { FONT_FAMILIES } from '../../theme/metrics';
import { type Palette, TONES } from '../../theme/palette';
import { useThemedStyles } from '../../theme/usePalette';
import type { Detection } from '../../types/detection';
import type { TextSpan } from '../../types/page';
import type { ReviewSelection } from '../../types/review';
import { Icon } from '../ui/Icon';
import { Label } from '../ui/Label';
import { REDACTION_STATES } from './RedactionToggle';

export function isRunSelected(run: TextRun, selection: ReviewSelection | undefined): boolean {
  if (!selection) return false;
  if (!selection.span) return run.detection?.id === selection.detectionId;
  return run.charStart < selection.span.charEnd && selection.span.charStart < run.charEnd;
}

type TextLineProps = {
  index: number;
  runs: TextRun[];
  /** Set only on the lines that the selection touches. */
  selection: ReviewSelection | undefined;
  onTap: (target: Detection | TextSpan) => void;
  onLayout: (index: number, top: number) => void;
};

function TextLineView({ index, runs, selection, onTap, onLayout }: TextLineProps): ReactElement {
  const styles = useThemedStyles(createStyles);

  function renderRun(run: TextRun): ReactNode {
    const { detection, charStart } = run;
    const text = run.text.replaceAll('\t', '    ');
    const selectedStyle = isRunSelected(run, selection) && styles.selected;
    if (!detection) {
      if (!text.trim()) return text;
      return (
        <Text
          key={charStart}
          role="button"
          onPress={() => onTap(run)}
          style={[run.isUncertain && styles.uncertain, selectedStyle]}
        >
          {text}
        </Text>
      );
    }
    const state = detection.redacted ? 'redacted' : 'shown';
    const { icon, tone } = REDACTION_STATES[state];
    const stateText = getText(`review.states.${state}`);
    return (
      <Text
        key={charStart}
        role="button"
        aria-label={`${text}, ${stateText}`}
        onPress={() => onTap(detection)}
        style={styles[state]}
      >
        <Text style={selectedStyle}>{`\u00a0${text}\u00a0`}</Text>
        <Icon icon={icon} color={TONES[tone].foreground} size={11} />
        <Text style={styles.stateLabel}>{`\u00a0${stateText}\u00a0`}</Text>
      </Text>
    );
  }

  return (
    <Label
      style={styles.line}
      onLayout={({ nativeEvent }) => onLayout(index, nativeEvent.layout.y)}
    >
      {runs.map(renderRun)}
    </Label>
  );
}

/** A page's lines are split again on each edit, so they are compared by content. */
function areLinesEqual(previous: TextLineProps, next: TextLineProps): boolean {
  return (
    previous.selection === next.selection &&
    previous.onTap === next.onTap &&
    previous.runs.length === next.runs.length &&
    previous.runs.every(
      (run, index) =>
        run.charEnd === next.runs[index].charEnd && run.detection === next.runs[index].detection,
    )
  );
}

export const TextLine = memo(TextLineView, areLinesEqual);

const createStyles = (palette: Palette) =>
  StyleSheet.create({
    line: { paddingVertical: 3, lineHeight: 26 },
    redacted: { color: palette.error, backgroundColor: palette.errorContainer },
    shown: { color: palette.primary, backgroundColor: palette.primaryContainer },
    stateLabel: { fontFamily: FONT_FAMILIES.semibold, fontSize: 11 },
    uncertain: {
      color: palette.warning,
      backgroundColor: palette.warningContainer,
      textDecorationLine: 'underline',
    },
    selected: { color: palette.surface, backgroundColor: palette.text },
  });
