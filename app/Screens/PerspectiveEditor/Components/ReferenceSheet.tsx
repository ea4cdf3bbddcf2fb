import { useState, type ReactNode } from 'react';

import { AppText } from '@Components/Base/AppText';
import { Button } from '@Components/Base/Button';
import { OptionRow } from '@Components/Form/OptionRow';
import { SheetHeader } from '@Components/Overlays/SheetHeader';
import { useFilterRecords, useMatchingTasks } from '@Components/Perspectives/useMatchingTasks';
import { SearchableList } from '@Components/Pickers/SearchableList';
import { CATEGORIES } from '@Constants/categories';
import { useSheet } from '@Contexts/SheetContext';
import { toggleItem } from '@Domain/Collections/toggleItem';
import { describeMatchCount } from '@Domain/Perspectives/describeFilter';
import { listFilterOptions, type ReferenceType } from '@Domain/Perspectives/filterOptions';
import type { PerspectiveFilter } from '@Domain/Perspectives/perspective';

export interface ReferenceSheetProps {
  type: ReferenceType;
  filter: PerspectiveFilter;
  onChange: (patch: Partial<PerspectiveFilter>) => void;
}

/** A multiple choice of the contexts, projects or areas of a filter. */
export function ReferenceSheet({
  type,
  filter: initialFilter,
  onChange,
}: ReferenceSheetProps): ReactNode {
  const { closeSheet } = useSheet();
  const [filter, setFilter] = useState(initialFilter);
  const matchingTasks = useMatchingTasks(filter);
  const options = listFilterOptions(type, initialFilter, useFilterRecords());
  const field = `${type}Ids` as const;

  function toggleOption(id: string): void {
    const patch = { [field]: toggleItem(filter[field], id) };
    setFilter({ ...filter, ...patch });
    onChange(patch);
  }

  return (
    <>
      <SheetHeader
        title={`${CATEGORIES[type].label}s`}
        subtitle={describeMatchCount(matchingTasks.length)}
      />
      {options.length === 0 ? (
        <AppText color="textSecondary">You have no {type}s yet. Add one from Browse.</AppText>
      ) : (
        <SearchableList
          items={options}
          getLabel={(option) => option.label}
          renderItem={({ id, label, isDeleted }) => (
            <OptionRow
              key={id}
              role="checkbox"
              title={label}
              titleColor={isDeleted ? 'danger' : undefined}
              isSelected={filter[field].includes(id)}
              onPress={() => toggleOption(id)}
            />
          )}
        />
      )}
      <Button label="Done" onPress={closeSheet} />
    </>
  );
}
