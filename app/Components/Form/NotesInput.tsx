import { useMemo, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Chip } from '@Components/Base/Chip';
import { ChipRow } from '@Components/Base/ChipRow';
import { MIN_TOUCH_SIZE } from '@Constants/theme';
import { useServices } from '@Contexts/RuntimeContext';
import { validateNotes } from '@Domain/Tasks/taskText';
import { findLinks } from '@Domain/Text/findLinks';
import { useAutosavedText } from '@Hooks/useAutosavedText';
import { useErrorToast } from '@Hooks/useErrorToast';

import { GrowingTextInput } from './GrowingTextInput';

interface NotesInputProps {
  notes: string;
  /** Returns false if saving failed. */
  onSave: (notes: string) => boolean;
}

/** Notes that save as the user types, with a button for each link in them. */
export function NotesInput({ notes, onSave }: NotesInputProps): ReactNode {
  const { system } = useServices();
  const showError = useErrorToast();
  const inputProps = useAutosavedText(
    notes,
    (text) => validateNotes(text) === undefined && onSave(text),
  );
  const links = useMemo(() => findLinks(notes), [notes]);

  function openLink(url: string): void {
    system.openUrl(url).catch((error) => showError('Couldn’t open the link', error));
  }

  return (
    <View>
      <GrowingTextInput
        aria-label="Notes"
        variant="paragraph"
        placeholder="Add notes"
        scrollEnabled
        errorMessage={validateNotes(inputProps.value)}
        style={styles.input}
        {...inputProps}
      />
      <ChipRow>
        {links.map(({ url, label }) => (
          <Chip
            key={url}
            role="link"
            label={label}
            icon="link"
            tint="accentText"
            onPress={() => openLink(url)}
          />
        ))}
      </ChipRow>
    </View>
  );
}

const styles = StyleSheet.create({ input: { minHeight: MIN_TOUCH_SIZE, maxHeight: 264 } });
