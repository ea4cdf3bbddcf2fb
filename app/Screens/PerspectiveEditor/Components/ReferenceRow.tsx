import type { ReactNode } from 'react';

import { Icon } from '@Components/Base/Icon';
import { PropertyRow } from '@Components/Form/PropertyRow';
import { useFilterRecords } from '@Components/Perspectives/useMatchingTasks';
import { CATEGORIES } from '@Constants/categories';
import type { ColorToken } from '@Constants/theme';
import { listSelectedOptions, type FilterOption } from '@Domain/Perspectives/filterOptions';

import { ReferenceSheet, type ReferenceSheetProps } from './ReferenceSheet';

function getValueColor(selectedOptions: readonly FilterOption[]): ColorToken {
  if (selectedOptions.length === 0) return 'textSecondary';
  return selectedOptions.some((option) => option.isDeleted) ? 'danger' : 'accentText';
}

export function ReferenceRow(sheetProps: ReferenceSheetProps): ReactNode {
  const { type, filter } = sheetProps;
  const { label, icon, color } = CATEGORIES[type];
  const selectedOptions = listSelectedOptions(type, filter, useFilterRecords());
  return (
    <PropertyRow
      title={label}
      leading={<Icon name={icon} color={color} />}
      value={selectedOptions.map((option) => option.label).join(', ') || 'Any'}
      valueColor={getValueColor(selectedOptions)}
      sheet={<ReferenceSheet {...sheetProps} />}
    />
  );
}
