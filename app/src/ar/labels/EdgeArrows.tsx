import type { Edge } from '@train-times/core/ar/direction';
import ArrowDown from 'lucide-react-native/icons/arrow-down';
import ArrowLeft from 'lucide-react-native/icons/arrow-left';
import ArrowRight from 'lucide-react-native/icons/arrow-right';
import ArrowUp from 'lucide-react-native/icons/arrow-up';
import { observer } from 'mobx-react-lite';
import { StyleSheet, View } from 'react-native';
import { Card } from '../../ui/Card';
import { Icon } from '../../ui/Icon';
import { dotted, preventWrap, spoken } from '../../ui/phrases';
import { Text } from '../../ui/Text';
import { useIsStacked } from '../../ui/text-scale';
import { radius, space } from '../../ui/theme';
import { Touchable } from '../../ui/Touchable';
import type { ArStore } from '../ar-store';

const MIN_SIDE_BY_SIDE_POINTS = 300;

const ARROWS = {
  left: { glyph: ArrowLeft, advice: 'Turn left', flexDirection: 'row' },
  right: { glyph: ArrowRight, advice: 'Turn right', flexDirection: 'row-reverse' },
  top: { glyph: ArrowUp, advice: 'Point higher', flexDirection: 'row' },
  bottom: { glyph: ArrowDown, advice: 'Point lower', flexDirection: 'row' },
} as const;

/** Names the most pressing train beyond an edge, and counts the others. */
const EdgeArrow = observer(function EdgeArrow({ store, edge }: { store: ArStore; edge: Edge }) {
  const [first, ...others] = store.beacons.filter((beacon) => beacon.edge === edge);
  if (!first) return null;
  const { glyph, advice, flexDirection } = ARROWS[edge];
  const more = others.length > 0 && `${others.length} more`;
  return (
    <Touchable
      label={spoken(`${advice} for the ${first.time} ${first.destination}`, first.distance, more && `${more} that way`)}
      onPress={() => store.open(first)}
      style={styles[edge]}
    >
      <Card style={[styles.arrow, { flexDirection }]}>
        <Icon glyph={glyph} />
        <View style={styles.words}>
          <Text variant="label">
            {first.time} {first.destination}
          </Text>
          <Text variant="tag" colour="muted">
            {dotted(first.distance, more && preventWrap(more))}
          </Text>
        </View>
      </Card>
    </Touchable>
  );
});

export function EdgeArrows({ store }: { store: ArStore }) {
  return (
    <>
      <EdgeArrow store={store} edge="top" />
      <View style={[styles.sides, useIsStacked(MIN_SIDE_BY_SIDE_POINTS) && styles.wrapping]}>
        <EdgeArrow store={store} edge="left" />
        <EdgeArrow store={store} edge="right" />
      </View>
      <EdgeArrow store={store} edge="bottom" />
    </>
  );
}

const styles = StyleSheet.create({
  sides: { flexDirection: 'row', alignItems: 'flex-end', gap: space.s, pointerEvents: 'box-none' },
  wrapping: { flexWrap: 'wrap' },
  left: { flexShrink: 1 },
  right: { flexShrink: 1, marginLeft: 'auto' },
  top: { alignSelf: 'center' },
  bottom: { alignSelf: 'center' },
  arrow: {
    alignItems: 'center',
    gap: space.s,
    paddingHorizontal: 10,
    paddingVertical: space.s,
    borderRadius: radius.m,
  },
  words: { flexShrink: 1 },
});
