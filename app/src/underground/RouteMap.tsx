import type { ServiceDetail } from '@train-times/core/api/service';
import type { UndergroundService } from '@train-times/core/api/underground';
import { decodePath, verticesOf } from '@train-times/core/geometry/path';
import type { Place } from '@train-times/core/geometry/place';
import { memo } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import Svg, { Circle, G, Path } from 'react-native-svg';
import { Text } from '../ui/Text';
import { MAX_OVERLAY_SCALE, MaxTextScale } from '../ui/text-scale';
import { radius, readableWidth, space, usePalette } from '../ui/theme';
import { useLineColour } from './line-colour';
import { fitRoute } from './route-drawing';

const HEIGHT_POINTS = 290;
const NAME_GAP_POINTS = 11;

interface Props
  extends Pick<ServiceDetail, 'callingPoints' | 'boardIndex'>, Pick<UndergroundService, 'lineId' | 'lineShape'> {
  routeShape: [number, number][];
}

/** The train's route at its true shape, over the rest of its line. */
export const RouteMap = memo(function RouteMap({ routeShape, lineShape, lineId, callingPoints, boardIndex }: Props) {
  const palette = usePalette();
  const colour = useLineColour(lineId);
  const width = Math.min(useWindowDimensions().width, readableWidth.maxWidth) - 2 * space.l;
  const route = routeShape.map(([lat, lon]) => ({ lat, lon }));
  const locate = fitRoute(route, width, HEIGHT_POINTS);
  const trace = (places: Place[]) =>
    `M${places
      .map(locate)
      .map(({ x, y }) => `${x.toFixed(1)} ${y.toFixed(1)}`)
      .join('L')}`;

  const stops = callingPoints.map(({ name, lat, lon }) => ({ name, ...locate({ lat: lat ?? 0, lon: lon ?? 0 }) }));
  const [start, end] = [stops[boardIndex < stops.length - 1 ? boardIndex : 0]!, stops.at(-1)!];
  const [upper, lower] = start.y < end.y ? [start, end] : [end, start];
  return (
    <View
      accessible
      role="img"
      aria-label={`Route map from ${start.name} to ${end.name}`}
      style={[styles.map, { backgroundColor: palette.well }]}
    >
      <Svg width={width} height={HEIGHT_POINTS}>
        <G fill="none" stroke={colour} strokeLinecap="round" strokeLinejoin="round">
          <Path
            d={lineShape.map((link) => trace(verticesOf(decodePath(link)))).join('')}
            strokeWidth={3}
            opacity={0.25}
          />
          <Path d={trace(route)} strokeWidth={6} />
        </G>
        {stops.map(({ x, y }, index) => (
          <Circle key={index} cx={x} cy={y} r={1.75} fill={palette.well} />
        ))}
        {[start, end].map(({ x, y }, index) => (
          <Circle key={index} cx={x} cy={y} r={6} fill={palette.ground} stroke={palette.ink} strokeWidth={3} />
        ))}
      </Svg>
      <StopName
        name={upper.name}
        share={upper.x / width}
        edge={{ bottom: HEIGHT_POINTS - upper.y + NAME_GAP_POINTS }}
      />
      <StopName name={lower.name} share={lower.x / width} edge={{ top: lower.y + NAME_GAP_POINTS }} />
    </View>
  );
});

/** The spare width is split as the stop splits the map, which keeps a name of any length by its stop and in view. */
function StopName({ name, share, edge }: { name: string; share: number; edge: { top: number } | { bottom: number } }) {
  return (
    <View style={[styles.band, edge]}>
      <View style={{ flexGrow: share }} />
      <View style={[styles.name, { backgroundColor: usePalette().ground }]}>
        <MaxTextScale value={MAX_OVERLAY_SCALE}>
          <Text variant="tag">{name}</Text>
        </MaxTextScale>
      </View>
      <View style={{ flexGrow: 1 - share }} />
    </View>
  );
}

const styles = StyleSheet.create({
  map: { overflow: 'hidden', borderRadius: radius.m },
  band: { position: 'absolute', left: space.s, right: space.s, flexDirection: 'row' },
  name: { flexShrink: 1, paddingHorizontal: space.s, paddingVertical: 3, borderRadius: radius.s },
});
