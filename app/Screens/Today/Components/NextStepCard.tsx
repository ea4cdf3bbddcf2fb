import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@Components/Base/AppText';
import { Card } from '@Components/Base/Card';
import { Icon } from '@Components/Base/Icon';
import { IconBadge } from '@Components/Base/IconBadge';
import { ListRow } from '@Components/Base/ListRow';
import { CaptureSheet } from '@Components/Capture/CaptureSheet';
import { TaskRow } from '@Components/Tasks/TaskRow';
import { SPACING } from '@Constants/theme';
import { useSheet } from '@Contexts/SheetContext';
import { selectFirstNextAction } from '@Domain/Tasks/availability';
import { countTasksByStatus } from '@Domain/Tasks/selectTasksByStatus';
import { formatCount } from '@Domain/Text/formatCount';
import { useAppNavigation } from '@Hooks/useAppNavigation';
import { useRecords } from '@Hooks/useRecords';
import { useToday } from '@Hooks/useTime';

function NextStepRow(): ReactNode {
  const navigation = useAppNavigation();
  const { showSheet } = useSheet();
  const today = useToday();
  const nextAction = useRecords((records) => selectFirstNextAction(records, today));
  const inboxCount = useRecords((records) => countTasksByStatus(records.tasks, 'inbox'));

  if (nextAction) return <TaskRow task={nextAction} />;
  if (inboxCount > 0) {
    return (
      <ListRow
        title="Clarify your Inbox"
        subtitle={`${formatCount(inboxCount, 'item')} to decide on`}
        leading={<IconBadge icon="file-tray" color="accentText" />}
        onPress={() => navigation.navigate('Clarify')}
      />
    );
  }
  return (
    <ListRow
      title="Capture what’s on your mind"
      subtitle="You can decide what it is later"
      leading={<IconBadge icon="create" color="accentText" />}
      onPress={() => showSheet(<CaptureSheet />)}
    />
  );
}

export function NextStepCard(): ReactNode {
  return (
    <Card tint="accentText" style={styles.card}>
      <View style={styles.heading}>
        <Icon name="flash" size={14} color="accentText" />
        <AppText role="heading" variant="captionStrong" color="accentText">
          Your next step
        </AppText>
      </View>
      <NextStepRow />
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { paddingHorizontal: 0, paddingTop: SPACING.md, paddingBottom: SPACING.xs },
  heading: { flexDirection: 'row', alignItems: 'center', gap: 6, paddingHorizontal: 14 },
});
