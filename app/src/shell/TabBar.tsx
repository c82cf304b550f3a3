import type { BottomTabBarProps } from 'expo-router/js-tabs';
import MapIcon from 'lucide-react-native/icons/map';
import ScanEye from 'lucide-react-native/icons/scan-eye';
import Search from 'lucide-react-native/icons/search';
import TrainFront from 'lucide-react-native/icons/train-front';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import { StyleSheet, View } from 'react-native';
import { Icon } from '../ui/Icon';
import { Text } from '../ui/Text';
import { MaxTextScale } from '../ui/text-scale';
import { radius, readableWidth, space, usePalette } from '../ui/theme';
import { Touchable } from '../ui/Touchable';

const TABS = [
  { route: 'index', label: 'Departures', glyph: TrainFront },
  { route: 'stations', label: 'Stations', glyph: Search },
  { route: 'map', label: 'Map', glyph: MapIcon },
  { route: 'ar', label: 'AR', glyph: ScanEye },
  { route: 'incidents', label: 'Incidents', glyph: TriangleAlert },
];

/** The largest scale at which the five labels fit side by side. */
const MAX_LABEL_SCALE = 1.15;

export function TabBar({ state, navigation, insets }: BottomTabBarProps) {
  const palette = usePalette();
  const surface = { backgroundColor: palette.ground, borderColor: palette.hairline, paddingBottom: insets.bottom };
  return (
    <View role="navigation" style={[styles.bar, surface]}>
      <View role="tablist" style={styles.tabs}>
        {TABS.map(({ route, label, glyph }) => {
          const isCurrent = state.routes[state.index]?.name === route;
          return (
            <Touchable
              key={route}
              role="tab"
              label={label}
              aria-selected={isCurrent}
              onPress={() => navigation.navigate(route)}
              accessibilityShowsLargeContentViewer
              accessibilityLargeContentTitle={label}
              style={styles.tab}
            >
              <View style={[styles.marker, isCurrent && { backgroundColor: palette.ink }]}>
                <Icon glyph={glyph} colour={isCurrent ? 'onInk' : 'muted'} />
              </View>
              <MaxTextScale value={MAX_LABEL_SCALE}>
                <Text variant="tag" colour={isCurrent ? 'ink' : 'muted'}>
                  {label}
                </Text>
              </MaxTextScale>
            </Touchable>
          );
        })}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  bar: { borderTopWidth: StyleSheet.hairlineWidth },
  tabs: { ...readableWidth, flexDirection: 'row', paddingHorizontal: space.xs },
  tab: { flexGrow: 1, alignItems: 'center', gap: 2, paddingHorizontal: 2, paddingVertical: 6 },
  marker: { paddingHorizontal: 13, paddingVertical: 5, borderRadius: radius.round },
});
