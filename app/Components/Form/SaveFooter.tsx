import type { ReactNode } from 'react';

import { AppText } from '@Components/Base/AppText';
import { Button } from '@Components/Base/Button';
import type { LabeledAction } from '@Components/Base/TextButton';

interface SaveFooterProps extends LabeledAction {
  /** The messages that the form's fields show. */
  errors: Partial<Record<string, string>>;
}

/** The save button of a long form, whose invalid field can be scrolled out of view. */
export function SaveFooter({ errors, ...action }: SaveFooterProps): ReactNode {
  return (
    <>
      {Object.values(errors).some(Boolean) && (
        <AppText variant="caption" color="danger" isCentered>
          Check the marked fields to save.
        </AppText>
      )}
      <Button {...action} />
    </>
  );
}
