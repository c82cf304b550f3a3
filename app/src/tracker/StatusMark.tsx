import { View } from 'react-native';
import Svg, { Circle, Path } from 'react-native-svg';
import { useMapColours } from './map-colours';
import { GLYPH_WIDTH, MARKS, type Mark } from './train-marks';

/** A train's marker as it is on the map. Beside its words, it is the key to the map. */
export function StatusMark({ mark, size }: { mark: Mark; size: number }) {
  const { fill, glyph } = useMapColours().markers[MARKS[mark].tone];
  return (
    <View aria-hidden>
      <Svg width={size} height={size} viewBox="-10 -10 20 20">
        <Circle r={10} fill={fill} />
        <Path
          d={MARKS[mark].glyph}
          fill="none"
          stroke={glyph}
          strokeWidth={GLYPH_WIDTH}
          strokeLinecap="round"
          strokeLinejoin="round"
        />
      </Svg>
    </View>
  );
}
