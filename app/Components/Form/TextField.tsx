import type { ReactNode } from 'react';

import { RADII, SPACING } from '@Constants/theme';
import { createStyles } from '@Hooks/createStyles';

import { AppTextInput, type AppTextInputProps } from './AppTextInput';
import { FormField } from './FormField';

interface TextFieldProps extends AppTextInputProps {
  label: string;
  errorMessage?: string;
}

export function TextField({
  label,
  errorMessage,
  style,
  ...inputProps
}: TextFieldProps): ReactNode {
  const styles = useStyles();
  return (
    <FormField label={label} errorMessage={errorMessage}>
      <AppTextInput
        aria-label={label}
        style={[styles.input, errorMessage !== undefined && styles.invalidInput, style]}
        {...inputProps}
      />
    </FormField>
  );
}

const useStyles = createStyles(({ colors }) => ({
  input: {
    minHeight: 50,
    paddingHorizontal: 14,
    paddingTop: SPACING.md,
    paddingBottom: SPACING.md,
    borderWidth: 1,
    borderColor: colors.surface,
    borderRadius: RADII.card,
    backgroundColor: colors.surface,
  },
  invalidInput: { borderColor: colors.danger },
}));
