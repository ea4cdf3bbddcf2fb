import { Platform } from 'react-native';

/** For use inside a sentence. */
export const STORE_NAME = Platform.OS === 'android' ? 'Google Play' : 'the App Store';
