/** The background task that Android runs for each FCM data message. */
export const FOLLOW_TASK_NAME = 'follow-push';
