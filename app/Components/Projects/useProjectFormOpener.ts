import { useAppNavigation } from '@Hooks/useAppNavigation';
import { useProjectLimitGate } from '@Hooks/useProjectLimitGate';

/** Returns a function that opens the new-project form, or the paywall at the free tier's limit. */
export function useProjectFormOpener(areaId?: string): () => void {
  const navigation = useAppNavigation();
  const requireProjectSlot = useProjectLimitGate();
  return () => requireProjectSlot(() => navigation.navigate('ProjectForm', { areaId }));
}
