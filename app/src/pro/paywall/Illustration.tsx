import { StyleSheet, useWindowDimensions, View } from 'react-native';
import Svg, { Circle, G, Path, Text } from 'react-native-svg';
import { useFontScale } from '../../ui/font-scale';
import { radius, usePalette, type Tone } from '../../ui/theme';
import { typeface } from '../../ui/typeface';

/** In a shorter window, or with larger text, the prices need the space. */
const MIN_WINDOW_HEIGHT = 740;

/** The drawing is cropped to its container. The markers lie within the central 358 × 96 points, which always show. */
const VIEW_BOX = '-179 -130 358 260';
const MAIN_LINE = 'M-200 26H-62Q-46 26-35 15L-15-5Q-4-16 12-16H200';
const BRANCH_LINES = [
  'M-130 26Q-114 26-103 37L10 150',
  'M30-16Q46-16 57-27L180-150',
  'M-200-70H-130Q-114-70-103-81L-40-144',
  'M200 78H126Q110 78 99 89L44 144',
].join('');
const STATIONS = [
  [-156, 26],
  [-25, 5],
  [152, -16],
  [-58, 82],
  [112, -82],
  [-150, -70],
  [146, 78],
];

/** A stylised piece of the tracker map. It takes the vertical space that the paywall's text leaves. */
export function Illustration() {
  const palette = usePalette();
  const { height } = useWindowDimensions();
  const fontScale = useFontScale();
  if (height / fontScale < MIN_WINDOW_HEIGHT) return null;
  return (
    <View aria-hidden style={[styles.frame, { backgroundColor: palette.well }]}>
      <Svg width="100%" height="100%" viewBox={VIEW_BOX} preserveAspectRatio="xMidYMid slice" style={styles.drawing}>
        <Path d={BRANCH_LINES} fill="none" stroke={palette.muted} strokeOpacity={0.4} strokeWidth={2.5} />
        <Path d={MAIN_LINE} fill="none" stroke={palette.ink} strokeWidth={3.5} />
        {STATIONS.map(([x, y], index) => (
          <Circle key={index} cx={x} cy={y} r={5} fill={palette.ground} stroke={palette.ink} strokeWidth={2.5} />
        ))}
        <TrainMarker x={-90} y={26} rotationDeg={0} labelOffset={-36} tone="good" label="On time" />
        <TrainMarker x={92} y={-16} rotationDeg={180} labelOffset={36} tone="warning" label="3 min late" />
      </Svg>
    </View>
  );
}

interface MarkerProps {
  x: number;
  y: number;
  rotationDeg: number;
  labelOffset: number;
  tone: Tone;
  label: string;
}

function TrainMarker({ x, y, rotationDeg, labelOffset, tone, label }: MarkerProps) {
  const palette = usePalette();
  return (
    <G transform={`translate(${x} ${y})`}>
      <Circle r={19} fill={palette[tone]} fillOpacity={0.18} />
      <Circle r={12} fill={palette[tone]} stroke={palette.ground} strokeWidth={2} />
      <Path d="M6 0-4-5.5-1.5 0-4 5.5Z" fill={palette.ground} transform={`rotate(${rotationDeg})`} />
      <G transform={`translate(0 ${labelOffset})`}>
        <Path d="M-29 0H29" stroke={palette.ground} strokeWidth={24} strokeLinecap="round" />
        <Text dy={4} textAnchor="middle" fontFamily={typeface.strong} fontSize={12} fill={palette[tone]}>
          {label}
        </Text>
      </G>
    </G>
  );
}

const styles = StyleSheet.create({
  frame: { flexGrow: 1, minHeight: 96, maxHeight: 260, overflow: 'hidden', borderRadius: radius.l },
  drawing: { position: 'absolute' },
});
