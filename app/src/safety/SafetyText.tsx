import EyeOff from 'lucide-react-native/icons/eye-off';
import Footprints from 'lucide-react-native/icons/footprints';
import OctagonAlert from 'lucide-react-native/icons/octagon-alert';
import Radar from 'lucide-react-native/icons/radar';
import { StyleSheet, View } from 'react-native';
import { Icon } from '../ui/Icon';
import { Text } from '../ui/Text';
import { useIsStacked } from '../ui/text-scale';
import { TextLink } from '../ui/TextLink';
import { space } from '../ui/theme';

const POINTS = [
  {
    glyph: OctagonAlert,
    title: 'Not for safety-critical use',
    text: 'Never use this app to judge whether a level crossing or a line is clear.',
  },
  {
    glyph: Radar,
    title: 'Positions are estimates',
    text: 'They are worked out from reported times, and may be wrong.',
  },
  {
    glyph: EyeOff,
    title: 'Not all trains are shown',
    text:
      'Trains that do not stop at the nearest station are not shown in AR, nor on the map unless “All trains” is on, ' +
      'and even then some are missing. Freight and other non-passenger trains are never shown.',
  },
  {
    glyph: Footprints,
    title: 'Stand still to look',
    text: 'Do not use your phone while walking, and take great care near railways.',
  },
];

export function SafetyText() {
  const isStacked = useIsStacked();
  return (
    <View style={styles.points}>
      {POINTS.map(({ glyph, title, text }) => (
        <View key={title} style={isStacked ? styles.stackedPoint : styles.point}>
          <Icon glyph={glyph} size={24} />
          <View style={styles.words}>
            <Text role="heading" aria-level={2} variant="strong">
              {title}
            </Text>
            <Text variant="prose" colour="muted">
              {text}
            </Text>
          </View>
        </View>
      ))}
      <Text variant="detail" colour="muted">
        Data from <TextLink url="https://www.nationalrail.co.uk">National Rail Enquiries</TextLink>, TfL Open Data and
        Network Rail.
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  points: { gap: space.xl, padding: space.xl },
  point: { flexDirection: 'row', gap: space.l },
  stackedPoint: { gap: space.s },
  words: { flexShrink: 1, gap: space.xs },
});
