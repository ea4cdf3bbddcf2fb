import type { ReactNode } from 'react';

import { CATEGORIES } from '@Constants/categories';
import { OPEN_TASK_STATUSES, type OpenTaskStatus } from '@Domain/Tasks/task';

import { OptionSheet } from './OptionSheet';

const STATUS_OPTIONS = OPEN_TASK_STATUSES.map((status) => ({
  ...CATEGORIES[status],
  value: status,
}));

interface StatusSheetProps {
  selectedStatus?: OpenTaskStatus;
  onSelect: (status: OpenTaskStatus) => void;
}

export function StatusSheet({ selectedStatus, onSelect }: StatusSheetProps): ReactNode {
  return (
    <OptionSheet
      title="Status"
      options={STATUS_OPTIONS}
      selectedValue={selectedStatus}
      onSelect={onSelect}
    />
  );
}
