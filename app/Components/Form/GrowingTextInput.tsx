import type { ReactNode } from 'react';

import { AppText } from '@Components/Base/AppText';
import { TYPOGRAPHY, type ColorToken } from '@Constants/theme';
import { useServices } from '@Contexts/RuntimeContext';
import { useTheme } from '@Contexts/ThemeContext';

import { AppTextInput, type AppTextInputProps } from './AppTextInput';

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
        style={[TYPOGRAPHY[variant], style]}
        {...inputProps}
      />
      {errorMessage !== undefined && (
        <AppText role="alert" variant="caption" color="danger">
          {errorMessage}
        </AppText>
      )}
    </>
  );
}
