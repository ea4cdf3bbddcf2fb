import { useRef, type ReactNode } from 'react';
import type { TextInput } from 'react-native';

import { Button } from '@Components/Base/Button';
import { CategoryGrid } from '@Components/Base/CategoryGrid';
import { ListGroup } from '@Components/Base/ListGroup';
import { DateRow } from '@Components/Form/DateRow';
import { FormField } from '@Components/Form/FormField';
import { PropertyRow } from '@Components/Form/PropertyRow';
import { TextField } from '@Components/Form/TextField';
import { Screen } from '@Components/Layout/Screen';
import { ScreenScrollView } from '@Components/Layout/ScreenScrollView';
import { AreaSheet } from '@Components/Pickers/AreaSheet';
import {
  ACTION_ORDER_OPTIONS,
  getActionOrderOption,
} from '@Components/Projects/actionOrderOptions';
import { getArea } from '@Domain/Areas/getTaskArea';
import { useRecords } from '@Hooks/useRecords';
import type { ScreenProps } from '@Types/navigation';

import { useProjectForm } from './hooks/useProjectForm';

export function ProjectFormScreen({ route, navigation }: ScreenProps<'ProjectForm'>): ReactNode {
  const firstActionRef = useRef<TextInput>(null);
  const { draft, titleError, updateDraft, submitDraft } = useProjectForm(
    route.params?.areaId,
    (projectId) => navigation.replace('ProjectDetail', { projectId }),
  );
  const area = useRecords((records) => getArea(draft.areaId, records.areas));

  return (
    <Screen
      title="New project"
      dismissButton="close"
      footer={<Button label="Create project" onPress={submitDraft} />}
    >
      <ScreenScrollView>
        <TextField
          autoFocus
          label="Name"
          placeholder="What does done look like?"
          value={draft.title}
          errorMessage={titleError}
          returnKeyType="next"
          submitBehavior="submit"
          onChangeText={(title) => updateDraft({ title })}
          onSubmitEditing={() => firstActionRef.current?.focus()}
        />
        <TextField
          ref={firstActionRef}
          label="Next action"
          placeholder="The first step, if you know it"
          value={draft.firstAction}
          returnKeyType="done"
          onChangeText={(firstAction) => updateDraft({ firstAction })}
        />
        <ListGroup>
          <PropertyRow
            title="Area"
            icon="layers-outline"
            value={area?.title}
            sheet={
              <AreaSheet selectedAreaId={area?.id} onSelect={(areaId) => updateDraft({ areaId })} />
            }
          />
          <DateRow
            title="Due"
            icon="alert-circle-outline"
            date={draft.due}
            onChange={(due) => updateDraft({ due })}
            onClear={() => updateDraft({ due: undefined })}
          />
        </ListGroup>
        <FormField label="Order of actions">
          <CategoryGrid
            options={ACTION_ORDER_OPTIONS}
            selectedValue={getActionOrderOption(draft.isSequential).value}
            onSelect={(value) => updateDraft({ isSequential: value === 'sequential' })}
          />
        </FormField>
      </ScreenScrollView>
    </Screen>
  );
}
