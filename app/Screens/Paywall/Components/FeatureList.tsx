import type { ReactNode } from 'react';
import { Platform } from 'react-native';

import { IconBadge } from '@Components/Base/IconBadge';
import { ListGroup } from '@Components/Base/ListGroup';
import { ListRow } from '@Components/Base/ListRow';
import type { ProFeature } from '@Domain/Subscription/proFeature';

import { PRO_FEATURES } from '../proFeatures';

export function FeatureList({
  firstFeature = 'calendar',
}: {
  firstFeature?: ProFeature;
}): ReactNode {
  const features = new Set([PRO_FEATURES[firstFeature], ...Object.values(PRO_FEATURES)]);
  if (Platform.OS === 'android') features.delete(PRO_FEATURES.watch);
  return (
    <ListGroup>
      {[...features].map(({ label, benefit, icon, color }) => (
        <ListRow
          key={label}
          title={label}
          subtitle={benefit}
          leading={<IconBadge icon={icon} color={color} size={36} />}
        />
      ))}
    </ListGroup>
  );
}
