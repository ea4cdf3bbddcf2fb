import { Fragment, type ReactNode } from 'react';

import { AppText } from '@Components/Base/AppText';
import { Icon } from '@Components/Base/Icon';
import type { MetadataPart } from '@Domain/Tasks/describeTask';

interface MetadataLineProps {
  parts: readonly Omit<MetadataPart, 'field'>[];
  numberOfLines?: number;
}

export function MetadataLine({ parts, numberOfLines = 1 }: MetadataLineProps): ReactNode {
  if (parts.length === 0) return null;
  return (
    <AppText variant="caption" color="textSecondary" numberOfLines={numberOfLines}>
      {parts.map(({ text, icon, color = 'textSecondary' }, index) => (
        <Fragment key={index}>
          {index > 0 && ' · '}
          {icon && (
            <>
              <Icon name={icon} size={12} color={color} />{' '}
            </>
          )}
          <AppText variant="caption" color={color}>
            {text}
          </AppText>
        </Fragment>
      ))}
    </AppText>
  );
}
