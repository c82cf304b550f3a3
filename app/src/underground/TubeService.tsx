import type { ServiceDetail } from '@train-times/core/api/service';
import type { UndergroundService } from '@train-times/core/api/underground';
import { hasGone, minutesUntil } from '@train-times/core/railway/countdown';
import type { Instant } from '@train-times/core/time/instant';
import { StyleSheet, View } from 'react-native';
import { useNow } from '../model/use-now';
import { CallingPoints } from '../service/CallingPoints';
import { ServiceHeading } from '../service/ServiceHeading';
import { dotted } from '../ui/phrases';
import { SectionHeading } from '../ui/SectionHeading';
import { Text } from '../ui/Text';
import { space } from '../ui/theme';
import { useLineColour } from './line-colour';
import { LineBar } from './LineBar';
import { RouteMap } from './RouteMap';
import { tubeDiagram } from './tube-diagram';
import { inMinutes, NOT_PUBLISHED } from './tube-words';

interface Props {
  service: ServiceDetail;
  train: UndergroundService;
}

function dueWords({ service, train }: Props, now: Instant): string {
  const { name } = service.callingPoints[service.boardIndex]!;
  if (train.expectedAt === null) return `Has left ${name}`;
  const at = Date.parse(train.expectedAt);
  if (hasGone(at, now)) return train.isArrivalOnly ? 'Should have arrived' : `May have left ${name}`;
  const when = inMinutes(minutesUntil(at, now));
  return train.isArrivalOnly ? `Arrives ${when}, ${NOT_PUBLISHED}` : `Due ${when}`;
}

/** Why the list of calls has no times at its end. */
function caveatOf({ service, train }: Props): string | null {
  if (service.callingPoints.at(-1)!.expected !== null) return null;
  return train.isNumbered
    ? 'Later times appear when TfL predicts them, about half an hour ahead.'
    : 'TfL has not identified this train, so it has no times at other stations.';
}

export function TubeService(props: Props) {
  const { service, train } = props;
  const { routeShape, callingPoints, boardIndex } = service;
  const caveat = caveatOf(props);
  return (
    <>
      <ServiceHeading
        service={service}
        facts={dotted(!train.isArrivalOnly && train.direction, service.destinations[0]?.via)}
      >
        <View style={styles.summary}>
          <LineBar lineId={train.lineId} />
          <View style={styles.words}>
            <Text variant="heading" aria-live="polite">
              {dueWords(props, useNow())}
            </Text>
            {train.location !== null && !service.stale && <Text>{train.location}</Text>}
            {service.destinations.length === 0 && !train.isArrivalOnly && (
              <Text variant="label" colour="warning">
                Check the front of the train: TfL has not said where it is going.
              </Text>
            )}
          </View>
        </View>
        {routeShape && (
          <RouteMap {...{ routeShape, callingPoints, boardIndex }} lineId={train.lineId} lineShape={train.lineShape} />
        )}
      </ServiceHeading>
      <SectionHeading title="Calling points" />
      <View style={styles.calls}>
        <CallingPoints service={service} rows={tubeDiagram(service, useLineColour(train.lineId))} />
      </View>
      {caveat && (
        <Text variant="detail" colour="muted" style={styles.caveat}>
          {caveat}
        </Text>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  summary: { flexDirection: 'row', gap: space.m, marginBottom: space.xs },
  // The train stands above the first stop.
  calls: { paddingTop: space.m },
  caveat: { padding: space.l, paddingBottom: 0 },
  words: { flex: 1, gap: space.xs },
});
