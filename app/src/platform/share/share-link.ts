import { createURL } from 'expo-linking';
import { Share } from 'react-native';
import { toast } from '../toast/toast';

/** Offers a link to one of the app's screens. */
export function shareLink(title: string, path: string): void {
  // Android sends only the message, so the link goes in it.
  Share.share({ title, message: `${title}\n${createURL(path)}` }).catch(() => toast.error('The link was not shared.'));
}
