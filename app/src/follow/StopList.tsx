import type { ServiceDetail } from '@train-times/core/api/service';
import type { OnwardStop } from '@train-times/core/follow/stops';
import Bell from 'lucide-react-native/icons/bell';
import { observer } from 'mobx-react-lite';
import { Fragment } from 'react';
import { StyleSheet, View } from 'react-native';
import { useAppModel } from '../model/app-model';
import { portionName } from '../service/portions';
import { serviceName } from '../service/service-name';
import { Icon } from '../ui/Icon';
import { ListRow } from '../ui/ListRow';
import { SectionHeading } from '../ui/SectionHeading';
import { Text } from '../ui/Text';
import { space } from '../ui/theme';
import { useRoomForText } from '../ui/use-room-for-text';

interface Props {
  service: ServiceDetail;
  stops: OnwardStop[];
  onChoose: (stop: OnwardStop) => void;
}

/** The board's destination comes first, then the main train's stops, then each portion's. */
function groupStops(service: ServiceDetail, stops: OnwardStop[], destinationId: string | null) {
  const destination = stops.find(({ ref }) => ref.stationId === destinationId);
  return [
    { title: 'Your destination', stops: destination ? [destination] : [] },
    { title: serviceName(service), stops: stops.filter(({ portion }) => portion === null) },
    ...service.portions.map((portion) => ({
      title: portionName(portion),
      stops: stops.filter((stop) => stop.portion === portion),
    })),
  ].filter((group) => group.stops.length > 0);
}

export const StopList = observer(function StopList({ service, stops, onChoose }: Props) {
  const { destinationFilterId } = useAppModel().preferences.current;
  return (
    <>
      <View style={styles.introduction}>
        <Text role="heading" aria-level={2} variant="time">
          Where are you getting off?
        </Text>
        <Text variant="prose" colour="muted">
          Get an alert for a new platform, a growing delay or a cancellation, and when your stop is next.
        </Text>
      </View>
      {groupStops(service, stops, destinationFilterId).map((group) => (
        <Fragment key={group.title}>
          <SectionHeading title={group.title} />
          {group.stops.map((stop) => (
            <StopRow key={`${stop.ref.stationId}-${stop.ref.visitIndex}`} stop={stop} onPress={() => onChoose(stop)} />
          ))}
        </Fragment>
      ))}
    </>
  );
});

function StopRow({ stop: { point }, onPress }: { stop: OnwardStop; onPress: () => void }) {
  return (
    <ListRow label={`Follow to ${point.name}, ${point.scheduled}`} onPress={onPress}>
      <View style={styles.columns}>
        <Text variant="strong" style={styles.time}>
          {point.scheduled}
        </Text>
        <Text style={useRoomForText(120)}>{point.name}</Text>
      </View>
      <Icon glyph={Bell} colour="muted" />
    </ListRow>
  );
}

const styles = StyleSheet.create({
  introduction: { gap: space.s, paddingHorizontal: space.l, paddingTop: space.xs },
  columns: { flex: 1, flexDirection: 'row', flexWrap: 'wrap', alignItems: 'baseline', columnGap: space.l },
  time: { fontVariant: ['tabular-nums'] },
});
