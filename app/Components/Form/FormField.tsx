import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@Components/Base/AppText';

import { ErrorText } from './ErrorText';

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
      <ErrorText message={errorMessage} />
    </View>
  );
}

const styles = StyleSheet.create({ field: { gap: 6 } });
