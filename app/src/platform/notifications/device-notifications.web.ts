import type { NotificationService } from './types';

/** The browser build receives no pushes. */
export const deviceNotifications: NotificationService | null = null;
