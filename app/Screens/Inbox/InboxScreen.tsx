import { useMemo, type ReactNode } from 'react';

import { CallToAction } from '@Components/Base/CallToAction';
import { ClarifyButton } from '@Components/Clarify/ClarifyButton';
import { CaptureArrow } from '@Components/Feedback/CaptureArrow';
import { INBOX_DRAWING } from '@Components/Feedback/drawings';
import { EmptyState } from '@Components/Feedback/EmptyState';
import { Screen } from '@Components/Layout/Screen';
import { SearchButton } from '@Components/Search/SearchButton';
import { TaskList } from '@Components/Tasks/TaskList';
import { selectTasksByStatus } from '@Domain/Tasks/selectTasksByStatus';
import { formatCount } from '@Domain/Text/formatCount';
import { useAppNavigation } from '@Hooks/useAppNavigation';
import { useRecords } from '@Hooks/useRecords';

import { styles } from './styles';

export function InboxScreen(): ReactNode {
  const navigation = useAppNavigation();
  const tasks = useRecords((records) => records.tasks);
  const inboxTasks = useMemo(() => selectTasksByStatus(tasks, 'inbox'), [tasks]);
  const isEmpty = inboxTasks.length === 0;

  return (
    <Screen
      title="Inbox"
      actions={<SearchButton />}
      subtitle={
        isEmpty ? 'Nothing to clarify' : `${formatCount(inboxTasks.length, 'item')} to clarify`
      }
    >
      <TaskList
        sections={[{ key: 'inbox', tasks: inboxTasks, rowOptions: { Accessory: ClarifyButton } }]}
        header={
          isEmpty ? undefined : (
            <CallToAction
              icon="funnel"
              title="Clarify Inbox"
              subtitle="Decide on one item at a time"
              style={styles.callToAction}
              onPress={() => navigation.navigate('Clarify')}
            />
          )
        }
        emptyState={
          <>
            <EmptyState
              drawing={INBOX_DRAWING}
              title="Inbox zero"
              message={'Everything has a place.\nCapture whatever comes to mind next.'}
            />
            <CaptureArrow />
          </>
        }
      />
    </Screen>
  );
}
