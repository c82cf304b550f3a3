import type { WidgetService } from './types';

/** Null in a browser, which has no widgets. The `.ios` and `.android` files replace this module on phones. */
export const deviceWidgets: WidgetService | null = null;
