import { toast } from 'sonner';
import type { ShowAlertToast } from './types';

export { toast };

export const showAlertToast: ShowAlertToast = (title, options) => {
  toast(title, { ...options, invert: true });
};
