import { memo, useMemo } from 'react';
import { StyleSheet, View, type ViewStyle } from 'react-native';
import { isUncertainWord } from '../../engine/recognition/legibility';
import { LIGHT_PALETTE } from '../../theme/palette';
import type { Detection } from '../../types/detection';
import type { Box } from '../../types/geometry';
import type { Word } from '../../types/page';

function getPosition({ x, y, w, h }: Box): ViewStyle {
  return {
    position: 'absolute',
    left: `${x * 100}%`,
    top: `${y * 100}%`,
    width: `${w * 100}%`,
    height: `${h * 100}%`,
  };
}

type BoxesProps = { boxes: Box[]; appearance: keyof typeof styles };

export const Boxes = memo(function Boxes({ boxes, appearance }: BoxesProps) {
  return boxes.map((box, index) => (
    <View key={index} testID={`${appearance}-box`} style={[getPosition(box), styles[appearance]]} />
  ));
});

type PageBoxesProps = { detections: Detection[]; words: Word[] };

export const PageBoxes = memo(function PageBoxes({ detections, words }: PageBoxesProps) {
  const uncertainBoxes = useMemo(
    () => words.filter(isUncertainWord).map((word) => word.box),
    [words],
  );
  return (
    <>
      <Boxes boxes={uncertainBoxes} appearance="uncertain" />
      {detections.map(({ id, boxes, redacted }) => (
        <Boxes key={id} boxes={boxes} appearance={redacted ? 'redacted' : 'shown'} />
      ))}
    </>
  );
});

// Paper is white in both themes, so boxes always take the light palette.
const { error, primary, warning, text } = LIGHT_PALETTE;
const styles = StyleSheet.create({
  redacted: { borderWidth: 2, borderColor: error, borderRadius: 2, backgroundColor: `${error}47` },
  shown: {
    borderWidth: 2,
    borderColor: primary,
    borderStyle: 'dashed',
    borderRadius: 2,
    backgroundColor: `${primary}24`,
  },
  uncertain: { borderBottomWidth: 2, borderColor: warning, backgroundColor: '#fbbf2440' },
  selected: {
    borderRadius: 2,
    outlineWidth: 4,
    outlineOffset: 2,
    outlineColor: text,
    outlineStyle: 'solid',
  },
});
