import type { ReactNode } from 'react';

import { Button } from '@Components/Base/Button';
import { IconBadge } from '@Components/Base/IconBadge';
import { ListGroup } from '@Components/Base/ListGroup';
import { ListRow } from '@Components/Base/ListRow';
import { FooterBanner } from '@Components/Feedback/FooterBanner';
import type { Drawing } from '@Components/Feedback/Illustration';
import { Screen } from '@Components/Layout/Screen';
import { ScreenScrollView } from '@Components/Layout/ScreenScrollView';
import { FailureBanner } from '@Components/Transfer/FailureBanner';
import { TransferIntro } from '@Components/Transfer/TransferIntro';
import type { Category } from '@Constants/categories';
import { useServices } from '@Contexts/RuntimeContext';
import { SOURCE_LABELS, type ImportContent } from '@Domain/Import/importedList';

import { useImportSources } from '../hooks/useImportSources';

const IMPORT_DRAWING: Drawing = {
  shapes: [
    'M54 30h40q8 0 8 8v62H46V38q0-8 8-8z',
    'M28 88h26q3 0 4 3l2 5q1 3 4 3h22q3 0 4-3l2-5q1-3 4-3h26v26q0 8-8 8H36q-8 0-8-8z',
  ],
  lines: ['M75 51h14', 'M75 71h14'],
  accentLines: ['M56 51l4 4 7-8', 'M56 71l4 4 7-8'],
  badgeIcon: 'arrow-down',
};

const FILE_FORMATS: readonly (Category & { description: string })[] = [
  {
    label: SOURCE_LABELS.todoist,
    description: 'The CSV files of your projects',
    icon: 'layers',
    color: 'danger',
  },
  {
    label: SOURCE_LABELS.tickTick,
    description: 'The CSV backup from its web app',
    icon: 'checkmark-circle',
    color: 'warning',
  },
  {
    label: SOURCE_LABELS.googleTasks,
    description: 'Tasks.json from Google Takeout',
    icon: 'checkbox',
    color: 'event',
  },
  {
    label: SOURCE_LABELS.omniFocus,
    description: 'A CSV export from its Mac app',
    icon: 'list',
    color: 'classEntry',
  },
  {
    label: 'Other apps',
    description: 'iCalendar tasks (.ics) or a Daybraid CSV',
    icon: 'document-text',
    color: 'routine',
  },
];

export function SourceStep({ onRead }: { onRead: (content: ImportContent) => void }): ReactNode {
  const { deviceReminders, system } = useServices();
  const sources = useImportSources(onRead);
  return (
    <Screen
      title="Import"
      footer={
        <>
          <FailureBanner failure={sources.failure} />
          {sources.isPermissionDenied && (
            <FooterBanner
              icon="lock-closed"
              title="Reminders access is off"
              message="Allow it, then try again."
              action={{ label: 'Open Settings', onPress: () => void system.openAppSettings() }}
            />
          )}
          {deviceReminders.isAvailable && (
            <Button
              label="Import from Reminders"
              icon="list-circle"
              isLoading={sources.isReadingReminders}
              onPress={sources.openReminders}
            />
          )}
          <Button
            label="Choose a file"
            icon="folder-open"
            variant={deviceReminders.isAvailable ? 'secondary' : 'primary'}
            isLoading={sources.isReadingFiles}
            onPress={sources.openFiles}
          />
        </>
      }
    >
      <ScreenScrollView>
        <TransferIntro
          drawing={IMPORT_DRAWING}
          title="Bring your tasks along"
          message="Each list becomes a project. You see a preview before anything is added."
        />
        <ListGroup>
          {FILE_FORMATS.map(({ label, description, icon, color }) => (
            <ListRow
              key={label}
              title={label}
              subtitle={description}
              leading={<IconBadge icon={icon} color={color} size={34} />}

              onPress={sources.openFiles}
            />
          ))}
        </ListGroup>
      </ScreenScrollView>
    </Screen>
  );
}
