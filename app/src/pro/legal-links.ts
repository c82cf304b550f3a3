import type { PlansAnswer } from '@train-times/core/api/plans';
import FileText from 'lucide-react-native/icons/file-text';
import Shield from 'lucide-react-native/icons/shield';
import { openUrl } from '../platform/open-url';

/** Omits a link whose URL the server has not supplied. */
export function getLegalLinks(answer: PlansAnswer | null) {
  const links = [
    { label: 'Terms of use', glyph: FileText, url: answer?.termsUrl },
    { label: 'Privacy policy', glyph: Shield, url: answer?.privacyUrl },
  ];
  return links.flatMap(({ url, ...link }) => (url ? { ...link, onPress: () => openUrl(url) } : []));
}
