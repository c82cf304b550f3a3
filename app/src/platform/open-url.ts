import { Linking } from 'react-native';
import { toast } from './toast/toast';

export function openUrl(url: string): void {
  Linking.openURL(url).catch(() => toast.error('That page could not be opened.'));
}
