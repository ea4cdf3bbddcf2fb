import { useEffect, type ReactNode } from 'react';
import { AccessibilityInfo } from 'react-native';

import { Banner } from '@Components/Feedback/Banner';
import type { TransferFailure } from '@Hooks/useTransfer';

/** Unlike a toast, this stays while the user corrects the file that it describes. */
export function FailureBanner({ failure }: { failure: TransferFailure | undefined }): ReactNode {
  useEffect(() => {
    if (failure) AccessibilityInfo.announceForAccessibility(`${failure.title}. ${failure.message}`);
  }, [failure]);
  return failure && <Banner icon="alert-circle" color="danger" {...failure} />;
}
