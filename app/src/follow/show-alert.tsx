import type { FollowAlert } from '@train-times/core/follow/alerts';
import { SECOND_MS } from '@train-times/core/time/instant';
import BellRing from 'lucide-react-native/icons/bell-ring';
import { showAlertToast } from '../platform/toast/toast';
import { Icon } from '../ui/Icon';

const DURATION_MS = 10 * SECOND_MS;

/** Shows an alert inside the app. */
export function showAlert({ title, body }: FollowAlert): void {
  showAlertToast(title, { description: body, icon: <Icon glyph={BellRing} colour="onInk" />, duration: DURATION_MS });
}
