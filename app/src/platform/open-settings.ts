import { Linking } from 'react-native';

/** Opens the system's settings for this app, where a refused permission can be given. */
export const openSettings: (() => void) | null = () => void Linking.openSettings();
