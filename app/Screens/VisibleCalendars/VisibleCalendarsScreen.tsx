import type { ReactNode } from 'react';
import { ActivityIndicator } from 'react-native';

import { AppText } from '@Components/Base/AppText';
import { Icon } from '@Components/Base/Icon';
import { ListGroup } from '@Components/Base/ListGroup';
import { CalendarAccessBanner } from '@Components/Calendar/CalendarAccessBanner';
import { CALENDAR_DRAWING } from '@Components/Feedback/drawings';
import { EmptyState } from '@Components/Feedback/EmptyState';
import { SwitchRow } from '@Components/Form/SwitchRow';
import { Screen } from '@Components/Layout/Screen';
import { ScreenScrollView } from '@Components/Layout/ScreenScrollView';
import { toggleItem } from '@Domain/Collections/toggleItem';
import { useCalendars } from '@Hooks/useCalendars';
import { useSettings, useSettingsUpdater } from '@Hooks/useSettings';

export function VisibleCalendarsScreen(): ReactNode {
  const { status, calendars } = useCalendars();
  const { hiddenCalendarIds } = useSettings();
  const updateSettings = useSettingsUpdater();
  return (
    <Screen title="Calendars" captureButton="header">
      <ScreenScrollView>
        <CalendarAccessBanner status={status} />
        {status === 'loading' && <ActivityIndicator aria-label="Reading your calendars" />}
        {status !== 'loading' && calendars.length === 0 && (
          <EmptyState
            drawing={{ ...CALENDAR_DRAWING, badgeIcon: 'eye' }}
            title="No calendars to show"
            message="Your calendars appear here once Daybraid can read them."
          />
        )}
        {calendars.length > 0 && (
          <>
            <ListGroup>
              {calendars.map(({ id, title, accountName, color }) => (
                <SwitchRow
                  key={id}
                  title={title}
                  subtitle={accountName}
                  leading={<Icon name="calendar-clear" color="event" customColor={color} />}
                  isOn={!hiddenCalendarIds.includes(id)}
                  onChange={() =>
                    updateSettings({ hiddenCalendarIds: toggleItem(hiddenCalendarIds, id) })
                  }
                />
              ))}
            </ListGroup>
            <AppText variant="caption" color="textSecondary">
              Events of a hidden calendar are not shown and do not count as busy time.
            </AppText>
          </>
        )}
      </ScreenScrollView>
    </Screen>
  );
}
