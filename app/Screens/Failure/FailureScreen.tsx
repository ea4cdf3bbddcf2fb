import { useState, type ReactNode } from 'react';
import { ScrollView } from 'react-native';
import { SafeAreaView } from 'react-native-safe-area-context';

import { Button } from '@Components/Base/Button';
import { ERROR_DRAWING } from '@Components/Feedback/drawings';
import { EmptyState } from '@Components/Feedback/EmptyState';
import { ErrorText } from '@Components/Form/ErrorText';
import { SPACING } from '@Constants/theme';
import { describeError } from '@Domain/Errors/userFacingError';
import { createStyles } from '@Hooks/createStyles';
import type { DatabaseFile } from '@Services/SqlDatabase/SqlDatabase';

interface FailureScreenProps {
  title: string;
  error: unknown;
  databaseFile: DatabaseFile;
  onRetry: () => void;
}

/** Shown when the app cannot start or render. It needs only the theme, not the runtime. */
export function FailureScreen({
  title,
  error,
  databaseFile,
  onRetry,
}: FailureScreenProps): ReactNode {
  const styles = useStyles();
  const [exportErrorMessage, setExportErrorMessage] = useState<string>();

  function exportDatabase(): void {
    setExportErrorMessage(undefined);
    databaseFile
      .shareFile()
      .catch((exportError) =>
        setExportErrorMessage(`Couldn’t export the file. ${describeError(exportError)}`),
      );
  }

  return (
    <SafeAreaView style={styles.screen}>
      <ScrollView contentContainerStyle={styles.content}>
        <EmptyState
          drawing={ERROR_DRAWING}
          title={title}
          message={`${describeError(error)} Nothing has been deleted.`}
        />
        <ErrorText message={exportErrorMessage} isCentered />
        <Button label="Try again" onPress={onRetry} />
        <Button label="Export data file" variant="plain" onPress={exportDatabase} />
      </ScrollView>
    </SafeAreaView>
  );
}

const useStyles = createStyles(({ colors }) => ({
  screen: { flex: 1, backgroundColor: colors.background },
  content: {
    flexGrow: 1,
    width: '100%',
    maxWidth: 480,
    alignSelf: 'center',
    gap: SPACING.sm,
    padding: SPACING.lg,
  },
}));
