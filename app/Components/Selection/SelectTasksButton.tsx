import type { ReactNode } from 'react';

import { IconButton } from '@Components/Base/IconButton';

export function SelectTasksButton({ onPress }: { onPress: () => void }): ReactNode {
  return <IconButton icon="checkbox-outline" label="Select tasks" onPress={onPress} />;
}
