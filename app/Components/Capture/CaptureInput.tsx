import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { AppTextInput, type AppTextInputProps } from '@Components/Form/AppTextInput';
import { FONT_FAMILIES, getMaxFontScale, TYPOGRAPHY, type ThemeColors } from '@Constants/theme';
import { useServices } from '@Contexts/RuntimeContext';
import { useTheme } from '@Contexts/ThemeContext';
import { TOKEN_COLORS } from '@Domain/Capture/captureChips';
import type { CaptureToken } from '@Domain/Capture/captureToken';
import type { TextSegment } from '@Services/StyledTextInput/StyledTextInput';

interface CaptureInputProps extends AppTextInputProps {
  text: string;
  tokens: readonly CaptureToken[];
}

function splitIntoSegments(
  text: string,
  tokens: readonly CaptureToken[],
  colors: ThemeColors,
): TextSegment[] {
  return [
    { text: text.slice(0, tokens[0]?.start), color: colors.text },
    ...tokens.flatMap(({ kind, start, end }, index) => [
      { text: text.slice(start, end), color: colors[TOKEN_COLORS[kind]] },
      { text: text.slice(end, tokens[index + 1]?.start), color: colors.text },
    ]),
  ];
}

export function CaptureInput({ text, tokens, ...inputProps }: CaptureInputProps): ReactNode {
  const { StyledTextInput } = useServices();
  const { colors } = useTheme();
  return (
    <StyledTextInput
      Input={AppTextInput}
      segments={splitIntoSegments(text, tokens, colors)}
      aria-label="New task"
      placeholder="What’s on your mind?"
      autoFocus
      multiline
      maxFontSizeMultiplier={getMaxFontScale('title')}
      returnKeyType="done"
      submitBehavior="submit"
      style={styles.input}
      {...inputProps}
    />
  );
}

const styles = StyleSheet.create({
  input: { ...TYPOGRAPHY.title, fontFamily: FONT_FAMILIES.medium, minHeight: 58, maxHeight: 144 },
});
