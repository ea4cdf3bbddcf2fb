import type { ComponentType, Ref } from 'react';
import type { TextInput, TextInputProps } from 'react-native';

export interface TextSegment {
  text: string;
  color: string;
}

type InputProps = TextInputProps & { ref?: Ref<TextInput> };

export interface StyledTextInputProps extends InputProps {
  Input: ComponentType<InputProps>;
  /** Concatenated, the segments are the input's value. */
  segments: readonly TextSegment[];
}

/** A text input whose value has several colors. */
export type StyledTextInput = ComponentType<StyledTextInputProps>;
