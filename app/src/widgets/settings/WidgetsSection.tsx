import { router } from 'expo-router';
import LayoutGrid from 'lucide-react-native/icons/layout-grid';
import { LinkRow } from '../../settings/LinkRow';
import { SectionHeading } from '../../ui/SectionHeading';

export function WidgetsSection() {
  return (
    <>
      <SectionHeading title="Widgets" />
      <LinkRow label="Widget station and previews" glyph={LayoutGrid} onPress={() => router.navigate('/widgets')} />
    </>
  );
}
