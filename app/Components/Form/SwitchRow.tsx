import type { ReactNode } from 'react';
import { Switch, View } from 'react-native';

import { ListRow, type ListRowProps } from '@Components/Base/ListRow';
import { useTheme } from '@Contexts/ThemeContext';

interface SwitchRowProps extends Pick<ListRowProps, 'title' | 'subtitle' | 'icon' | 'leading'> {
  isOn: boolean;
  onChange: (isOn: boolean) => void;
}

/** The whole row is the touch target and the accessibility element. */
export function SwitchRow({ isOn, onChange, ...rowProps }: SwitchRowProps): ReactNode {
  const { colors } = useTheme();
  return (
    <ListRow
      {...rowProps}
      role="switch"
      aria-label={rowProps.title}
      aria-checked={isOn}
      accessibilityHint={rowProps.subtitle}
      onPress={() => onChange(!isOn)}
      trailing={
        <View aria-hidden style={{ pointerEvents: 'none' }}>
          <Switch
            value={isOn}
            thumbColor={colors.onAccent}
            trackColor={{ true: colors.accent, false: colors.border }}
          />
        </View>
      }
    />
  );
}
