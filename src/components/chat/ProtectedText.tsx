import { memo, type ReactElement } from 'react';
import { FlatList, Text } from 'react-native';
import { LAYOUT } from '../../theme/metrics';
import { usePalette } from '../../theme/usePalette';
import type { Segment } from '../../types/protectedText';
import { Label } from '../ui/Label';
import { Card } from '../ui/Section';

type ProtectedTextProps = { segments: Segment[]; testID: string };

/** Shows the segments character for character, with placeholders highlighted. */
export const ProtectedText = memo(function ProtectedText({ segments, testID }: ProtectedTextProps) {
  const { error, errorContainer } = usePalette();
  const placeholderStyle = { color: error, backgroundColor: errorContainer };
  return (
    <Label variant="mono" testID={testID}>
      {segments.map(({ text, isPlaceholder }, index) =>
        isPlaceholder ? (
          <Text key={index} style={placeholderStyle}>
            {text}
          </Text>
        ) : (
          text
        ),
      )}
    </Label>
  );
});

type ProtectedTextListProps = { sections: Segment[][]; header?: ReactElement };

export function ProtectedTextList({ sections, header }: ProtectedTextListProps): ReactElement {
  return (
    <FlatList
      data={sections}
      initialNumToRender={3}
      maxToRenderPerBatch={3}
      keyboardShouldPersistTaps="handled"
      keyboardDismissMode="on-drag"
      contentContainerStyle={LAYOUT.list}
      ListHeaderComponent={header}
      renderItem={({ item }) => (
        <Card style={LAYOUT.padded}>
          <ProtectedText segments={item} testID="protected-section" />
        </Card>
      )}
    />
  );
}
