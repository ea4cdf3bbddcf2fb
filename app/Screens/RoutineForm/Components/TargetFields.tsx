import type { ReactNode } from 'react';
import { View } from 'react-native';

import { TextField } from '@Components/Form/TextField';
import { hasTarget } from '@Domain/Routines/routine';

import type { RoutineForm } from '../hooks/useRoutineForm';
import { styles } from '../styles';

/** Renders nothing for a type without a target. */
export function TargetFields({ values, errors, updateValues }: RoutineForm): ReactNode {
  function renderField(
    name: 'target' | 'unit' | 'increment',
    label: string,
    placeholder?: string,
  ): ReactNode {
    return (
      <TextField
        label={label}
        placeholder={placeholder}
        inputMode={name === 'unit' ? 'text' : 'decimal'}
        autoCapitalize="none"
        value={values[name]}
        errorMessage={errors[name]}
        onChangeText={(text) => updateValues({ [name]: text })}
      />
    );
  }

  if (!hasTarget(values.type)) return null;
  if (values.type === 'duration') return renderField('target', 'Minutes a day', 'e.g. 20');
  return (
    <>
      <View style={styles.fieldRow}>
        <View style={styles.growingField}>{renderField('target', 'Daily target', 'e.g. 8')}</View>
        <View style={styles.growingField}>{renderField('unit', 'Unit', 'e.g. glasses')}</View>
      </View>
      {renderField('increment', 'Each tap adds')}
    </>
  );
}
