import type { ReactNode } from 'react';

import { getMaxFontScale, TYPOGRAPHY, type ColorToken } from '@Constants/theme';
import { useServices } from '@Contexts/RuntimeContext';
import { useTheme } from '@Contexts/ThemeContext';

import { AppTextInput, type AppTextInputProps } from './AppTextInput';
import { ErrorText } from './ErrorText';

interface GrowingTextInputProps extends AppTextInputProps {
  value: string;
  color?: ColorToken;
  errorMessage?: string;
}

/** Editable text without a box, as tall as its content. */
export function GrowingTextInput({
  value,
  variant = 'body',
  color = 'text',
  errorMessage,
  style,
  ...inputProps
}: GrowingTextInputProps): ReactNode {
  const { StyledTextInput } = useServices();
  const { colors } = useTheme();
  return (
    <>
      <StyledTextInput
        Input={AppTextInput}
        segments={[{ text: value, color: colors[color] }]}
        multiline
        scrollEnabled={false}
        maxFontSizeMultiplier={getMaxFontScale(variant)}
        style={[TYPOGRAPHY[variant], style]}
        {...inputProps}
      />
      <ErrorText message={errorMessage} />
    </>
  );
}
