import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Button } from '@Components/Base/Button';
import { IconButton } from '@Components/Base/IconButton';
import { DateSheet } from '@Components/Pickers/DateSheet';
import { SPACING } from '@Constants/theme';
import { useSheet } from '@Contexts/SheetContext';
import type { CaptureDraft } from '@Domain/Capture/captureDraft';

interface CaptureToolbarProps {
  draft: CaptureDraft;
  canSubmit: boolean;
  onChangeDraft: (draft: CaptureDraft) => void;
  onInsertSigil: (sigil: '@' | '+') => void;
  onSubmit: () => void;
}

export function CaptureToolbar({
  draft,
  canSubmit,
  onChangeDraft,
  onInsertSigil,
  onSubmit,
}: CaptureToolbarProps): ReactNode {
  const { showSheet } = useSheet();

  function pickDueDate(): void {
    showSheet(
      <DateSheet
        title="Due date"
        selectedDate={draft.pickedDue ?? undefined}
        onSelect={(pickedDue) => onChangeDraft({ ...draft, pickedDue })}
      />,
    );
  }

  return (
    <View style={styles.toolbar}>
      <IconButton icon="calendar-outline" label="Set due date" onPress={pickDueDate} />
      <IconButton icon="at" label="Add context" onPress={() => onInsertSigil('@')} />
      <IconButton icon="folder-outline" label="Add project" onPress={() => onInsertSigil('+')} />
      <IconButton
        icon={draft.flagged ? 'flag' : 'flag-outline'}
        color={draft.flagged ? 'warning' : 'text'}
        label={draft.flagged ? 'Remove flag' : 'Flag'}
        style={styles.lastIconButton}
        onPress={() => onChangeDraft({ ...draft, flagged: !draft.flagged })}
      />
      <Button
        label="Add to Inbox"
        isCompact
        disabled={!canSubmit}
        style={styles.submitButton}
        onPress={onSubmit}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  toolbar: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    columnGap: 2,
    rowGap: SPACING.sm,
    marginLeft: -2,
  },
  lastIconButton: { marginRight: SPACING.xs },
  submitButton: { flexGrow: 1, marginLeft: 2 },
});
