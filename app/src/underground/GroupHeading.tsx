import { StyleSheet, View } from 'react-native';
import { Text } from '../ui/Text';
import { space } from '../ui/theme';
import { useRoomForText } from '../ui/use-room-for-text';
import type { TubeGroup } from './board-items';
import { useLineColour } from './line-colour';

export function GroupHeading({ group: { lineId, lineName, title, platform } }: { group: TubeGroup }) {
  return (
    <View style={[styles.heading, { borderColor: useLineColour(lineId) }]}>
      <Text role="heading" aria-level={2} variant="heading" style={useRoomForText(180)}>
        {lineName} <Text colour="muted">{title}</Text>
      </Text>
      {platform !== null && <Text variant="label">Platform {platform}</Text>}
    </View>
  );
}

const styles = StyleSheet.create({
  heading: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'baseline',
    columnGap: space.s,
    padding: space.l,
    paddingBottom: space.s,
    borderBottomWidth: 4,
  },
});
