import { BottomTabBarHeightContext } from '@react-navigation/bottom-tabs';
import { useContext, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { G, Path } from 'react-native-svg';

import { useTheme } from '@Contexts/ThemeContext';
import { useSizeClass } from '@Hooks/useSizeClass';

/** A dashed curve that points at the tab bar's center button. Renders nothing without a tab bar. */
export function CaptureArrow(): ReactNode {
  const { colors } = useTheme();
  const isInTab = useContext(BottomTabBarHeightContext) !== undefined;
  if (useSizeClass() !== 'compact' || !isInTab) return null;
  return (
    <View aria-hidden style={styles.container}>
      <Svg width={80} height={150}>
        <G
          fill="none"
          stroke={colors.accentText}
          strokeWidth={2}
          strokeLinecap="round"
          strokeLinejoin="round"
        >
          <Path
            d="M54 4c18 28 14 56-6 64-22 8-28-18-10-18 20 0 22 30 12 56-5 13-10 24-10 40"
            strokeDasharray={[5, 7]}
          />
          <Path d="M32 136l8 11 8-11" />
        </G>
      </Svg>
    </View>
  );
}

const styles = StyleSheet.create({ container: { alignItems: 'center' } });
