import ArrowLeftRight from 'lucide-react-native/icons/arrow-left-right';
import RotateCw from 'lucide-react-native/icons/rotate-cw';
import { createContext, use } from 'react';
import { StyleSheet, View } from 'react-native';
import { Icon } from '../../ui/Icon';
import { Text } from '../../ui/Text';
import { radius } from '../../ui/theme';
import { Touchable } from '../../ui/Touchable';
import {
  ACTION_LABELS,
  BUTTON_SIZES,
  type BoxProps,
  type ButtonProps,
  type LabelProps,
  type Length,
  type Primitives,
  type WidgetAction,
} from '../layout/primitives';

const GLYPHS = { refresh: RotateCw, swap: ArrowLeftRight };

export const ActionHandlerContext = createContext<((action: WidgetAction) => void) | null>(null);

function getLengthStyle(dimension: 'width' | 'height', length: Length | undefined) {
  if (length === 'flex') return styles.flexible;
  return { [dimension]: length === 'fill' ? '100%' : length };
}

function Box({ width, height, isRow, isCentred, background, children, ...style }: BoxProps) {
  const size = [getLengthStyle('width', width), getLengthStyle('height', height)];
  return (
    <View style={[style, size, isRow && styles.row, isCentred && styles.centred, { backgroundColor: background }]}>
      {children}
    </View>
  );
}

function Label({ text, fontSize, colour, width, isBold, isStruckThrough, maxLineCount = 1 }: LabelProps) {
  return (
    <Text
      variant={isBold ? 'strong' : 'body'}
      numberOfLines={maxLineCount}
      allowFontScaling={false}
      style={[
        { fontSize, lineHeight: Math.round(fontSize * 1.18), color: colour },
        getLengthStyle('width', width),
        maxLineCount > 1 && styles.centredText,
        isStruckThrough && styles.struckThrough,
      ]}
    >
      {text}
    </Text>
  );
}

function Button({ action, palette }: ButtonProps) {
  const handleAction = use(ActionHandlerContext);
  return (
    <Touchable label={ACTION_LABELS[action]} onPress={() => handleAction?.(action)} style={styles.centred}>
      <View style={[styles.centred, styles.circle, { backgroundColor: palette.well }]}>
        <Icon glyph={GLYPHS[action]} size={BUTTON_SIZES.icon} />
      </View>
    </Touchable>
  );
}

export const previewPrimitives: Primitives = { Box, Label, Button };

const styles = StyleSheet.create({
  flexible: { flex: 1 },
  row: { flexDirection: 'row', alignItems: 'center' },
  centred: { alignItems: 'center', justifyContent: 'center' },
  centredText: { textAlign: 'center' },
  struckThrough: { textDecorationLine: 'line-through' },
  circle: { width: BUTTON_SIZES.circle, height: BUTTON_SIZES.circle, borderRadius: radius.round },
});
