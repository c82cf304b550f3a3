import { AccessibilityInfo, Appearance, Platform } from 'react-native';
import { toast } from 'sonner-native';
import { palettes } from '../../ui/theme';
import type { ShowAlertToast } from './types';

export { toast };

export const showAlertToast: ShowAlertToast = (title, options) => {
  const { onInk } = Appearance.getColorScheme() === 'dark' ? palettes.dark : palettes.light;
  const styles = { description: { color: onInk } };
  toast(title, { ...options, invert: true, styles, important: true, position: 'center' });
  // A toast is a live region, which VoiceOver does not support.
  if (Platform.OS === 'ios') AccessibilityInfo.announceForAccessibility(`${title}. ${options.description}`);
};
