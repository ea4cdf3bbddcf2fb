import { StyleSheet } from 'react-native';

export const styles = StyleSheet.create({
  overview: { gap: 10 },
});
