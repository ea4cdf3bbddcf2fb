import type { ReactNode } from 'react';

import { ListGroup } from '@Components/Base/ListGroup';
import { ListRow } from '@Components/Base/ListRow';
import { SectionHeader } from '@Components/Base/SectionHeader';
import { FocusSettingsSection } from '@Components/Focus/FocusSettingsSection';
import { Screen } from '@Components/Layout/Screen';
import { ScreenScrollView } from '@Components/Layout/ScreenScrollView';
import { NotificationSection } from '@Components/Notifications/NotificationSection';
import { PlanningHoursFields } from '@Components/Planning/PlanningHoursFields';
import { SubscriptionSection } from '@Components/Subscription/SubscriptionSection';
import { SyncRow } from '@Components/Sync/SyncRow';
import { DataSection } from '@Components/Transfer/DataSection';
import type { ScreenProps } from '@Types/navigation';

import { AppearanceSection } from './Components/AppearanceSection';
import { TasksSection } from './Components/TasksSection';

export function SettingsScreen({ navigation }: ScreenProps<'Settings'>): ReactNode {
  return (
    <Screen title="Settings" captureButton="header">
      <ScreenScrollView gap={0}>
        <SubscriptionSection />
        <AppearanceSection />
        <NotificationSection />
        <TasksSection />
        <SectionHeader title="Plan Your Day" />
        <PlanningHoursFields />
        <FocusSettingsSection />
        <SectionHeader title="Calendar" />
        <ListGroup>
          <ListRow
            title="Visible calendars"
            icon="calendar-outline"
            onPress={() => navigation.navigate('VisibleCalendars')}
          />
        </ListGroup>
        <SectionHeader title="Other devices" />
        <ListGroup>
          <SyncRow />
        </ListGroup>
        <DataSection />
        <SectionHeader title="Daybraid" />
        <ListGroup>
          <ListRow
            title="About and privacy"
            icon="information-circle-outline"
            onPress={() => navigation.navigate('About')}
          />
        </ListGroup>
      </ScreenScrollView>
    </Screen>
  );
}
