import { useState, type ReactNode } from 'react';
import { ActivityIndicator } from 'react-native';

import { Icon } from '@Components/Base/Icon';
import { ListGroup } from '@Components/Base/ListGroup';
import { ListRow, type ListRowProps } from '@Components/Base/ListRow';
import { SectionHeader } from '@Components/Base/SectionHeader';
import { useRuntime } from '@Contexts/RuntimeContext';
import { useTheme } from '@Contexts/ThemeContext';
import { useAppNavigation } from '@Hooks/useAppNavigation';
import { useErrorToast } from '@Hooks/useErrorToast';
import type { SharedFile } from '@Services/Files/Files';
import { yieldToEventLoop } from '@Store/commitInBatches';
import { createBackupFile, createTaskCsvFile } from '@Store/exportFiles';
import type { StoreRuntime } from '@Store/storeRuntime';

interface ExportRowProps extends ListRowProps {
  createFile: (runtime: StoreRuntime) => SharedFile;
}

function ExportRow({ createFile, ...rowProps }: ExportRowProps): ReactNode {
  const runtime = useRuntime();
  const { colors } = useTheme();
  const showError = useErrorToast();
  const [isExporting, setIsExporting] = useState(false);

  async function exportFile(): Promise<void> {
    if (isExporting) return;
    setIsExporting(true);
    try {
      await yieldToEventLoop();
      runtime.events.emit('flushDrafts');
      await runtime.services.files.shareFile(createFile(runtime));
    } catch (error) {
      showError('Couldn’t export', error);
    }
    setIsExporting(false);
  }

  return (
    <ListRow
      {...rowProps}
      aria-busy={isExporting}
      trailing={
        isExporting ? (
          <ActivityIndicator color={colors.accentText} />
        ) : (
          <Icon name="share-outline" size={18} color="accentText" />
        )
      }
      onPress={() => void exportFile()}
    />
  );
}

/** The "Your data" section of Settings. */
export function DataSection(): ReactNode {
  const navigation = useAppNavigation();
  return (
    <>
      <SectionHeader title="Your data" />
      <ListGroup>
        <ListRow
          title="Import tasks"
          icon="download-outline"
          onPress={() => navigation.navigate('Import')}
        />
        <ExportRow
          title="Export a backup"
          subtitle="Everything in Daybraid, in one file"
          icon="archive-outline"
          createFile={createBackupFile}
        />
        <ExportRow
          title="Export tasks as CSV"
          subtitle="For a spreadsheet or another app"
          icon="grid-outline"
          createFile={createTaskCsvFile}
        />
        <ListRow
          title="Restore a backup"
          icon="refresh"
          onPress={() => navigation.navigate('Restore')}
        />
      </ListGroup>
    </>
  );
}
