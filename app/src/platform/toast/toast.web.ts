import { toast as webToast } from 'sonner';
import type { ShowAlertToast, Toast } from './types';

export const toast: Toast = webToast;

export const showAlertToast: ShowAlertToast = (title, options) => {
  webToast(title, { ...options, invert: true });
};
