import ChevronUp from 'lucide-react-native/icons/chevron-up';
import Move from 'lucide-react-native/icons/move';
import { observer } from 'mobx-react-lite';
import { StyleSheet, View } from 'react-native';
import { Card } from '../../ui/Card';
import { Chip } from '../../ui/Chip';
import { Icon } from '../../ui/Icon';
import { ListRow } from '../../ui/ListRow';
import { spoken } from '../../ui/phrases';
import { PlatformBadge } from '../../ui/PlatformBadge';
import { Text } from '../../ui/Text';
import { MAX_OVERLAY_SCALE, MaxTextScale } from '../../ui/text-scale';
import { readableWidth, space } from '../../ui/theme';
import { Touchable } from '../../ui/Touchable';
import { useRoomForText } from '../../ui/use-room-for-text';
import type { ArStore } from '../ar-store';
import { EdgeArrows } from '../labels/EdgeArrows';
import { TrainLines } from '../labels/TrainLines';
import type { LineUp } from '../use-line-up';
import { LineUpPanel } from './LineUp';
import { Sheet } from './Sheet';
import { TrainSheet } from './TrainSheet';

const StationBar = observer(function StationBar({ store, name }: { store: ArStore; name: string }) {
  const count = store.beacons.length;
  const departures = `${count} ${count === 1 ? 'departure' : 'departures'} placed`;
  const title = <Text variant="strong">{name}</Text>;
  return (
    <Card style={styles.bar}>
      {count === 0 ? (
        <View style={styles.station}>{title}</View>
      ) : (
        <Touchable
          label={`${name}, ${departures}`}
          aria-expanded={false}
          onPress={() => store.open('trains')}
          style={styles.station}
        >
          {title}
          <View style={styles.count}>
            <Text variant="detail" colour="muted">
              {departures}
            </Text>
            <Icon glyph={ChevronUp} colour="muted" size={16} />
          </View>
        </Touchable>
      )}
      <Chip label="Line up" glyph={Move} onPress={() => store.open('lineUp')} />
    </Card>
  );
});

/** The foot of the view: the edge arrows and the station, or whichever panel is open. */
export const Foot = observer(function Foot({ store, lineUp }: { store: ArStore; lineUp: LineUp }) {
  const { panel, station } = store;
  const linesWidth = useRoomForText(130);
  const close = () => store.open(null);
  if (!station) return null;
  if (panel === 'lineUp') return <LineUpPanel lineUp={lineUp} onClose={close} />;
  if (panel === 'trains') {
    return (
      <Sheet title={`From ${station.name}`} onClose={close}>
        {store.beacons.map((beacon) => (
          <ListRow
            key={beacon.id}
            label={spoken(beacon.sentence, beacon.platform && `Plat ${beacon.platform}`)}
            onPress={() => store.open(beacon)}
          >
            <View style={styles.train}>
              <View style={linesWidth}>
                <TrainLines train={beacon} />
              </View>
              <PlatformBadge platform={beacon.platform} />
            </View>
          </ListRow>
        ))}
      </Sheet>
    );
  }
  if (panel) return <TrainSheet key={panel.id} train={panel} onClose={close} />;
  return (
    <MaxTextScale value={MAX_OVERLAY_SCALE}>
      <EdgeArrows store={store} />
      <StationBar store={store} name={station.name} />
    </MaxTextScale>
  );
});

const styles = StyleSheet.create({
  bar: {
    ...readableWidth,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    columnGap: space.s,
    paddingVertical: space.s,
    paddingRight: space.m,
  },
  station: { flexGrow: 1, flexShrink: 1, justifyContent: 'center' },
  train: { flex: 1, flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', gap: space.s },
  count: { flexDirection: 'row', alignItems: 'center', gap: space.xs },
});
