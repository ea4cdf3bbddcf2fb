import type { ComponentProps, ReactNode } from 'react';
import { ScrollView, useWindowDimensions } from 'react-native';

import { useAnnouncement } from '@Hooks/useAnnouncement';

import { Banner } from './Banner';

const MAX_HEIGHT_RATIO = 0.3;

/**
 * Reports the result of a footer button, and announces it. Long or enlarged text scrolls, so that
 * the button stays on screen.
 */
export function FooterBanner(bannerProps: ComponentProps<typeof Banner>): ReactNode {
  const { title, message = '' } = bannerProps;
  const maxHeight = useWindowDimensions().height * MAX_HEIGHT_RATIO;
  useAnnouncement(`${title}. ${message}`);
  return (
    <ScrollView alwaysBounceVertical={false} persistentScrollbar style={{ flexGrow: 0, maxHeight }}>
      <Banner {...bannerProps} />
    </ScrollView>
  );
}
