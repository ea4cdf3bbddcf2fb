import { useFocusEffect } from '@react-navigation/native';
import { useCallback, useState, type ReactNode } from 'react';

import { useRuntime } from '@Contexts/RuntimeContext';
import { acknowledgeCorruptRows, countCorruptRows } from '@Database/corruptRowQueries';
import { formatCount } from '@Domain/Text/formatCount';
import { useErrorToast } from '@Hooks/useErrorToast';

import { Banner } from './Banner';

/** Reports the rows that queries have skipped. Any screen can find one, so it counts on focus. */
export function CorruptRowBanner(): ReactNode {
  const { database } = useRuntime();
  const showError = useErrorToast();
  const [rowCount, setRowCount] = useState(0);
  useFocusEffect(
    useCallback(() => setRowCount(countCorruptRows(database).unacknowledgedCount), [database]),
  );

  function dismissBanner(): void {
    try {
      acknowledgeCorruptRows(database);
      setRowCount(0);
    } catch (error) {
      showError('Couldn’t save', error);
    }
  }

  if (rowCount === 0) return null;
  return (
    <Banner
      icon="alert-circle"
      title={`Couldn’t read ${formatCount(rowCount, 'saved item')}`}
      message="Synced items come back on their own. Otherwise, restore a backup in Settings."
      onDismiss={dismissBanner}
    />
  );
}
