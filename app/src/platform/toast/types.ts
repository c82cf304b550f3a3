import type { ReactNode } from 'react';

type ShowToast = (title: string, options?: { description?: string }) => unknown;

/** The part of the API that sonner and sonner-native share. */
export interface Toast extends ShowToast {
  success: ShowToast;
  error: ShowToast;
}

/** A prominent toast, positioned so that it covers neither the top of the screen nor the tab bar. */
export type ShowAlertToast = (
  title: string,
  options: { description: string; icon: ReactNode; duration: number },
) => void;
