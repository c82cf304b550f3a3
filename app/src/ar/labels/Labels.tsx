import type { Station } from '@train-times/core/api/stations';
import { distanceMetres } from '@train-times/core/geometry/place';
import TrainFront from 'lucide-react-native/icons/train-front';
import TrainFrontTunnel from 'lucide-react-native/icons/train-front-tunnel';
import { observer } from 'mobx-react-lite';
import { StyleSheet, View } from 'react-native';
import { useAppModel } from '../../model/app-model';
import { Card } from '../../ui/Card';
import { formatDistance } from '../../ui/format-distance';
import { Icon } from '../../ui/Icon';
import { Text } from '../../ui/Text';
import { MAX_OVERLAY_SCALE, MaxTextScale } from '../../ui/text-scale';
import { palettes, radius, space, usePalette } from '../../ui/theme';
import { Touchable } from '../../ui/Touchable';
import type { ArStore } from '../ar-store';
import type { Measurements } from '../measurements';
import type { Frames } from '../use-frames';
import { Pinned } from './Pinned';
import { TrainLines } from './TrainLines';

const STATION_TYPES = {
  rail: { glyph: TrainFront, noun: 'station' },
  underground: { glyph: TrainFrontTunnel, noun: 'Underground station' },
};

function StationMarker({ station, distance }: { station: Station; distance: string }) {
  const { glyph, noun } = STATION_TYPES[station.type];
  return (
    <View
      accessible
      role="img"
      aria-label={`${station.name} ${noun}, ${distance} away`}
      style={[styles.marker, { backgroundColor: usePalette().ink }]}
    >
      <Icon glyph={glyph} colour="onInk" size={14} />
      <Text variant="tag" colour="onInk" style={styles.name}>
        {station.name}
        {station.type === 'underground' && ' Underground'} · {distance}
      </Text>
    </View>
  );
}

interface Props {
  store: ArStore;
  frames: Frames;
  measurements: Measurements;
}

/** The beacons and station markers that are in view. */
export const Labels = observer(function Labels({ store, ...pinning }: Props) {
  const { units } = useAppModel().preferences.current;
  const { fix } = store.standpoint;
  return (
    <View role="group" aria-label="In view" style={styles.layer}>
      <MaxTextScale value={MAX_OVERLAY_SCALE}>
        {store.beacons
          .filter(({ edge }) => edge === null)
          .map((beacon) => (
            <Pinned
              key={beacon.id}
              {...pinning}
              id={beacon.id}
              hasLabel={beacon.hasLabel}
              colour={palettes.dark[beacon.tone]}
            >
              <Touchable label={beacon.sentence} onPress={() => store.open(beacon)}>
                <Card style={styles.beacon}>
                  <TrainLines train={beacon} />
                </Card>
              </Touchable>
            </Pinned>
          ))}
        {store.stations.map((station) => {
          const placing = store.outlook?.placings[station.id];
          const isCrowdedOut = !placing?.hasLabel && station.id in pinning.measurements.labelSizes;
          if (!fix || placing?.edge !== null || isCrowdedOut) return null;
          return (
            <Pinned
              key={station.id}
              {...pinning}
              id={station.id}
              hasLabel={placing.hasLabel}
              colour={palettes.dark.ground}
            >
              <StationMarker station={station} distance={formatDistance(distanceMetres(fix, station), units)} />
            </Pinned>
          );
        })}
      </MaxTextScale>
    </View>
  );
});

const styles = StyleSheet.create({
  layer: { ...StyleSheet.absoluteFill, pointerEvents: 'box-none', isolation: 'isolate' },
  beacon: { paddingHorizontal: space.m, paddingVertical: space.s, borderRadius: radius.m },
  marker: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 6,
    paddingHorizontal: 10,
    paddingVertical: 5,
    borderRadius: radius.l,
  },
  name: { flexShrink: 1 },
});
