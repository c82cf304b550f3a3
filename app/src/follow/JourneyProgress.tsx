import type { FollowState } from '@train-times/core/follow/state-schema';
import type { Instant } from '@train-times/core/time/instant';
import { StyleSheet, View } from 'react-native';
import { radius, usePalette } from '../ui/theme';

/** The share of the journey time that has passed. It stops advancing when the data is not live. */
export function JourneyProgress({ state, now }: { state: FollowState; now: Instant }) {
  const { phase, departsAt, arrivesAt, isLive, generatedAt } = state;
  const { ink, muted, hairline } = usePalette();
  const isUnderWay = phase === 'travelling' || phase === 'approaching';
  if (!isUnderWay || departsAt === null || arrivesAt === null || arrivesAt <= departsAt) return null;

  const fraction = ((isLive ? now : generatedAt) - departsAt) / (arrivesAt - departsAt);
  const percent = 100 * Math.min(1, Math.max(0, fraction));
  return (
    <View aria-hidden style={[styles.bar, { backgroundColor: hairline }]}>
      <View style={[styles.bar, { width: `${percent}%`, backgroundColor: isLive ? ink : muted }]} />
    </View>
  );
}

const styles = StyleSheet.create({ bar: { height: 4, borderRadius: radius.round } });
