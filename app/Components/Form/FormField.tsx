import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@Components/Base/AppText';

interface FormFieldProps {
  label: string;
  errorMessage?: string;
  children: ReactNode;
}

export function FormField({ label, errorMessage, children }: FormFieldProps): ReactNode {
  return (
    <View style={styles.field}>
      <AppText variant="captionStrong" color="textSecondary">
        {label}
      </AppText>
      {children}
      {errorMessage !== undefined && (
        <AppText role="alert" aria-live="polite" variant="caption" color="danger">
          {errorMessage}
        </AppText>
      )}
    </View>
  );
}

const styles = StyleSheet.create({ field: { gap: 6 } });
