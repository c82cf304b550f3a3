import { router } from 'expo-router';
import OctagonAlert from 'lucide-react-native/icons/octagon-alert';
import { SectionHeading } from '../ui/SectionHeading';
import { LinkRow } from './LinkRow';

export function SafetySection() {
  return (
    <>
      <SectionHeading title="Safety" />
      <LinkRow label="Safety notice" glyph={OctagonAlert} onPress={() => router.navigate('/safety')} />
    </>
  );
}
