import type { ReactNode } from 'react';
import { View } from 'react-native';

import { Icon } from '@Components/Base/Icon';
import { IconButton } from '@Components/Base/IconButton';
import { AppTextInput } from '@Components/Form/AppTextInput';
import { RADII, SPACING } from '@Constants/theme';
import { createStyles } from '@Hooks/createStyles';

interface SearchFieldProps {
  label: string;
  placeholder: string;
  autoFocus?: boolean;
  query: string;
  onChange: (query: string) => void;
}

export function SearchField({
  label,
  placeholder,
  autoFocus,
  query,
  onChange,
}: SearchFieldProps): ReactNode {
  const styles = useStyles();
  return (
    <View style={styles.field}>
      <Icon name="search-outline" color="textSecondary" />
      <AppTextInput
        role="searchbox"
        aria-label={label}
        placeholder={placeholder}
        value={query}
        autoFocus={autoFocus}
        autoCapitalize="none"
        autoCorrect={false}
        returnKeyType="search"
        style={styles.input}
        onChangeText={onChange}
      />
      {query !== '' && (
        <IconButton
          icon="close-circle"
          label="Clear search"
          color="textSecondary"
          backgroundColor="none"
          onPress={() => onChange('')}
        />
      )}
    </View>
  );
}

const useStyles = createStyles(({ colors }) => ({
  field: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 10,
    paddingLeft: 14,
    paddingRight: SPACING.xs,
    borderRadius: RADII.card,
    backgroundColor: colors.surface,
  },
  input: { flex: 1, minWidth: 0, minHeight: 48 },
}));
