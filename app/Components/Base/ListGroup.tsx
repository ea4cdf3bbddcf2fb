import { Children, Fragment, isValidElement, type ReactNode } from 'react';
import { View } from 'react-native';

import { RADII } from '@Constants/theme';
import { createStyles } from '@Hooks/createStyles';

/** A card whose children are separated by dividers. */
export function ListGroup({ children }: { children: ReactNode }): ReactNode {
  const styles = useStyles();
  const rows = Children.toArray(children).filter(isValidElement);
  return (
    <View style={styles.group}>
      {rows.map((row, index) => (
        <Fragment key={row.key}>
          {index > 0 && <View style={styles.divider} />}
          {row}
        </Fragment>
      ))}
    </View>
  );
}

interface ListGroupItemProps {
  isFirst: boolean;
  isLast: boolean;
  children: ReactNode;
}

/** One row with the look of `ListGroup`, for virtualized lists. */
export function ListGroupItem({ isFirst, isLast, children }: ListGroupItemProps): ReactNode {
  const styles = useStyles();
  return (
    <View style={[styles.item, isFirst && styles.firstItem, isLast && styles.lastItem]}>
      {!isFirst && <View style={styles.divider} />}
      {children}
    </View>
  );
}

const useStyles = createStyles(({ colors }) => ({
  group: { overflow: 'hidden', borderRadius: RADII.card, backgroundColor: colors.surface },
  divider: { height: 1, backgroundColor: colors.border },
  item: { overflow: 'hidden', backgroundColor: colors.surface },
  firstItem: { borderTopLeftRadius: RADII.card, borderTopRightRadius: RADII.card },
  lastItem: { borderBottomLeftRadius: RADII.card, borderBottomRightRadius: RADII.card },
}));
