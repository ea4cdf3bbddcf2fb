import { startTransition, useRef, useState, type ReactNode } from 'react';
import { StyleSheet, View, type TextInput } from 'react-native';

import { AppText } from '@Components/Base/AppText';
import { ChipRow } from '@Components/Base/ChipRow';
import { ErrorText } from '@Components/Form/ErrorText';
import { MIN_TOUCH_SIZE, SPACING } from '@Constants/theme';
import { EMPTY_CAPTURE_DRAFT, setDraftText } from '@Domain/Capture/captureDraft';
import { captureTask } from '@Domain/Capture/captureTask';
import { formatCount } from '@Domain/Text/formatCount';
import { useCommand } from '@Hooks/useCommand';
import { useSingleSubmit } from '@Hooks/useSingleSubmit';
import type { Commit } from '@Store/commit';

import { CaptureChips } from './CaptureChips';
import { CaptureInput } from './CaptureInput';
import { CaptureToolbar } from './CaptureToolbar';
import { SuggestionChips } from './SuggestionChips';
import { useCaptureDraft } from './useCaptureDraft';
import { useParsedCapture } from './useParsedCapture';

interface CaptureFormProps {
  undoMessage?: string;
  onCaptured: (taskId: string) => void;
}

/** Captures one task. */
export function CaptureForm({ undoMessage, onCaptured }: CaptureFormProps): ReactNode {
  const executeCommand = useCommand();
  const inputRef = useRef<TextInput>(null);
  const { draft, storageErrorMessage, changeDraft } = useCaptureDraft();
  // Measured from the end of the text, the cursor position stays valid while the user types.
  const [cursorOffsetFromEnd, setCursorOffsetFromEnd] = useState(0);
  const { capture, suggestions } = useParsedCapture(draft, draft.text.length - cursorOffsetFromEnd);
  const hasChips =
    suggestions.length > 0 ||
    capture.tokens.length > 0 ||
    capture.hasRejectedProject ||
    draft.pickedDue !== null;

  function replaceText(text: string): void {
    changeDraft(setDraftText(draft, text));
    setCursorOffsetFromEnd(0);
    inputRef.current?.focus();
  }

  const submitCapture = useSingleSubmit(() => {
    if (capture.title === '') return false;
    let commit: Commit | undefined;
    // The lists behind the sheet render after it has started to close.
    startTransition(() => {
      commit = executeCommand(
        (records, commandContext) => captureTask(capture, draft, records, commandContext),
        undoMessage,
      );
    });
    const taskChange = commit?.changes.find((change) => change.type === 'task');
    if (!taskChange) return false;
    changeDraft(EMPTY_CAPTURE_DRAFT);
    onCaptured(taskChange.record.id);
    return true;
  });

  return (
    <View style={styles.form}>
      <CaptureInput
        ref={inputRef}
        text={draft.text}
        tokens={capture.tokens}
        onChangeText={(text) => changeDraft(setDraftText(draft, text))}
        onSelectionChange={({ nativeEvent }) =>
          setCursorOffsetFromEnd(Math.max(0, draft.text.length - nativeEvent.selection.end))
        }
        onSubmitEditing={submitCapture}
      />
      <View style={styles.chipArea}>
        {hasChips ? (
          <ChipRow isScrollable>
            <SuggestionChips suggestions={suggestions} onSelect={replaceText} />
            <CaptureChips capture={capture} draft={draft} onChangeDraft={changeDraft} />
          </ChipRow>
        ) : (
          <AppText variant="caption" color="textSecondary">
            Try “tomorrow 2pm”, “30 min”, @context or +project
          </AppText>
        )}
      </View>
      {capture.notes !== '' && (
        <AppText variant="caption" color="textSecondary">
          The last {formatCount(capture.notes.length, 'character')} will be saved as notes.
        </AppText>
      )}
      <ErrorText message={storageErrorMessage} />
      <CaptureToolbar
        draft={draft}
        canSubmit={capture.title !== ''}
        onChangeDraft={changeDraft}
        onInsertSigil={(sigil) => replaceText(`${draft.text.trimEnd()} ${sigil}`.trimStart())}
        onSubmit={submitCapture}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  form: { gap: SPACING.sm },
  chipArea: { minHeight: MIN_TOUCH_SIZE, justifyContent: 'center' },
});
