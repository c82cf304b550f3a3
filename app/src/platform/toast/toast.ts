import { AccessibilityInfo, Appearance, Platform } from 'react-native';
import { toast as nativeToast } from 'sonner-native';
import { palettes } from '../../ui/theme';
import type { ShowAlertToast, Toast } from './types';

export const toast: Toast = nativeToast;

export const showAlertToast: ShowAlertToast = (title, options) => {
  const { onInk } = Appearance.getColorScheme() === 'dark' ? palettes.dark : palettes.light;
  const styles = { description: { color: onInk } };
  nativeToast(title, { ...options, invert: true, styles, important: true, position: 'center' });
  // A toast is a live region, which VoiceOver does not support.
  if (Platform.OS === 'ios') AccessibilityInfo.announceForAccessibility(`${title}. ${options.description}`);
};
