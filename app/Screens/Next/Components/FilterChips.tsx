import type { ReactNode } from 'react';
import { View } from 'react-native';

import { Chip } from '@Components/Base/Chip';
import { ChipRow } from '@Components/Base/ChipRow';
import type { ContextGroup } from '@Domain/Lists/nextActions';
import { formatDuration } from '@Domain/Time/formatDuration';

import { getGroupLabel, type NextFilter } from '../hooks/useNextActions';
import { styles } from '../styles';

interface FilterChipsProps {
  filter: NextFilter;
  groups: readonly ContextGroup[];
  selectedGroup: ContextGroup | undefined;
  onChange: (filter: NextFilter) => void;
}

export function FilterChips({
  filter,
  groups,
  selectedGroup,
  onChange,
}: FilterChipsProps): ReactNode {
  return (
    <View style={styles.filters}>
      <ChipRow isScrollable>
        {filter.availableMin !== undefined && (
          <Chip
            label={`Up to ${formatDuration(filter.availableMin)}`}
            accessibilityHint="Removes the time filter"
            trailingIcon="close"
            tint="accentText"
            onPress={() => onChange({ ...filter, availableMin: undefined })}
          />
        )}
        <Chip
          label="All"
          isSelected={selectedGroup === undefined}
          onPress={() => onChange({ ...filter, groupLabel: undefined })}
        />
        {groups.map((group) => {
          const groupLabel = getGroupLabel(group);
          const isSelected = group === selectedGroup;
          return (
            <Chip
              key={groupLabel}
              label={`${groupLabel} ${group.tasks.length}`}
              isSelected={isSelected}
              onPress={() =>
                onChange({ ...filter, groupLabel: isSelected ? undefined : groupLabel })
              }
            />
          );
        })}
      </ChipRow>
    </View>
  );
}
