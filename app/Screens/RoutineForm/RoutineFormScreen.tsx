import type { ReactNode } from 'react';
import { View } from 'react-native';

import { CategoryGrid } from '@Components/Base/CategoryGrid';
import { Banner } from '@Components/Feedback/Banner';
import { FormField } from '@Components/Form/FormField';
import { SaveFooter } from '@Components/Form/SaveFooter';
import { TextField } from '@Components/Form/TextField';
import { WeekdayChips } from '@Components/Form/WeekdayChips';
import { Screen } from '@Components/Layout/Screen';
import { ScreenScrollView } from '@Components/Layout/ScreenScrollView';
import { toggleItem } from '@Domain/Collections/toggleItem';
import type { ScreenProps } from '@Types/navigation';

import { IconField } from './Components/IconField';
import { ReminderFields } from './Components/ReminderFields';
import { TargetFields } from './Components/TargetFields';
import { useRoutineForm } from './hooks/useRoutineForm';
import { ROUTINE_TYPES } from './routineTypes';
import { styles } from './styles';

export function RoutineFormScreen({ route }: ScreenProps<'RoutineForm'>): ReactNode {
  const routineId = route.params?.routineId;
  const form = useRoutineForm(routineId);
  const { values, errors, updateValues, submitForm } = form;
  const { label, icon, color, titlePlaceholder } = ROUTINE_TYPES[values.type];
  const isNew = routineId === undefined;

  return (
    <Screen
      title={isNew ? 'New routine' : 'Edit routine'}
      dismissButton="close"
      captureButton="none"
      footer={<SaveFooter label="Save routine" errors={errors} onPress={submitForm} />}
    >
      <ScreenScrollView>
        {isNew ? (
          <CategoryGrid
            options={Object.values(ROUTINE_TYPES)}
            selectedValue={values.type}
            onSelect={(type) => updateValues({ type })}
          />
        ) : (
          <Banner
            icon={icon}
            color={color}
            title={label}
            message="Changes start today, or tomorrow if today is done. Past days keep their results."
          />
        )}
        <View style={styles.fieldRow}>
          <IconField
            icon={values.icon}
            color={color}
            onChange={(iconName) => updateValues({ icon: iconName })}
          />
          <View style={styles.growingField}>
            <TextField
              label="Name"
              placeholder={titlePlaceholder}
              value={values.title}
              errorMessage={errors.title}
              returnKeyType="done"
              onChangeText={(title) => updateValues({ title })}
            />
          </View>
        </View>
        <TargetFields {...form} />
        <FormField label="Days" errorMessage={errors.days}>
          <WeekdayChips
            selectedWeekdays={values.days}
            color={color}
            onPressWeekday={(weekday) => updateValues({ days: toggleItem(values.days, weekday) })}
          />
        </FormField>
        <ReminderFields
          time={values.reminderTime}
          onChange={(reminderTime) => updateValues({ reminderTime })}
        />
      </ScreenScrollView>
    </Screen>
  );
}
