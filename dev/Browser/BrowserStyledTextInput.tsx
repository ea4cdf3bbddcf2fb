import type { ReactNode } from 'react';
import {
  ScrollView,
  StyleSheet,
  Text,
  View,
  type TextInputKeyPressEvent,
  type TextStyle,
} from 'react-native';

import type { StyledTextInputProps } from '@Services/StyledTextInput/StyledTextInput';

/** A textarea has one color and a fixed height, so a transparent one covers a styled copy. */
export function BrowserStyledTextInput({
  Input,
  segments,
  style,
  ...inputProps
}: StyledTextInputProps): ReactNode {
  const { maxHeight, ...textStyle } = StyleSheet.flatten(style) ?? {};
  const caretStyle = { caretColor: segments[0]?.color } as TextStyle;

  // react-native-web ignores `submitBehavior`.
  function submitOnEnter(event: TextInputKeyPressEvent): void {
    if (event.nativeEvent.key !== 'Enter' || !inputProps.submitBehavior) return;
    event.preventDefault();
    inputProps.onSubmitEditing?.({ ...event, nativeEvent: { text: '' } });
  }

  return (
    <ScrollView style={{ maxHeight }}>
      <View>
        <Text aria-hidden style={textStyle}>
          {segments.map(({ text, color }, index) => (
            <Text key={index} style={{ color }}>
              {text}
            </Text>
          ))}{' '}
        </Text>
        <Input
          {...inputProps}
          value={segments.map((segment) => segment.text).join('')}
          style={[textStyle, styles.overlay, caretStyle]}
          onKeyPress={submitOnEnter}
        />
      </View>
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  overlay: { position: 'absolute', inset: 0, overflow: 'hidden', color: 'transparent' },
});
