import { useState, type ReactNode } from 'react';
import type { TextInputProps } from 'react-native';

import { Button } from '@Components/Base/Button';
import { TextField } from '@Components/Form/TextField';
import { SheetHeader } from '@Components/Overlays/SheetHeader';
import { useSheet } from '@Contexts/SheetContext';
import { useSingleSubmit } from '@Hooks/useSingleSubmit';

interface TextPromptSheetProps extends Pick<
  TextInputProps,
  'placeholder' | 'autoCapitalize' | 'inputMode'
> {
  title: string;
  label: string;
  initialText?: string;
  submitLabel?: string;
  /** Returns the message to show beside the field, or `undefined` for valid text. */
  validateText?: (text: string) => string | undefined;
  /** Returns false if saving failed, which keeps the sheet open. */
  onSubmit: (text: string) => boolean;
}

export function TextPromptSheet({
  title,
  initialText = '',
  submitLabel = 'Save',
  validateText,
  onSubmit,
  ...fieldProps
}: TextPromptSheetProps): ReactNode {
  const { closeSheet } = useSheet();
  const [text, setText] = useState(initialText);
  const [errorMessage, setErrorMessage] = useState<string>();

  const submitText = useSingleSubmit(() => {
    const validationMessage = validateText?.(text);
    setErrorMessage(validationMessage);
    const isSaved = validationMessage === undefined && onSubmit(text.trim());
    if (isSaved) closeSheet();
    return isSaved;
  });

  function changeText(newText: string): void {
    setText(newText);
    setErrorMessage(undefined);
  }

  return (
    <>
      <SheetHeader title={title} />
      <TextField
        {...fieldProps}
        autoFocus
        value={text}
        errorMessage={errorMessage}
        returnKeyType="done"
        submitBehavior="submit"
        onChangeText={changeText}
        onSubmitEditing={submitText}
      />
      <Button label={submitLabel} onPress={submitText} />
    </>
  );
}
