import type { ReactNode } from 'react';

import { resolveIconName } from '@Components/Base/Icon';
import { IconBadge } from '@Components/Base/IconBadge';
import { Touchable } from '@Components/Base/Touchable';
import { FormField } from '@Components/Form/FormField';
import { IconGrid } from '@Components/Form/IconGrid';
import { SheetHeader } from '@Components/Overlays/SheetHeader';
import type { ColorToken } from '@Constants/theme';
import { useSheet } from '@Contexts/SheetContext';

import { ROUTINE_ICONS } from '../routineIcons';

interface IconFieldProps {
  icon: string;
  color: ColorToken;
  onChange: (icon: string) => void;
}

function IconSheet({ icon, onChange }: Omit<IconFieldProps, 'color'>): ReactNode {
  const { closeSheet } = useSheet();

  function selectIcon(selectedIcon: string): void {
    closeSheet();
    onChange(selectedIcon);
  }

  return (
    <>
      <SheetHeader title="Icon" />
      <IconGrid options={ROUTINE_ICONS} selectedIcon={icon} onSelect={selectIcon} />
    </>
  );
}

export function IconField({ icon, color, onChange }: IconFieldProps): ReactNode {
  const { showSheet } = useSheet();
  return (
    <FormField label="Icon">
      <Touchable
        aria-label="Change icon"
        onPress={() => showSheet(<IconSheet icon={icon} onChange={onChange} />)}
      >
        <IconBadge icon={resolveIconName(icon)} color={color} size={50} />
      </Touchable>
    </FormField>
  );
}
