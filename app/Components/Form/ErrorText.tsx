import type { ReactNode } from 'react';

import { AppText } from '@Components/Base/AppText';
import { useAnnouncement } from '@Hooks/useAnnouncement';

/** Renders nothing without `message`. */
export function ErrorText({
  message,
  isCentered,
}: {
  message: string | undefined;
  isCentered?: boolean;
}): ReactNode {
  useAnnouncement(message);
  if (message === undefined) return null;
  return (
    <AppText role="alert" variant="caption" color="danger" isCentered={isCentered}>
      {message}
    </AppText>
  );
}
