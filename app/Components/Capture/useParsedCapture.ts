import { useMemo } from 'react';

import type { CaptureDraft } from '@Domain/Capture/captureDraft';
import { parseCapture, type ParsedCapture } from '@Domain/Capture/parseCapture';
import { suggestNames, type NameSuggestion } from '@Domain/Capture/suggestNames';
import { listContextNameOptions } from '@Domain/Contexts/contextIndex';
import { selectOpenProjects } from '@Domain/Projects/selectOpenProjects';
import { countRemainingProjectSlots } from '@Domain/Subscription/projectLimit';
import { useIsPro } from '@Hooks/useIsPro';
import { useRecords } from '@Hooks/useRecords';
import { useSettings } from '@Hooks/useSettings';
import { useCurrentMinute } from '@Hooks/useTime';

export function useParsedCapture(
  { text, ignoredRanges }: CaptureDraft,
  cursorIndex: number,
): { capture: ParsedCapture; suggestions: NameSuggestion[] } {
  const now = useCurrentMinute();
  const isPro = useIsPro();
  const { dateOrder = 'dayFirst', defaultEstimateMin } = useSettings();
  const projects = useRecords((records) => records.projects);
  const contexts = useRecords((records) => records.contexts);
  const projectTitles = useMemo(
    () => selectOpenProjects(projects).map((project) => project.title),
    [projects],
  );
  const contextNames = listContextNameOptions(contexts);
  return {
    capture: parseCapture(text, {
      contextNames,
      now,
      dateOrder,
      projectTitles,
      defaultEstimateMin,
      isProjectLimitReached: countRemainingProjectSlots(projects, isPro) === 0,
      ignoredRanges,
    }),
    suggestions: suggestNames(text, cursorIndex, {
      context: contextNames,
      project: projectTitles,
    }),
  };
}
