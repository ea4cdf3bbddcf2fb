import type { ComponentProps, ReactNode } from 'react';

import { Button } from '@Components/Base/Button';
import { SuccessView } from '@Components/Feedback/SuccessView';
import { Screen } from '@Components/Layout/Screen';
import { ScreenScrollView } from '@Components/Layout/ScreenScrollView';
import { useAppNavigation } from '@Hooks/useAppNavigation';

interface TransferSuccessProps extends ComponentProps<typeof SuccessView> {
  screenTitle: string;
  /** A button above Done. */
  secondaryAction?: ReactNode;
}

export function TransferSuccess({
  screenTitle,
  secondaryAction,
  ...successProps
}: TransferSuccessProps): ReactNode {
  const navigation = useAppNavigation();
  const footer = (
    <>
      {secondaryAction}
      <Button label="Done" onPress={() => navigation.goBack()} />
    </>
  );
  return (
    <Screen title={screenTitle} dismissButton="close" captureButton="none" footer={footer}>
      <ScreenScrollView>
        <SuccessView {...successProps} />
      </ScreenScrollView>
    </Screen>
  );
}
