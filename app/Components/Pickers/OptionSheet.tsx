import type { ReactNode } from 'react';

import { OptionRow } from '@Components/Form/OptionRow';
import { SheetHeader } from '@Components/Overlays/SheetHeader';
import type { IconName } from '@Constants/icons';
import type { ColorToken } from '@Constants/theme';
import { useSheet } from '@Contexts/SheetContext';

import { SearchableList } from './SearchableList';

export interface Option<Value> {
  value: Value;
  label: string;
  description?: string;
  icon?: IconName;
  color?: ColorToken;
}

interface OptionSheetProps<Value> {
  title: string;
  subtitle?: string;
  options: readonly Option<Value>[];
  selectedValue?: Value;
  onSelect: (value: Value) => void;
}

/** A single choice. A long list gets a search field. */
export function OptionSheet<Value>({
  title,
  subtitle,
  options,
  selectedValue,
  onSelect,
}: OptionSheetProps<Value>): ReactNode {
  const { closeSheet } = useSheet();

  function selectValue(value: Value): void {
    closeSheet();
    onSelect(value);
  }

  return (
    <>
      <SheetHeader title={title} subtitle={subtitle} />
      <SearchableList
        items={options}
        getLabel={(option) => option.label}
        renderItem={({ value, label, description, icon, color }, index) => (
          <OptionRow
            key={index}
            title={label}
            subtitle={description}
            icon={icon}
            iconColor={color}
            isSelected={value === selectedValue}
            onPress={() => selectValue(value)}
          />
        )}
      />
    </>
  );
}
