import type { ReactNode } from 'react';
import { View } from 'react-native';

import { AppText } from '@Components/Base/AppText';
import { Icon } from '@Components/Base/Icon';
import { Touchable } from '@Components/Base/Touchable';
import { COMPACT_FONT_SCALE, MIN_TOUCH_SIZE, RADII, SPACING } from '@Constants/theme';
import { formatCount } from '@Domain/Text/formatCount';
import { formatNumber } from '@Domain/Text/formatNumber';
import { createStyles } from '@Hooks/createStyles';
import type { NavigationRequest } from '@Types/navigation';

import { DESTINATIONS, findDestinationRoute, type Destination } from './destinations';
import { useDestinationCounts } from './useDestinationCounts';
import { CountBadge } from '../Components/CountBadge';
import { getScreenName } from '../Panes/listContents';
import type { PaneRoute } from '../Panes/paneRouter';

export interface SidebarNavigation {
  routes: readonly PaneRoute[];
  onNavigate: (request: NavigationRequest) => void;
}

export function DestinationList({
  routes,
  onNavigate,
  isInRail,
}: SidebarNavigation & { isInRail?: boolean }): ReactNode {
  const styles = useStyles();
  const counts = useDestinationCounts();
  const destinationRoute = findDestinationRoute(routes);

  function renderDestination(destination: Destination): ReactNode {
    const { screenName, title, shortTitle = title, icon, request } = destination;
    const isSelected = destinationRoute && getScreenName(destinationRoute) === screenName;
    const color = isSelected ? 'accentText' : 'text';
    const count = counts[screenName] ?? 0;
    return (
      <Touchable
        key={screenName}
        role="tab"
        aria-label={title}
        aria-selected={isSelected}
        accessibilityHint={count > 0 ? formatCount(count, 'item') : undefined}
        style={[isInRail ? styles.railItem : styles.row, isSelected && styles.selected]}
        onPress={() => onNavigate(request)}
      >
        <View>
          <Icon
            name={isSelected ? icon : `${icon}-outline`}
            size={isInRail ? 23 : 20}
            color={color}
          />
          {isInRail && screenName === 'Inbox' && <CountBadge count={count} />}
        </View>
        {isInRail ? (
          <AppText variant="micro" color={color} maxFontSizeMultiplier={COMPACT_FONT_SCALE}>
            {shortTitle}
          </AppText>
        ) : (
          <AppText color={color} style={styles.title}>
            {title}
          </AppText>
        )}
        {!isInRail && count > 0 && (
          <AppText variant="caption" color="textSecondary" isTabular>
            {formatNumber(count)}
          </AppText>
        )}
      </Touchable>
    );
  }

  return <View role="tablist">{DESTINATIONS.map(renderDestination)}</View>;
}

const useStyles = createStyles(({ colors }) => ({
  row: {
    minHeight: MIN_TOUCH_SIZE,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.md,
    paddingHorizontal: SPACING.md,
    borderRadius: RADII.md,
  },
  railItem: { alignItems: 'center', gap: 3, paddingVertical: 11, borderRadius: RADII.card },
  selected: { backgroundColor: colors.background },
  title: { flex: 1 },
}));
