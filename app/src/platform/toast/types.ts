import type { ReactNode } from 'react';

/** A prominent toast, positioned so that it covers neither the top of the screen nor the tab bar. */
export type ShowAlertToast = (
  title: string,
  options: { description: string; icon: ReactNode; duration: number },
) => void;
