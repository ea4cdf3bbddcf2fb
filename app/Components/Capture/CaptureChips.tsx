import type { ReactNode } from 'react';

import { Chip } from '@Components/Base/Chip';
import { createCaptureChips, TOKEN_COLORS } from '@Domain/Capture/captureChips';
import type { CaptureDraft } from '@Domain/Capture/captureDraft';
import { findToken, type TextRange } from '@Domain/Capture/captureToken';
import type { ParsedCapture } from '@Domain/Capture/parseCapture';
import { FREE_ACTIVE_PROJECT_LIMIT } from '@Domain/Subscription/projectLimit';
import { useSettings, useSettingsUpdater } from '@Hooks/useSettings';
import { useDateFormatter, useLocalePreferences, useToday } from '@Hooks/useTime';

interface CaptureChipsProps {
  capture: ParsedCapture;
  draft: CaptureDraft;
  onChangeDraft: (draft: CaptureDraft) => void;
}

/** In a month-first region, offers both readings of a numeric date until the user picks one. */
function DateOrderChips({ capture }: { capture: ParsedCapture }): ReactNode {
  const { dateOrder } = useSettings();
  const updateSettings = useSettingsUpdater();
  const locale = useLocalePreferences();
  const { formatShortDate } = useDateFormatter();
  const dateToken = findToken(capture.tokens, 'date');
  if (dateOrder !== undefined || locale.dateOrder !== 'monthFirst' || !dateToken?.alternativeDate)
    return null;
  return (
    <>
      <Chip
        label={`${formatShortDate(dateToken.date)}?`}
        tint="warning"
        onPress={() => updateSettings({ dateOrder: 'dayFirst' })}
      />
      <Chip
        label={`${formatShortDate(dateToken.alternativeDate)}?`}
        tint="warning"
        onPress={() => updateSettings({ dateOrder: 'monthFirst' })}
      />
    </>
  );
}

export function CaptureChips({ capture, draft, onChangeDraft }: CaptureChipsProps): ReactNode {
  const today = useToday();
  const formatter = useDateFormatter();

  function ignoreRanges(ranges: readonly TextRange[]): void {
    onChangeDraft({ ...draft, ignoredRanges: [...draft.ignoredRanges, ...ranges] });
  }

  return (
    <>
      {capture.hasRejectedProject && (
        <Chip
          role="status"
          label={`Free plan limit: ${FREE_ACTIVE_PROJECT_LIMIT} active projects`}
          icon="lock-closed"
          tint="warning"
        />
      )}
      <DateOrderChips capture={capture} />
      {createCaptureChips(capture, today, formatter).map(
        ({ label, icon, color, ranges }, index) => (
          <Chip
            key={index}
            label={label}
            icon={icon}
            tint={color}
            trailingIcon="close"
            aria-label={`Remove ${label}`}
            onPress={() => ignoreRanges(ranges)}
          />
        ),
      )}
      {draft.pickedDue !== null && capture.due === null && (
        <Chip
          label={`Due ${formatter.formatShortDate(draft.pickedDue)}`}
          icon="calendar-clear-outline"
          tint={TOKEN_COLORS.date}
          trailingIcon="close"
          aria-label="Remove due date"
          onPress={() => onChangeDraft({ ...draft, pickedDue: null })}
        />
      )}
    </>
  );
}
