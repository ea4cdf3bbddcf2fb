import type { ReactNode } from 'react';

import { Banner } from '@Components/Feedback/Banner';

export function UnreadableInkBanner({ onClear }: { onClear: () => void }): ReactNode {
  return (
    <Banner
      icon="alert-circle-outline"
      title="Can’t show handwriting"
      message="It’s damaged or needs a newer version of Daybraid. It stays saved unless you clear it."
      action={{ label: 'Clear', onPress: onClear }}
    />
  );
}
