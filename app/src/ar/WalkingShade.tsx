import Footprints from 'lucide-react-native/icons/footprints';
import { StyleSheet, View } from 'react-native';
import { Text } from '../ui/Text';
import { palettes, space } from '../ui/theme';
import { SHADE } from './TopBand';

export function WalkingShade() {
  return (
    <View accessible role="alert" aria-live="assertive" style={styles.shade}>
      <Footprints aria-hidden size={44} color={palettes.dark.ink} />
      <Text variant="title" style={styles.words}>
        Please stand still
      </Text>
      <Text variant="prose" style={styles.words}>
        Do not use your phone while walking near the railway. The view comes back when you stop.
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  shade: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: space.m,
    padding: space.l,
    backgroundColor: SHADE,
  },
  words: { maxWidth: 340, textAlign: 'center', color: palettes.dark.ink },
});
