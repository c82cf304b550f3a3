import { StyleSheet, View } from 'react-native';
import { Text } from './Text';
import { radius, space, usePalette, type Tone } from './theme';

export function Badge({ label, tone = 'muted' }: { label: string; tone?: Tone }) {
  return (
    <View style={[styles.badge, { backgroundColor: usePalette()[`${tone}Wash`] }]}>
      <Text variant="tag" colour={tone}>
        {label}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  badge: { flexShrink: 1, paddingHorizontal: space.s, paddingVertical: 3, borderRadius: radius.s },
});
