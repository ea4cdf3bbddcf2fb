import { useMemo, type ReactNode } from 'react';

import { Button } from '@Components/Base/Button';
import { IconBadge } from '@Components/Base/IconBadge';
import { ListGroup } from '@Components/Base/ListGroup';
import { OptionRow } from '@Components/Form/OptionRow';
import { SwitchRow } from '@Components/Form/SwitchRow';
import { GroupedList } from '@Components/Layout/GroupedList';
import { Screen } from '@Components/Layout/Screen';
import { CATEGORIES } from '@Constants/categories';
import { toggleItem } from '@Domain/Collections/toggleItem';
import { SOURCE_LABELS, type ImportedList } from '@Domain/Import/importedList';
import type { ImportSelection } from '@Domain/Import/planImport';
import { formatCount } from '@Domain/Text/formatCount';
import { useHardwareBack } from '@Hooks/useHardwareBack';

interface ListStepProps {
  selection: ImportSelection;
  onChange: (selection: ImportSelection) => void;
  onBack: () => void;
  onContinue: () => void;
}

interface ListOptionProps {
  list: ImportedList;
  isSelected: boolean;
  onPress: () => void;
}

function countCompletedTasks(lists: readonly ImportedList[]): number {
  return lists.flatMap((list) => list.tasks).filter((task) => task.isCompleted).length;
}

function describeList(list: ImportedList): string {
  if (list.tasks.length === 0) return 'Empty';
  const completedCount = countCompletedTasks([list]);
  const openText = formatCount(list.tasks.length - completedCount, 'open task');
  return completedCount === 0
    ? openText
    : `${openText} · ${formatCount(completedCount, 'completed', 'completed')}`;
}

function ListOption({ list, isSelected, onPress }: ListOptionProps): ReactNode {
  const { icon, color } = list.isUnfiled ? CATEGORIES.inbox : CATEGORIES.project;
  return (
    <OptionRow
      role="checkbox"
      title={list.title}
      subtitle={describeList(list)}
      isSelected={isSelected}
      leading={<IconBadge icon={icon} color={color} size={34} />}
      onPress={onPress}
    />
  );
}

export function ListStep({ selection, onChange, onBack, onContinue }: ListStepProps): ReactNode {
  const {
    content: { lists },
    selectedLists,
    includesCompleted,
  } = selection;
  const completedCount = useMemo(() => countCompletedTasks(lists), [lists]);
  const sourceLabels = new Set(lists.map((list) => SOURCE_LABELS[list.source]));
  const isAllSelected = selectedLists.length === lists.length;
  useHardwareBack(true, onBack);

  const sectionHeader = {
    title: 'Lists',
    detail: `${selectedLists.length} of ${lists.length}`,
    action: {
      label: isAllSelected ? 'Select none' : 'Select all',
      onPress: () => onChange({ ...selection, selectedLists: isAllSelected ? [] : lists }),
    },
  };
  const completedSwitch = (
    <ListGroup>
      <SwitchRow
        title="Include completed tasks"
        subtitle="They go to the Logbook"
        isOn={includesCompleted}
        onChange={(isOn) => onChange({ ...selection, includesCompleted: isOn })}
      />
    </ListGroup>
  );

  return (
    <Screen
      title="Choose lists"
      subtitle={`From ${[...sourceLabels].join(', ')}`}
      onDismiss={onBack}
      footer={
        <Button label="Preview import" disabled={selectedLists.length === 0} onPress={onContinue} />
      }
    >
      <GroupedList
        sections={[{ key: 'lists', header: sectionHeader, items: [...lists.entries()] }]}
        getItemKey={([listIndex]) => String(listIndex)}
        header={completedCount > 0 ? completedSwitch : undefined}
        renderItem={([, list]) => (
          <ListOption
            list={list}
            isSelected={selectedLists.includes(list)}
            onPress={() =>
              onChange({ ...selection, selectedLists: toggleItem(selectedLists, list) })
            }
          />
        )}
      />
    </Screen>
  );
}
