import type { ReactNode } from 'react';

import { Button } from '@Components/Base/Button';
import { ListGroup } from '@Components/Base/ListGroup';
import { FormField } from '@Components/Form/FormField';
import { SaveFooter } from '@Components/Form/SaveFooter';
import { TextField } from '@Components/Form/TextField';
import { TimeRow } from '@Components/Form/TimeRow';
import { WeekdayChips } from '@Components/Form/WeekdayChips';
import { Screen } from '@Components/Layout/Screen';
import { ScreenScrollView } from '@Components/Layout/ScreenScrollView';
import { getClassColorToken } from '@Domain/Classes/classColors';
import { createStartTimePatch } from '@Domain/Classes/classDraft';
import { toggleItem } from '@Domain/Collections/toggleItem';
import type { ScreenProps } from '@Types/navigation';

import { CanceledDates } from './Components/CanceledDates';
import { ClassColorField } from './Components/ClassColorField';
import { TermFields } from './Components/TermFields';
import { useClassForm } from './hooks/useClassForm';

export function ClassFormScreen({ route }: ScreenProps<'ClassForm'>): ReactNode {
  const { fields, isEditing, submitClass, removeClass } = useClassForm(route.params);
  const { draft, errors, updateDraft } = fields;
  return (
    <Screen
      title={isEditing ? 'Edit class' : 'New class'}
      dismissButton="close"
      captureButton="none"
      footer={<SaveFooter label="Save class" errors={errors} onPress={submitClass} />}
    >
      <ScreenScrollView>
        <TextField
          label="Class name"
          placeholder="For example, Organic chemistry"
          autoFocus={!isEditing}
          value={draft.title}
          errorMessage={errors.title}
          onChangeText={(title) => updateDraft({ title })}
        />
        <FormField label="Days" errorMessage={errors.weekdays}>
          <WeekdayChips
            selectedWeekdays={draft.weekdays}
            color={getClassColorToken(draft.color)}
            onPressWeekday={(weekday) =>
              updateDraft({ weekdays: toggleItem(draft.weekdays, weekday) })
            }
          />
        </FormField>
        <FormField label="Time" errorMessage={errors.end}>
          <ListGroup>
            <TimeRow
              title="Starts"
              icon="time-outline"
              time={draft.start}
              onChange={(start) => updateDraft(createStartTimePatch(draft, start))}
            />
            <TimeRow
              title="Ends"
              icon="stop-circle-outline"
              time={draft.end}
              onChange={(end) => updateDraft({ end })}
            />
          </ListGroup>
        </FormField>
        <TextField
          label="Room"
          placeholder="Optional"
          value={draft.location}
          errorMessage={errors.location}
          onChangeText={(location) => updateDraft({ location })}
        />
        <ClassColorField {...fields} />
        <TermFields {...fields} />
        <CanceledDates {...fields} />
        {isEditing && <Button label="Delete class" variant="destructive" onPress={removeClass} />}
      </ScreenScrollView>
    </Screen>
  );
}
