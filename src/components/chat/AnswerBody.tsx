import type { ReactElement } from 'react';
import { ScrollView, StyleSheet, Text, useWindowDimensions, View } from 'react-native';
import { FONT_FAMILIES, LAYOUT, MAX_FONT_SCALES } from '../../theme/metrics';
import type { Palette } from '../../theme/palette';
import { useThemedStyles } from '../../theme/usePalette';
import type { AnswerBlock, AnswerRun } from '../../types/chat';
import { Label } from '../ui/Label';
import { estimateColumnWidths } from './columnWidths';

const INDENT = 22;
const MAX_DEPTH = 5;
const CELL_PADDING = 6;
const VARIANTS = { paragraph: 'body', heading: 'title', code: 'mono' } as const;

/** Has no way to show an image or a link, so an answer can never cause a request. */
export function AnswerBody({ blocks }: { blocks: AnswerBlock[] }): ReactElement {
  const styles = useThemedStyles(createStyles);

  const fontScale = Math.min(useWindowDimensions().fontScale, MAX_FONT_SCALES.content);

  const renderRuns = (runs: AnswerRun[]): ReactElement[] =>
    runs.map((run, index) => (
      <Text
        key={index}
        style={[
          run.isBold && styles.bold,
          run.isItalic && styles.italic,
          run.isCode && styles.code,
          run.isStruck && styles.struck,
          run.isRestored && styles.restored,
        ]}
      >
        {run.text}
      </Text>
    ));

  function renderBlock(block: AnswerBlock, key: number): ReactElement {
    if (block.kind === 'rule') return <View key={key} style={styles.row} />;
    if (block.kind === 'table') {
      const widths = estimateColumnWidths(block.rows, fontScale);
      return (
        <ScrollView key={key} horizontal contentContainerStyle={styles.grow}>
          <View role="table" style={styles.grow}>
            {block.rows.map((cells, rowIndex) => (
              <View
                key={rowIndex}
                role="row"
                style={[styles.row, rowIndex === 0 && styles.headerRow]}
              >
                {cells.map((runs, cellIndex) => (
                  <Label
                    key={cellIndex}
                    role="cell"
                    style={[styles.cell, { width: widths[cellIndex] + 2 * CELL_PADDING }]}
                  >
                    {renderRuns(runs)}
                  </Label>
                ))}
              </View>
            ))}
          </View>
        </ScrollView>
      );
    }
    return (
      <View
        key={key}
        style={[
          styles.textBlock,
          { paddingLeft: Math.min(Math.max(block.depth - 1, 0), MAX_DEPTH) * INDENT },
        ]}
      >
        {block.depth > 0 && (
          <Label color="textMuted" style={styles.marker}>
            {block.marker}
          </Label>
        )}
        <Label variant={VARIANTS[block.kind]} style={LAYOUT.fill}>
          {renderRuns(block.runs)}
        </Label>
      </View>
    );
  }

  return <View style={LAYOUT.stack}>{blocks.map(renderBlock)}</View>;
}

const createStyles = (palette: Palette) =>
  StyleSheet.create({
    bold: { fontFamily: FONT_FAMILIES.semibold },
    italic: { fontStyle: 'italic' },
    code: { fontFamily: FONT_FAMILIES.mono },
    struck: { textDecorationLine: 'line-through' },
    restored: { color: palette.primary, backgroundColor: palette.primaryContainer },
    textBlock: { flexDirection: 'row' },
    marker: { minWidth: INDENT, paddingRight: 4 },
    grow: { flexGrow: 1 },
    row: { flexDirection: 'row', borderBottomWidth: 1, borderColor: palette.divider },
    headerRow: { backgroundColor: palette.surfaceVariant },
    cell: { flexGrow: 1, padding: CELL_PADDING },
  });
