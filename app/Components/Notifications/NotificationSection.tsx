import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { ListGroup } from '@Components/Base/ListGroup';
import { SectionHeader } from '@Components/Base/SectionHeader';
import { SwitchRow } from '@Components/Form/SwitchRow';
import { TimeRow } from '@Components/Form/TimeRow';
import { SPACING } from '@Constants/theme';
import { formatWeekday } from '@Domain/Time/dateFormatter';
import { useSettings, useSettingsUpdater } from '@Hooks/useSettings';

import { NotificationAccessBanner } from './NotificationAccessBanner';

export function NotificationSection(): ReactNode {
  const settings = useSettings();
  const updateSettings = useSettingsUpdater();
  return (
    <>
      <SectionHeader title="Notifications" />
      <View style={styles.content}>
        <NotificationAccessBanner />
        <ListGroup>
          <SwitchRow
            title="Morning digest"
            subtitle="What’s planned, or your next action"
            icon="sunny-outline"
            isOn={settings.isDigestEnabled}
            onChange={(isDigestEnabled) => updateSettings({ isDigestEnabled })}
          />
          {settings.isDigestEnabled && (
            <TimeRow
              title="Digest time"
              icon="time-outline"
              time={settings.digestTime}
              onChange={(digestTime) => updateSettings({ digestTime })}
            />
          )}
          <SwitchRow
            title="Weekly review reminder"
            subtitle={`Every ${formatWeekday(settings.reviewWeekday)}`}
            icon="checkmark-done-outline"
            isOn={settings.isReviewReminderEnabled}
            onChange={(isReviewReminderEnabled) => updateSettings({ isReviewReminderEnabled })}
          />
          {settings.isReviewReminderEnabled && (
            <TimeRow
              title="Review time"
              icon="time-outline"
              time={settings.reviewReminderTime}
              onChange={(reviewReminderTime) => updateSettings({ reviewReminderTime })}
            />
          )}
        </ListGroup>
      </View>
    </>
  );
}

const styles = StyleSheet.create({ content: { gap: SPACING.sm } });
