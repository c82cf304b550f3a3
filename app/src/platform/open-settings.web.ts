/** A browser lets no page open its settings. */
export const openSettings: (() => void) | null = null;
