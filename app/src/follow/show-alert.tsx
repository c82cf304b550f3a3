import type { FollowAlert } from '@train-times/core/follow/alerts';
import { SECOND_MS } from '@train-times/core/time/instant';
import BellRing from 'lucide-react-native/icons/bell-ring';
import { AccessibilityInfo, Platform } from 'react-native';
import { toast } from 'sonner-native';
import { Icon } from '../ui/Icon';

const DURATION_MS = 10 * SECOND_MS;
const TAB_BAR_CLEARANCE = 56;

/** Shows an alert inside the app. It appears at the bottom, because at the top it would cover the pinned card. */
export function showAlert({ title, body }: FollowAlert): void {
  toast(title, {
    description: body,
    icon: <Icon glyph={BellRing} />,
    important: true,
    duration: DURATION_MS,
    position: 'bottom-center',
    style: { marginBottom: TAB_BAR_CLEARANCE },
  });
  // A toast is a live region, which VoiceOver does not support.
  if (Platform.OS === 'ios') AccessibilityInfo.announceForAccessibility(`${title}. ${body}`);
}
