import type { ReactNode } from 'react';
import { Text } from 'react-native';

import type { StyledTextInputProps } from './StyledTextInput';

export function DeviceStyledTextInput({
  Input,
  segments,
  ...inputProps
}: StyledTextInputProps): ReactNode {
  return (
    <Input {...inputProps}>
      <Text>
        {segments.map(({ text, color }, index) => (
          <Text key={index} style={{ color }}>
            {text}
          </Text>
        ))}
      </Text>
    </Input>
  );
}
