import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import type { ItemLabel } from '@Domain/CalendarGrid/itemLabels';

import { useGridTextScale } from './gridMetrics';
import { CONDENSED_LINE_HEIGHT, GridText, type GridTextProps } from './GridText';

const LINE_HEIGHT = 16;
const MAX_TOP_PADDING = 8;
const MAX_TITLE_LINE_COUNT = 3;
const MAX_WORDS_PER_LINE = 4;

interface BlockTextProps {
  label: ItemLabel;
  details: readonly string[];
  /** The height of the block, which decides how many lines appear. */
  height: number;
}

/** Returns how many lines fit a block, and the top padding that centers them in a short one. */
export function useBlockLines(height: number): { lineCount: number; paddingTop: number } {
  const lineHeight = LINE_HEIGHT * useGridTextScale();
  const lineCount = Math.max(Math.floor((height - MAX_TOP_PADDING) / lineHeight), 1);
  return {
    lineCount,
    paddingTop: Math.min((height - lineCount * lineHeight) / 2, MAX_TOP_PADDING),
  };
}

/** The title takes the lines that it needs. Details that no longer fit are clipped as whole lines. */
export function BlockText({ label, details, height }: BlockTextProps): ReactNode {
  const { lineCount, paddingTop } = useBlockLines(height);
  const maxHeight = lineCount * LINE_HEIGHT * useGridTextScale();
  return (
    <View style={[styles.text, { marginTop: paddingTop, maxHeight }]}>
      <GridText
        variant="captionStrong"
        numberOfLines={Math.min(lineCount, MAX_TITLE_LINE_COUNT)}
        isStruckThrough={label.isDeclined}
        style={styles.line}
      >
        {label.title}
      </GridText>
      {details.map((detail, index) => (
        <GridText key={index} color={label.color} numberOfLines={2} isTabular style={styles.line}>
          {detail}
        </GridText>
      ))}
    </View>
  );
}

/** Wraps only between words, because the text engine would split a long word. */
export function NarrowBlockText({ label, details, height }: BlockTextProps): ReactNode {
  const lineHeight = CONDENSED_LINE_HEIGHT * useGridTextScale();
  const lineCount = Math.max(Math.floor((height - styles.narrowText.marginTop) / lineHeight), 1);

  function renderWords(text: string, textProps: GridTextProps): ReactNode {
    const words = text.trim().split(/\s+/, lineCount * MAX_WORDS_PER_LINE);
    return words.map((word, index) => (
      <GridText key={index} isCondensed {...textProps}>
        {word}
      </GridText>
    ));
  }

  return (
    <View style={[styles.narrowText, { maxHeight: lineCount * lineHeight }]}>
      <View style={styles.words}>
        {renderWords(label.title, { isStruckThrough: label.isDeclined })}
      </View>
      {details.map((detail, index) => (
        <View key={index} style={styles.words}>
          {renderWords(detail, { color: label.color })}
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  text: { overflow: 'hidden' },
  line: { flexShrink: 0, lineHeight: LINE_HEIGHT },
  narrowText: { marginTop: 2, overflow: 'hidden' },
  words: { flexDirection: 'row', flexWrap: 'wrap', columnGap: 3 },
});
