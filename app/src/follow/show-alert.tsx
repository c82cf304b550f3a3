import type { FollowAlert } from '@train-times/core/follow/alerts';
import { SECOND_MS } from '@train-times/core/time/instant';
import BellRing from 'lucide-react-native/icons/bell-ring';
import { AccessibilityInfo, Appearance, Platform } from 'react-native';
import { toast } from 'sonner-native';
import { Icon } from '../ui/Icon';
import { palettes } from '../ui/theme';

const DURATION_MS = 10 * SECOND_MS;

/** Shows an alert inside the app. It is centred, so that it covers neither the pinned card nor the tab bar. */
export function showAlert({ title, body }: FollowAlert): void {
  const { onInk } = Appearance.getColorScheme() === 'dark' ? palettes.dark : palettes.light;
  toast(title, {
    description: body,
    icon: <Icon glyph={BellRing} colour="onInk" />,
    invert: true,
    styles: { description: { color: onInk } },
    important: true,
    duration: DURATION_MS,
    position: 'center',
  });
  // A toast is a live region, which VoiceOver does not support.
  if (Platform.OS === 'ios') AccessibilityInfo.announceForAccessibility(`${title}. ${body}`);
}
