import type { ReactNode } from 'react';

import { collapseWhitespace } from '@Domain/Text/collapseWhitespace';
import { useAutosavedText } from '@Hooks/useAutosavedText';

import { GrowingTextInput } from './GrowingTextInput';

interface NameInputProps {
  name: string;
  /** Returns the message to show below the field, or `undefined` for a valid name. */
  validateName: (name: string) => string | undefined;
  /** Returns false if saving failed. */
  onSave: (name: string) => boolean;
}

/** The editable heading of a detail screen. It saves a valid name when editing ends. */
export function NameInput({ name, validateName, onSave }: NameInputProps): ReactNode {
  function saveName(text: string, isEditingFinished: boolean): boolean {
    const newName = collapseWhitespace(text);
    return isEditingFinished && validateName(newName) === undefined && onSave(newName);
  }

  const inputProps = useAutosavedText(name, saveName);
  const isEdited = inputProps.value !== name;
  return (
    <GrowingTextInput
      {...inputProps}
      aria-label="Name"
      variant="title"
      placeholder={name}
      returnKeyType="done"
      submitBehavior="blurAndSubmit"
      errorMessage={isEdited ? validateName(collapseWhitespace(inputProps.value)) : undefined}
    />
  );
}
