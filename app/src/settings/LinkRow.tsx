import ChevronRight from 'lucide-react-native/icons/chevron-right';
import { StyleSheet } from 'react-native';
import { Icon, type Glyph } from '../ui/Icon';
import { ListRow } from '../ui/ListRow';
import { Text } from '../ui/Text';

/** A setting that leads somewhere else. */
export function LinkRow({ label, glyph, onPress }: { label: string; glyph: Glyph; onPress: () => void }) {
  return (
    <ListRow label={label} onPress={onPress}>
      <Icon glyph={glyph} />
      <Text style={styles.label}>{label}</Text>
      <Icon glyph={ChevronRight} colour="muted" />
    </ListRow>
  );
}

const styles = StyleSheet.create({ label: { flex: 1 } });
