import { ageFollowState } from '@train-times/core/follow/state';
import type { FollowState } from '@train-times/core/follow/state-schema';
import { minutesUntil } from '@train-times/core/railway/countdown';
import { describePlatform } from '@train-times/core/railway/train-status';
import type { Instant } from '@train-times/core/time/instant';
import { router } from 'expo-router';
import Bell from 'lucide-react-native/icons/bell';
import BellOff from 'lucide-react-native/icons/bell-off';
import Check from 'lucide-react-native/icons/check';
import X from 'lucide-react-native/icons/x';
import { StyleSheet, View } from 'react-native';
import { TrainColumns } from '../departures/TrainColumns';
import { useNow } from '../model/use-now';
import { servicePath } from '../service/service-path';
import { Card } from '../ui/Card';
import { formatMinutes } from '../ui/format-time';
import { Icon } from '../ui/Icon';
import { IconButton } from '../ui/IconButton';
import { ListRow } from '../ui/ListRow';
import { dotted, preventWrap, spoken } from '../ui/phrases';
import { PlatformBadge } from '../ui/PlatformBadge';
import { Text } from '../ui/Text';
import { space } from '../ui/theme';
import { JourneyProgress } from './JourneyProgress';
import type { Follow } from './saved-follows';

/** Adds a countdown to the headline, unless the data is not live or the time is unknown. */
function getTitle({ phase, headline, isLive, hasEnded, departsAt, arrivesAt }: FollowState, now: Instant): string {
  const eventAt = phase === 'waiting' ? departsAt : arrivesAt;
  if (!isLive || hasEnded || eventAt === null) return headline;
  const minutes = minutesUntil(eventAt, now);
  const duration = preventWrap(formatMinutes(minutes));
  if (phase === 'waiting') return minutes === 0 ? `${headline} now` : `${headline} in ${duration}`;
  return dotted(headline, minutes === 0 ? 'due now' : `${duration} to go`);
}

function getGlyph({ phase, hasEnded }: FollowState) {
  if (phase === 'arrived') return Check;
  return hasEnded ? BellOff : Bell;
}

export function FollowCard({ follow, onStop }: { follow: Follow; onStop: () => void }) {
  const now = useNow();
  const state = ageFollowState(follow.state, now);
  const { row, caption, portionAdvice, formerPlatform, trainName } = state;
  const staleNote = state.isLive ? null : dotted('Not live', `last updated ${state.updatedTime}`);
  const hasPlatform = state.phase === 'waiting' || row.platform !== null;
  const titleColour = row.isCancelled ? 'bad' : 'ink';
  const rowText = { colour: row.isCancelled ? 'muted' : 'ink', style: row.isCancelled && styles.cancelled } as const;
  const label = spoken(
    `Following: ${row.time} ${row.destination}`,
    row.status,
    row.platform !== null && describePlatform({ platform: row.platform, formerPlatform }),
    caption,
    portionAdvice,
    staleNote,
  );

  return (
    <Card style={styles.card}>
      <View style={styles.header}>
        <Icon glyph={getGlyph(state)} size={16} colour={titleColour} />
        <Text variant="label" colour={titleColour} style={styles.title}>
          {getTitle(state, now)}
        </Text>
        <IconButton
          label={`${state.hasEnded ? 'Dismiss' : 'Stop following'} the ${trainName}`}
          glyph={X}
          colour="muted"
          onPress={onStop}
        />
      </View>
      <ListRow label={label} onPress={() => router.navigate(servicePath(follow.serviceId))}>
        <View style={styles.body}>
          <TrainColumns
            time={
              <>
                <Text variant="time" {...rowText}>
                  {row.time}
                </Text>
                <Text variant="label" colour={row.tone}>
                  {row.status}
                </Text>
              </>
            }
            platform={hasPlatform && <PlatformBadge platform={row.platform} formerPlatform={formerPlatform} />}
          >
            <Text variant="strong" {...rowText}>
              {row.destination}
            </Text>
            <Text variant="detail" colour="muted">
              {caption}
            </Text>
          </TrainColumns>
          {[portionAdvice, staleNote].filter(Boolean).map((warning) => (
            <Text key={warning} variant="label" colour="warning">
              {warning}
            </Text>
          ))}
          <JourneyProgress state={state} now={now} />
        </View>
      </ListRow>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { padding: 0 },
  header: { flexDirection: 'row', alignItems: 'center', gap: space.s, paddingLeft: space.l, paddingRight: space.xs },
  title: { flex: 1, paddingVertical: space.s },
  body: { flex: 1, gap: space.s },
  cancelled: { textDecorationLine: 'line-through' },
});
