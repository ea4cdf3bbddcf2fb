import { BottomSheetTextInput } from '@gorhom/bottom-sheet';
import { useContext, type ComponentType, type ReactNode, type Ref } from 'react';
import { StyleSheet, TextInput, type TextInputProps } from 'react-native';

import { getMaxFontScale, TYPOGRAPHY, type TextVariant } from '@Constants/theme';
import { IsInBottomSheetContext } from '@Contexts/SheetContext';
import { useTheme } from '@Contexts/ThemeContext';

export interface AppTextInputProps extends TextInputProps {
  ref?: Ref<TextInput>;
  variant?: TextVariant;
}

/** A themed input without a box. In a bottom sheet, it keeps the sheet above the keyboard. */
export function AppTextInput({
  variant = 'body',
  style,
  ...inputProps
}: AppTextInputProps): ReactNode {
  const { colors, colorScheme } = useTheme();
  const isInBottomSheet = useContext(IsInBottomSheetContext);
  const Input = (
    isInBottomSheet ? BottomSheetTextInput : TextInput
  ) as ComponentType<AppTextInputProps>;
  // `lineHeight` is omitted because it misaligns the text of a single-line input on iOS.
  const { fontFamily, fontSize } = TYPOGRAPHY[variant];
  return (
    <Input
      placeholderTextColor={colors.textSecondary}
      cursorColor={colors.accentText}
      keyboardAppearance={colorScheme}
      maxFontSizeMultiplier={getMaxFontScale(variant)}
      textAlignVertical={inputProps.multiline ? 'top' : 'center'}
      style={[styles.input, { fontFamily, fontSize, color: colors.text }, style]}
      {...inputProps}
    />
  );
}

const styles = StyleSheet.create({ input: { padding: 0 } });
