import { useNavigation, type NavigationProp } from '@react-navigation/native';

import type { RootStackParamList } from '@Types/navigation';

export function useAppNavigation(): NavigationProp<RootStackParamList> {
  return useNavigation<NavigationProp<RootStackParamList>>();
}
