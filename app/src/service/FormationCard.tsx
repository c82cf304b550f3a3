import type { Formation } from '@train-times/core/api/service';
import { StyleSheet, View } from 'react-native';
import { Text } from '../ui/Text';
import { radius, space, usePalette } from '../ui/theme';
import { coachCount } from './coach-words';
import { Coaches } from './Coaches';

function factsOf(formation: Formation) {
  const facts = {
    Category: formation.category,
    Power: formation.powerType,
    'Timed as': formation.timingLoad,
    'Planned top speed': formation.maxSpeedMph && `${formation.maxSpeedMph} mph`,
    Seating: formation.seatingClasses.join(', '),
    Reservations: formation.reservations,
    Catering: formation.catering,
    Operation: formation.operatingChars.join(', '),
  };
  return Object.entries(facts).filter(([, value]) => value);
}

/** What a train is made of, as far as its operator says. */
export function FormationCard({ formation }: { formation: Formation | null }) {
  const { well, hairline } = usePalette();
  return (
    <View style={[styles.card, { backgroundColor: well }]}>
      {formation?.carriages ? (
        <Text variant="heading">{coachCount(formation.carriages)}</Text>
      ) : (
        <Text colour="muted">Operator does not supply carriage data</Text>
      )}
      {formation && formation.coaches.length > 0 && <Coaches coaches={formation.coaches} />}
      {formation &&
        factsOf(formation).map(([name, value]) => (
          <View key={name} accessible style={[styles.fact, { borderColor: hairline }]}>
            <Text variant="detail" colour="muted">
              {name}
            </Text>
            <Text variant="label" style={styles.value}>
              {value}
            </Text>
          </View>
        ))}
    </View>
  );
}

const styles = StyleSheet.create({
  card: { gap: space.m, marginHorizontal: space.l, padding: space.l, borderRadius: radius.m },
  fact: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'baseline',
    justifyContent: 'space-between',
    columnGap: space.l,
    paddingTop: space.m,
    borderTopWidth: StyleSheet.hairlineWidth,
  },
  value: { flexShrink: 1 },
});
