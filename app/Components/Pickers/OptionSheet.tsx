import { useState, type ReactNode } from 'react';

import { AppText } from '@Components/Base/AppText';
import { ListGroup } from '@Components/Base/ListGroup';
import { OptionRow } from '@Components/Form/OptionRow';
import { TextField } from '@Components/Form/TextField';
import { SheetHeader } from '@Components/Overlays/SheetHeader';
import type { IconName } from '@Constants/icons';
import type { ColorToken } from '@Constants/theme';
import { useSheet } from '@Contexts/SheetContext';
import { normalizeSearchText } from '@Domain/Text/normalizeSearchText';

const MIN_SEARCHABLE_OPTION_COUNT = 12;
const MAX_VISIBLE_OPTION_COUNT = 30;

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
  const [query, setQuery] = useState('');
  const searchText = normalizeSearchText(query.trim());
  const matches = options.filter((option) =>
    normalizeSearchText(option.label).includes(searchText),
  );
  const hiddenCount = matches.length - MAX_VISIBLE_OPTION_COUNT;

  function selectValue(value: Value): void {
    closeSheet();
    onSelect(value);
  }

  return (
    <>
      <SheetHeader title={title} subtitle={subtitle} />
      {options.length >= MIN_SEARCHABLE_OPTION_COUNT && (
        <TextField label="Search" value={query} onChangeText={setQuery} />
      )}
      <ListGroup>
        {matches
          .slice(0, MAX_VISIBLE_OPTION_COUNT)
          .map(({ value, label, description, icon, color }, index) => (
            <OptionRow
              key={index}
              title={label}
              subtitle={description}
              icon={icon}
              iconColor={color}
              isSelected={value === selectedValue}
              onPress={() => selectValue(value)}
            />
          ))}
      </ListGroup>
      {(matches.length === 0 || hiddenCount > 0) && (
        <AppText variant="caption" color="textSecondary" isCentered>
          {hiddenCount > 0 ? `Search to find ${hiddenCount} more.` : 'Nothing matches your search.'}
        </AppText>
      )}
    </>
  );
}
