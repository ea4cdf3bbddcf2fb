import { useEffect, useEffectEvent, useRef, useState } from 'react';

import { useRuntime } from '@Contexts/RuntimeContext';

import { useReloadLock } from './useReloadLock';

const AUTOSAVE_DELAY_MS = 500;

/** Props for a text input. */
interface AutosavedText {
  value: string;
  onChangeText: (text: string) => void;
  onBlur: () => void;
}

/**
 * Saves typed text after a pause, and finishes the edit on blur, on unmount and on `flushDrafts`.
 * If `saveText` returns false, the typed text stays in the input.
 */
export function useAutosavedText(
  storedText: string,
  saveText: (text: string, isEditingFinished: boolean) => boolean,
): AutosavedText {
  const { events } = useRuntime();
  const [typedText, setTypedText] = useState<string>();
  const unsavedText = useRef<string>(undefined);
  useReloadLock(typedText !== undefined);

  function saveUnsavedText(isEditingFinished: boolean): void {
    if (unsavedText.current !== undefined && !saveText(unsavedText.current, isEditingFinished))
      return;
    unsavedText.current = undefined;
    if (isEditingFinished) setTypedText(undefined);
  }
  const saveFromEffect = useEffectEvent(saveUnsavedText);

  useEffect(() => {
    const timer = setTimeout(() => saveFromEffect(false), AUTOSAVE_DELAY_MS);
    return () => clearTimeout(timer);
  }, [typedText]);

  useEffect(() => {
    const finishEditing = (): void => saveFromEffect(true);
    events.on('flushDrafts', finishEditing);
    return () => {
      events.off('flushDrafts', finishEditing);
      finishEditing();
    };
  }, [events]);

  return {
    value: typedText ?? storedText,
    onChangeText(text) {
      unsavedText.current = text;
      setTypedText(text);
    },
    onBlur: () => saveUnsavedText(true),
  };
}
