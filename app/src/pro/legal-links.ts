import type { PlansAnswer } from '@train-times/core/api/plans';
import FileText from 'lucide-react-native/icons/file-text';
import Shield from 'lucide-react-native/icons/shield';
import { Linking } from 'react-native';
import { toast } from '../platform/toast/toast';

function openUrl(url: string): void {
  Linking.openURL(url).catch(() => toast.error('That page could not be opened.'));
}

/** Omits a link whose URL the server has not supplied. */
export function getLegalLinks(answer: PlansAnswer | null) {
  const links = [
    { label: 'Terms of use', glyph: FileText, url: answer?.termsUrl },
    { label: 'Privacy policy', glyph: Shield, url: answer?.privacyUrl },
  ];
  return links.flatMap(({ url, ...link }) => (url ? { ...link, onPress: () => openUrl(url) } : []));
}
