import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@Components/Base/AppText';
import { Card } from '@Components/Base/Card';
import { Icon } from '@Components/Base/Icon';
import type { Category } from '@Constants/categories';
import { SPACING } from '@Constants/theme';
import { useIsLargeText } from '@Hooks/useIsLargeText';

interface AgendaCardProps extends Pick<Category, 'icon' | 'color'> {
  title: string;
  details: readonly (string | undefined)[];
  /** Overrides `color` for the icon only. */
  iconColor?: string;
  /** Omits the icon, which leaves the width to the text. */
  isNarrow?: boolean;
  isStruckThrough?: boolean;
  onPress: () => void;
}

/** The tinted card of an event or a class. */
export function AgendaCard({
  title,
  details,
  icon,
  color,
  iconColor,
  isNarrow,
  isStruckThrough,
  onPress,
}: AgendaCardProps): ReactNode {
  const isLargeText = useIsLargeText();
  const presentDetails = details.filter(Boolean);
  return (
    <Card
      tint={color}
      aria-label={[title, ...presentDetails].join(', ')}
      style={styles.card}
      onPress={onPress}
    >
      {!isNarrow && <Icon name={icon} size={22} color={color} customColor={iconColor} />}
      <View style={styles.labels}>
        <AppText numberOfLines={2} style={isStruckThrough && styles.struckThrough}>
          {title}
        </AppText>
        <AppText variant="caption" color={color} numberOfLines={isLargeText ? 2 : 1}>
          {presentDetails.join(' · ')}
        </AppText>
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: {
    flexGrow: 1,
    minHeight: 58,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.md + 1,
    paddingHorizontal: 15,
    paddingVertical: 9,
  },
  labels: { flex: 1 },
  struckThrough: { textDecorationLine: 'line-through' },
});
