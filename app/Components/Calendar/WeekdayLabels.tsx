import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@Components/Base/AppText';
import { COMPACT_FONT_SCALE } from '@Constants/theme';
import { formatWeekday } from '@Domain/Time/dateFormatter';
import { listWeekdays, type Weekday } from '@Domain/Time/localDate';
import { useLocalePreferences } from '@Hooks/useTime';

export function WeekdayLabels({ highlightedWeekday }: { highlightedWeekday?: Weekday }): ReactNode {
  const { firstWeekday } = useLocalePreferences();
  return (
    <View aria-hidden style={styles.row}>
      {listWeekdays(firstWeekday).map((weekday) => (
        <AppText
          key={weekday}
          variant="micro"
          color={weekday === highlightedWeekday ? 'text' : 'textSecondary'}
          maxFontSizeMultiplier={COMPACT_FONT_SCALE}
          isCentered
          style={styles.label}
        >
          {formatWeekday(weekday, 'short')}
        </AppText>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({ row: { flexDirection: 'row' }, label: { flex: 1 } });
