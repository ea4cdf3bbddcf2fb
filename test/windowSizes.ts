import { Dimensions } from 'react-native';

export const WINDOW_SIZES = {
  phone: { width: 390, height: 844 },
  phoneLandscape: { width: 844, height: 390 },
  tabletLandscape: { width: 1194, height: 834 },
  tabletPortrait: { width: 834, height: 1194 },
  splitView: { width: 507, height: 834 },
};

export type WindowSizeName = keyof typeof WINDOW_SIZES;

export function setWindowSize(name: WindowSizeName) {
  const screenSize = WINDOW_SIZES[name === 'splitView' ? 'tabletLandscape' : name];
  Dimensions.set({
    window: { ...Dimensions.get('window'), ...WINDOW_SIZES[name], fontScale: 1 },
    screen: { ...Dimensions.get('screen'), ...screenSize },
  });
}
