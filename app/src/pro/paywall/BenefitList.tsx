import { StyleSheet, View } from 'react-native';
import { Icon } from '../../ui/Icon';
import { Text } from '../../ui/Text';
import { space } from '../../ui/theme';
import { PRO_FEATURES, type ProFeature } from '../features';

export function BenefitList({ firstFeature = 'map' }: { firstFeature?: ProFeature }) {
  const first = PRO_FEATURES[firstFeature];
  const features = [first, ...Object.values(PRO_FEATURES).filter((feature) => feature !== first)];
  return (
    <View role="list" style={styles.list}>
      {features.map(({ glyph, name, benefit }) => (
        <View key={name} role="listitem" style={styles.item}>
          <Icon glyph={glyph} size={18} />
          <Text variant="detail" colour="muted" style={styles.text}>
            <Text variant="label">{name}.</Text> {benefit}
          </Text>
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  list: { gap: space.s, paddingBottom: space.xs },
  item: { flexDirection: 'row', alignItems: 'center', gap: space.m },
  text: { flex: 1 },
});
