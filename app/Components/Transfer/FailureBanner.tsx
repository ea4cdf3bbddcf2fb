import type { ReactNode } from 'react';

import { FooterBanner } from '@Components/Feedback/FooterBanner';
import type { TransferFailure } from '@Hooks/useTransfer';

/** Unlike a toast, this stays while the user corrects the file that it describes. */
export function FailureBanner({ failure }: { failure: TransferFailure | undefined }): ReactNode {
  return failure && <FooterBanner icon="alert-circle" color="danger" {...failure} />;
}
