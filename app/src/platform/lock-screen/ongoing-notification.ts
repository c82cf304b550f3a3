import { getDisplayDeadline } from '@train-times/core/follow/lock-screen';
import { markNotLive } from '@train-times/core/follow/state';
import type { FollowState } from '@train-times/core/follow/state-schema';
import * as Notifications from 'expo-notifications';
import { dotted } from '../../ui/phrases';
import { FOLLOW_TASK_NAME } from './task-name';

const CHANNEL_ID = 'follow-status';

function describePlatform({ row, formerPlatform }: FollowState): string | null {
  if (row.platform === null) return null;
  return formerPlatform === null ? `Platform ${row.platform}` : `Platform ${row.platform} (was ${formerPlatform})`;
}

function createContent(state: FollowState): Notifications.NotificationContentInput {
  const { row, headline, caption, portionAdvice, isLive, hasEnded, updatedTime } = state;
  return {
    title: dotted(`${row.time} ${row.destination}`, row.status),
    body: [dotted(describePlatform(state), headline), portionAdvice, caption].filter(Boolean).join('\n'),
    subtitle: isLive ? `Updated ${updatedTime}` : dotted('Not live', `last updated ${updatedTime}`),
    // Without updates nothing would ever end the notification, so the user must be able to dismiss it.
    sticky: isLive && !hasEnded,
    autoDismiss: hasEnded,
    sound: false,
  };
}

/** Android remembers both the channel and the task after the app exits. */
export async function prepareOngoingNotifications(): Promise<void> {
  await Notifications.setNotificationChannelAsync(CHANNEL_ID, {
    name: 'Followed train',
    description: 'The time and platform of a train that you follow',
    // Many lock screens hide notifications of lower importance.
    importance: Notifications.AndroidImportance.DEFAULT,
    sound: null,
    enableVibrate: false,
    showBadge: false,
  });
  await Notifications.registerTaskAsync(FOLLOW_TASK_NAME);
}

/** A notification has no stale date, so its "Not live" replacement is scheduled under the same `identifier`. */
export async function showOngoingNotification(identifier: string, state: FollowState): Promise<void> {
  const staleAt = getDisplayDeadline(state);
  const isStale = !state.hasEnded && Date.now() >= staleAt;
  const staleContent = createContent(markNotLive(state));

  await Notifications.cancelScheduledNotificationAsync(identifier);
  await Notifications.scheduleNotificationAsync({
    identifier,
    content: isStale ? staleContent : createContent(state),
    trigger: { channelId: CHANNEL_ID },
  });
  if (isStale || state.hasEnded || !state.isLive) return;
  await Notifications.scheduleNotificationAsync({
    identifier,
    content: staleContent,
    trigger: { type: Notifications.SchedulableTriggerInputTypes.DATE, date: staleAt, channelId: CHANNEL_ID },
  });
}

export async function removeOngoingNotification(identifier: string): Promise<void> {
  await Notifications.cancelScheduledNotificationAsync(identifier);
  await Notifications.dismissNotificationAsync(identifier);
}
