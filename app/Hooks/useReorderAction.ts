import type { RootStackParamList } from '@Types/navigation';

import { useAppNavigation } from './useAppNavigation';

type CreateReorderAction = (
  listTitle: string,
  records: readonly { id: string }[],
) => { label: string; onPress: () => void } | undefined;

/** Returns a function that creates a list's "Reorder" action, if the list has several records. */
export function useReorderAction(
  collectionName: RootStackParamList['Reorder']['collectionName'],
): CreateReorderAction {
  const navigation = useAppNavigation();
  return (listTitle, records) => {
    if (records.length < 2) return undefined;
    const ids = records.map((record) => record.id);
    return {
      label: 'Reorder',
      onPress: () => navigation.navigate('Reorder', { collectionName, ids, listTitle }),
    };
  };
}
