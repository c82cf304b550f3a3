import type { LockScreenService } from './types';

/** Null in a browser. The `.ios` and `.android` files replace this module on phones. */
export const deviceLockScreen: LockScreenService | null = null;
