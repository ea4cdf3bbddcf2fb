import { useState, type ReactNode, type Ref } from 'react';
import { View, type TextInput } from 'react-native';

import { ChipRow } from '@Components/Base/ChipRow';
import { Icon } from '@Components/Base/Icon';
import { IconButton } from '@Components/Base/IconButton';
import { AppTextInput } from '@Components/Form/AppTextInput';
import { MIN_TOUCH_SIZE, RADII, SPACING } from '@Constants/theme';
import { EMPTY_CAPTURE_DRAFT, setDraftText } from '@Domain/Capture/captureDraft';
import { captureNextAction, type TaskDefaults } from '@Domain/Capture/captureNextAction';
import { quoteTitle } from '@Domain/Text/quoteTitle';
import { createStyles } from '@Hooks/createStyles';
import { useCommand } from '@Hooks/useCommand';
import { useDiscardConfirmation } from '@Hooks/useDiscardConfirmation';

import { CaptureChips } from './CaptureChips';
import { SuggestionChips } from './SuggestionChips';
import { useParsedCapture } from './useParsedCapture';

interface InlineAddFieldProps {
  ref?: Ref<TextInput>;
  defaults: TaskDefaults;
}

/** Adds next actions to the list on screen, one after another. Place it in the screen's footer. */
export function InlineAddField({ ref, defaults }: InlineAddFieldProps): ReactNode {
  const styles = useStyles();
  const executeCommand = useCommand();
  const [draft, setDraft] = useState(EMPTY_CAPTURE_DRAFT);
  const { capture, suggestions } = useParsedCapture(draft, draft.text.length);
  const hasTitle = capture.title !== '';
  const hasChips =
    suggestions.length > 0 || capture.tokens.length > 0 || capture.hasRejectedProject;
  useDiscardConfirmation(hasTitle);

  function changeText(text: string): void {
    setDraft(setDraftText(draft, text));
  }

  function submitTask(): void {
    if (!hasTitle) return;
    const commit = executeCommand(
      (records, commandContext) => captureNextAction(capture, defaults, records, commandContext),
      `Added ${quoteTitle(capture.title)}`,
    );
    if (commit) setDraft(EMPTY_CAPTURE_DRAFT);
  }

  return (
    <View>
      {hasChips && (
        <ChipRow isScrollable>
          <SuggestionChips suggestions={suggestions} onSelect={changeText} />
          <CaptureChips capture={capture} draft={draft} onChangeDraft={setDraft} />
        </ChipRow>
      )}
      <View style={styles.field}>
        <Icon name="add" size={22} color="accentText" />
        <AppTextInput
          ref={ref}
          aria-label="New action"
          placeholder="Add an action"
          value={draft.text}
          returnKeyType="done"
          submitBehavior={hasTitle ? 'submit' : 'blurAndSubmit'}
          style={styles.input}
          onChangeText={changeText}
          onSubmitEditing={submitTask}
        />
        {hasTitle && (
          <IconButton
            icon="arrow-up"
            label="Add action"
            color="onAccent"
            backgroundColor="accent"
            onPress={submitTask}
          />
        )}
      </View>
    </View>
  );
}

const useStyles = createStyles(({ colors }) => ({
  field: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.md,
    padding: SPACING.xs,
    paddingLeft: 14,
    borderWidth: 1,
    borderColor: colors.border,
    borderRadius: RADII.card,
    backgroundColor: colors.surface,
  },
  input: { flex: 1, minWidth: 0, minHeight: MIN_TOUCH_SIZE },
}));
