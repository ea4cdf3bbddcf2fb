import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { Card } from '@Components/Base/Card';
import { SectionHeader } from '@Components/Base/SectionHeader';
import { ColorSwatches } from '@Components/Form/ColorSwatches';
import { SegmentedControl } from '@Components/Form/SegmentedControl';
import { ACCENT_NAMES, ACCENTS } from '@Constants/palette';
import { SPACING } from '@Constants/theme';
import { useSettings, useSettingsUpdater } from '@Hooks/useSettings';

const THEME_OPTIONS = [
  { value: 'system', label: 'System' },
  { value: 'light', label: 'Light' },
  { value: 'dark', label: 'Dark' },
] as const;

const ACCENT_OPTIONS = ACCENT_NAMES.map((name) => ({
  value: name,
  label: ACCENTS[name].label,
  color: ACCENTS[name].fill,
}));

export function AppearanceSection(): ReactNode {
  const settings = useSettings();
  const updateSettings = useSettingsUpdater();
  return (
    <>
      <SectionHeader title="Appearance" />
      <SegmentedControl
        options={THEME_OPTIONS}
        selectedValue={settings.theme}
        onSelect={(theme) => updateSettings({ theme })}
      />
      <Card style={styles.accents}>
        <ColorSwatches
          label="Accent color"
          options={ACCENT_OPTIONS}
          selectedValue={settings.accent}
          onSelect={(accent) => updateSettings({ accent })}
        />
      </Card>
    </>
  );
}

const styles = StyleSheet.create({ accents: { marginTop: SPACING.sm, padding: SPACING.sm } });
