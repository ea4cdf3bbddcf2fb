import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { AppText } from '@Components/Base/AppText';
import { Button } from '@Components/Base/Button';
import { ListGroup } from '@Components/Base/ListGroup';
import { ListRow } from '@Components/Base/ListRow';
import { SectionHeader } from '@Components/Base/SectionHeader';
import { SwitchRow } from '@Components/Form/SwitchRow';
import { Screen } from '@Components/Layout/Screen';
import { ScreenScrollView } from '@Components/Layout/ScreenScrollView';
import { ConflictList } from '@Components/Sync/ConflictList';
import { SPACING } from '@Constants/theme';
import { useServices } from '@Contexts/RuntimeContext';
import { describeSyncStatus } from '@Domain/Sync/describeSyncStatus';
import { formatCount } from '@Domain/Text/formatCount';
import { useSyncStatus } from '@Hooks/useSyncStatus';
import { useDateFormatter } from '@Hooks/useTime';

import { StatusHeader } from './Components/StatusHeader';
import { useSyncActions } from './hooks/useSyncActions';

const LOCATION_TEXTS = {
  iCloud: {
    switchTitle: 'Sync with iCloud',
    footnote: 'Syncs your iPhones and iPads through your own iCloud. We never see your data.',
  },
  directory: {
    switchTitle: 'Sync through a folder',
    footnote:
      'Syncs your Android devices through a folder in your own cloud. We never see your data.',
  },
};

export function SyncScreen(): ReactNode {
  const status = useSyncStatus();
  const { formatDateTime } = useDateFormatter();
  const { locationKind } = useServices().syncTransport;
  const { setEnabled, setUpLocation, requestSync } = useSyncActions();
  const description = describeSyncStatus(status, locationKind);
  const isSetUp = status.isActive && status.failure !== 'directoryNotSelected';

  const primaryButton = description.setUpLabel ? (
    <Button label={description.setUpLabel} onPress={setUpLocation} />
  ) : (
    <Button label="Sync now" icon="sync" isLoading={status.isSyncing} onPress={requestSync} />
  );

  return (
    <Screen title="Sync" captureButton="header" footer={status.isActive && primaryButton}>
      <ScreenScrollView gap={0}>
        <StatusHeader description={description} />
        <ListGroup>
          <SwitchRow
            title={LOCATION_TEXTS[locationKind].switchTitle}
            icon="cloud-outline"
            isOn={status.isActive}
            onChange={setEnabled}
          />
          {isSetUp && (
            <ListRow
              title="Last synced"
              icon="time-outline"
              value={status.lastSyncedAt ? formatDateTime(status.lastSyncedAt) : 'Not yet'}
            />
          )}
          {isSetUp && (
            <ListRow
              title="Waiting to sync"
              icon="arrow-up-circle-outline"
              value={status.pendingCount ? formatCount(status.pendingCount, 'change') : 'Nothing'}
            />
          )}
          {isSetUp && locationKind === 'directory' && (
            <ListRow title="Change folder" icon="folder-outline" onPress={setUpLocation} />
          )}
        </ListGroup>
        <AppText variant="caption" color="textSecondary" style={styles.footnote}>
          {LOCATION_TEXTS[locationKind].footnote}
        </AppText>
        {status.conflictCount > 0 && (
          <>
            <SectionHeader title="Replaced edits" detail={String(status.conflictCount)} />
            <ConflictList conflictCount={status.conflictCount} />
          </>
        )}
      </ScreenScrollView>
    </Screen>
  );
}

const styles = StyleSheet.create({
  footnote: { marginTop: SPACING.md, paddingHorizontal: SPACING.xs },
});
