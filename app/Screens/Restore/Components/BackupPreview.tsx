import { useMemo, type ReactNode } from 'react';
import { View } from 'react-native';

import { Button } from '@Components/Base/Button';
import { IconBadge } from '@Components/Base/IconBadge';
import { ListGroup } from '@Components/Base/ListGroup';
import { ListRow } from '@Components/Base/ListRow';
import { SectionHeader } from '@Components/Base/SectionHeader';
import { StatTiles } from '@Components/Feedback/StatTiles';
import { SwitchRow } from '@Components/Form/SwitchRow';
import { Screen } from '@Components/Layout/Screen';
import { ScreenScrollView } from '@Components/Layout/ScreenScrollView';
import { FailureBanner } from '@Components/Transfer/FailureBanner';
import { SPACING } from '@Constants/theme';
import { useRuntime } from '@Contexts/RuntimeContext';
import type { Backup } from '@Domain/Backup/backup';
import { summarizeRestore } from '@Domain/Backup/planRestore';
import { RECORD_LABELS } from '@Domain/Backup/recordLabels';
import { formatCount } from '@Domain/Text/formatCount';
import { formatNumber } from '@Domain/Text/formatNumber';
import { useHardwareBack } from '@Hooks/useHardwareBack';
import { useDateFormatter } from '@Hooks/useTime';
import type { TransferFailure } from '@Hooks/useTransfer';
import { previewRestore } from '@Store/restoreBackup';

interface BackupPreviewProps {
  backup: Backup;
  includesSettings: boolean;
  failure: TransferFailure | undefined;
  onIncludesSettingsChange: (includesSettings: boolean) => void;
  onBack: () => void;
  onConfirm: () => void;
}

function getConfirmLabel(restoredCount: number, includesSettings: boolean): string {
  if (restoredCount > 0) return `Restore ${formatCount(restoredCount, 'item')}`;
  return includesSettings ? 'Restore settings' : 'Nothing to restore';
}

export function BackupPreview({
  backup,
  includesSettings,
  failure,
  onIncludesSettingsChange,
  onBack,
  onConfirm,
}: BackupPreviewProps): ReactNode {
  const runtime = useRuntime();
  const { formatDateTime } = useDateFormatter();
  const { restoredCount, newerCount, identicalCount, typeCounts } = useMemo(
    () => summarizeRestore(previewRestore(runtime, backup)),
    [runtime, backup],
  );
  useHardwareBack(true, onBack);

  return (
    <Screen
      title="Backup"
      subtitle={formatDateTime(backup.exportedAt)}
      onDismiss={onBack}
      footer={
        <>
          <FailureBanner failure={failure} />
          <Button
            label={getConfirmLabel(restoredCount, includesSettings)}
            disabled={restoredCount === 0 && !includesSettings}
            onPress={onConfirm}
          />
        </>
      }
    >
      <ScreenScrollView gap={SPACING.md}>
        <StatTiles
          stats={[
            { label: 'To restore', value: restoredCount, color: 'accentText' },
            { label: 'Newer here', value: newerCount },
            { label: 'Unchanged', value: identicalCount },
          ]}
        />
        <View>
          <ListGroup>
            <SwitchRow
              title="Include settings"
              subtitle="Replaces the ones on this device"
              isOn={includesSettings}
              onChange={onIncludesSettingsChange}
            />
          </ListGroup>
          <SectionHeader title="To restore" />
          <ListGroup>
            {typeCounts.map(({ type, totalCount, restoredCount: restoredTypeCount }) => {
              const { label, icon, color } = RECORD_LABELS[type];
              return (
                <ListRow
                  key={type}
                  title={label}
                  value={`${formatNumber(restoredTypeCount)} of ${formatNumber(totalCount)}`}
                  valueColor={restoredTypeCount > 0 ? 'accentText' : undefined}
                  leading={<IconBadge icon={icon} color={color} size={34} />}
                />
              );
            })}
          </ListGroup>
        </View>
      </ScreenScrollView>
    </Screen>
  );
}
