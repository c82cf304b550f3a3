import type { NotificationTaskPayload } from 'expo-notifications';
import { defineTask } from 'expo-task-manager';
import type { Services } from '../services';
import { FOLLOW_TASK_NAME } from './task-name';

/** Must be called by the entry module: a push starts the task without mounting the app. */
export function registerFollowTask(services: Services): void {
  defineTask<NotificationTaskPayload>(FOLLOW_TASK_NAME, async ({ data: payload }) => {
    if ('actionIdentifier' in payload || !payload.data.dataString) return;
    const { handleStatePush } = await import('../../follow/handle-state-push');
    await handleStatePush(JSON.parse(payload.data.dataString), services);
  });
}
