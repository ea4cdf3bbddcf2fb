import type { ReactNode } from 'react';

import { ColorSwatches } from '@Components/Form/ColorSwatches';
import { FormField } from '@Components/Form/FormField';
import { useTheme } from '@Contexts/ThemeContext';
import { CLASS_COLORS } from '@Domain/Classes/classColors';

import type { ClassFieldsProps } from '../hooks/useClassForm';

export function ClassColorField({ draft, updateDraft }: ClassFieldsProps): ReactNode {
  const { colors } = useTheme();
  return (
    <FormField label="Color">
      <ColorSwatches
        label="Color"
        options={CLASS_COLORS.map(({ name, label, token }) => ({
          value: name,
          label,
          color: colors[token],
        }))}
        selectedValue={draft.color}
        onSelect={(color) => updateDraft({ color })}
      />
    </FormField>
  );
}
