import type { ReactNode } from 'react';

import { AppText } from '@Components/Base/AppText';
import { Button } from '@Components/Base/Button';
import { Icon } from '@Components/Base/Icon';
import { IconButton } from '@Components/Base/IconButton';
import { ListGroup } from '@Components/Base/ListGroup';
import { FormField } from '@Components/Form/FormField';
import { SwitchRow } from '@Components/Form/SwitchRow';
import { TextField } from '@Components/Form/TextField';
import { Screen } from '@Components/Layout/Screen';
import { ScreenScrollView } from '@Components/Layout/ScreenScrollView';
import { useMatchingTasks } from '@Components/Perspectives/useMatchingTasks';
import { describeMatchCount } from '@Domain/Perspectives/describeFilter';
import { REFERENCE_TYPES } from '@Domain/Perspectives/filterOptions';
import { formatDuration } from '@Domain/Time/formatDuration';
import type { ScreenProps } from '@Types/navigation';

import { LimitField } from './Components/LimitField';
import { MatchPreview } from './Components/MatchPreview';
import { ReferenceRow } from './Components/ReferenceRow';
import { usePerspectiveForm } from './hooks/usePerspectiveForm';

const DUE_DAY_COUNTS = [0, 1, 3, 7, 14, 30];
const MAX_ESTIMATES_MIN = [5, 15, 30, 45, 60, 120];

function formatDueDayCount(dayCount: number): string {
  return ['Today', 'Tomorrow'][dayCount] ?? `${dayCount} days`;
}

export function PerspectiveEditorScreen({ route }: ScreenProps<'PerspectiveEditor'>): ReactNode {
  const perspectiveId = route.params?.perspectiveId;
  const { filter, updateFilter, nameInputRef, ...form } = usePerspectiveForm(perspectiveId);
  const matchingTasks = useMatchingTasks(filter);

  return (
    <Screen
      title={perspectiveId === undefined ? 'New perspective' : 'Edit perspective'}
      captureButton="none"
      dismissButton="close"
      actions={
        perspectiveId !== undefined && (
          <IconButton
            icon="trash-outline"
            label="Delete perspective"
            color="danger"
            onPress={form.submitDeletion}
          />
        )
      }
      footer={
        <>
          <AppText aria-live="polite" variant="captionStrong" color="accentText" isCentered>
            {describeMatchCount(matchingTasks.length)}
          </AppText>
          <Button label="Save perspective" onPress={form.submitForm} />
        </>
      }
    >
      <ScreenScrollView>
        <TextField
          ref={nameInputRef}
          label="Name"
          placeholder="Quick wins, This week…"
          value={form.name}
          errorMessage={form.nameError}
          returnKeyType="done"
          onChangeText={form.setName}
        />
        <FormField label="Show tasks in">
          <ListGroup>
            {REFERENCE_TYPES.map((type) => (
              <ReferenceRow key={type} type={type} filter={filter} onChange={updateFilter} />
            ))}
            <SwitchRow
              title="Flagged only"
              leading={<Icon name="flag" color="warning" />}
              isOn={filter.flagged === true}
              onChange={(isOn) => updateFilter({ flagged: isOn || undefined })}
            />
          </ListGroup>
        </FormField>
        <LimitField
          label="Due within"
          limits={DUE_DAY_COUNTS}
          formatLimit={formatDueDayCount}
          selectedLimit={filter.dueWithinDays}
          onSelect={(dueWithinDays) => updateFilter({ dueWithinDays })}
        />
        <LimitField
          label="Takes at most"
          limits={MAX_ESTIMATES_MIN}
          formatLimit={formatDuration}
          selectedLimit={filter.maxEstimate}
          onSelect={(maxEstimate) => updateFilter({ maxEstimate })}
        />
        <MatchPreview tasks={matchingTasks} />
      </ScreenScrollView>
    </Screen>
  );
}
