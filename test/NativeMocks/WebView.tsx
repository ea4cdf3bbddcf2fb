import { useImperativeHandle } from 'react';
import { View } from 'react-native';

export const mockInjectJavaScript = jest.fn();

export function WebView({ ref, ...props }) {
  useImperativeHandle(ref, () => ({ injectJavaScript: mockInjectJavaScript }));
  return <View testID="webView" {...props} />;
}
