import type { ReactNode } from 'react';

import { Button } from '@Components/Base/Button';
import { SuccessView } from '@Components/Feedback/SuccessView';
import { Screen } from '@Components/Layout/Screen';
import { ScreenScrollView } from '@Components/Layout/ScreenScrollView';
import { formatCount } from '@Domain/Text/formatCount';
import { useAppNavigation } from '@Hooks/useAppNavigation';

import type { ClarifyQueue } from '../hooks/useClarifyQueue';

export function ClarifySummary({ queue }: { queue: ClarifyQueue }): ReactNode {
  const navigation = useAppNavigation();
  const { itemCount, skippedCount, canGoBack, goBack } = queue;
  const clarifiedText = `You clarified ${formatCount(itemCount - skippedCount, 'item')}`;
  return (
    <Screen
      title="Clarify"
      dismissButton="close"
      footer={
        <>
          {canGoBack && (
            <Button label="Back to the last item" variant="plain" isCompact onPress={goBack} />
          )}
          <Button label="Done" onPress={() => navigation.goBack()} />
        </>
      }
    >
      <ScreenScrollView>
        {skippedCount === 0 ? (
          <SuccessView title="Inbox zero" message={`${clarifiedText}.\nEverything has a place.`} />
        ) : (
          <SuccessView
            title="That’s all for now"
            message={
              skippedCount === itemCount
                ? 'Everything stays in the Inbox for later.'
                : `${clarifiedText} and left ${skippedCount} in the Inbox for later.`
            }
          />
        )}
      </ScreenScrollView>
    </Screen>
  );
}
