import type { ReactNode } from 'react';

import { Button } from '@Components/Base/Button';
import { IconBadge } from '@Components/Base/IconBadge';
import { ListGroup } from '@Components/Base/ListGroup';
import { ListRow } from '@Components/Base/ListRow';
import type { Drawing } from '@Components/Feedback/Illustration';
import { Screen } from '@Components/Layout/Screen';
import { ScreenScrollView } from '@Components/Layout/ScreenScrollView';
import { FailureBanner } from '@Components/Transfer/FailureBanner';
import { TransferIntro } from '@Components/Transfer/TransferIntro';
import { useServices } from '@Contexts/RuntimeContext';
import { MAX_BACKUP_SIZE_MB, parseBackup, type Backup } from '@Domain/Backup/backup';
import { checkFileSize } from '@Domain/Import/textFile';
import { useTransfer } from '@Hooks/useTransfer';

const BACKUP_DRAWING: Drawing = {
  shapes: [
    'M36 62h80v48q0 10-10 10H46q-10 0-10-10z',
    'M35 42h82q6 0 6 6v10q0 6-6 6H35q-6 0-6-6V48q0-6 6-6z',
  ],
  accentLines: ['M76 105V79', 'M65 89l11-11 11 11'],
  badgeIcon: 'refresh',
};

export function FileStep({ onRead }: { onRead: (backup: Backup) => void }): ReactNode {
  const { files } = useServices();
  const { isRunning, failure, runOperation } = useTransfer();

  async function readBackup(): Promise<void> {
    const [file] = await files.pickFiles({ allowsMultiple: false });
    if (!file) return;
    checkFileSize(file.byteCount, MAX_BACKUP_SIZE_MB);
    onRead(parseBackup({ fileName: file.fileName, text: await file.readText() }));
  }

  return (
    <Screen
      title="Restore"
      footer={
        <>
          <FailureBanner failure={failure} />
          <Button
            label="Choose a backup"
            icon="folder-open"
            isLoading={isRunning}
            onPress={() => void runOperation('Couldn’t read the backup', readBackup)}
          />
        </>
      }
    >
      <ScreenScrollView>
        <TransferIntro
          drawing={BACKUP_DRAWING}
          title="Pick up where you left off"
          message="A backup is merged with what is already on this device."
        />
        <ListGroup>
          <ListRow
            title="Deleted items come back"
            subtitle="Tasks, projects, routines and their history"
            leading={<IconBadge icon="arrow-undo" color="accentText" size={34} />}
          />
          <ListRow
            title="Newer edits stay"
            subtitle="So does everything you added since"
            leading={<IconBadge icon="shield-checkmark" color="routine" size={34} />}
          />
          <ListRow
            title="You see the counts first"
            subtitle="Nothing changes until you confirm"
            leading={<IconBadge icon="eye" color="event" size={34} />}
          />
        </ListGroup>
      </ScreenScrollView>
    </Screen>
  );
}
