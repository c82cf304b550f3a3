import { FlexWidget, OverlapWidget, SvgWidget, TextWidget, type HexColor } from 'react-native-android-widget';
import { TARGET_POINTS } from '../../ui/theme';
import {
  ACTION_LABELS,
  BUTTON_SIZES,
  type BoxProps,
  type ButtonProps,
  type LabelProps,
  type Length,
  type Primitives,
} from '../layout/primitives';

/** Lucide's `rotate-cw` and `arrow-left-right`. `SvgWidget` takes markup, not components. */
const ICON_PATHS = {
  refresh: 'M21 12a9 9 0 1 1-9-9c2.52 0 4.93 1 6.74 2.74L21 8M21 3v5h-5',
  swap: 'M8 3 4 7l4 4M4 7h16M16 21l4-4-4-4M20 17H4',
};

const CENTRED = { alignItems: 'center', justifyContent: 'center' } as const;

function convertLength(length: Length | undefined) {
  if (length === 'fill') return 'match_parent';
  return length === 'flex' ? 0 : (length ?? 'wrap_content');
}

function getSizeStyle(width: Length | undefined, height?: Length) {
  const isFlexible = width === 'flex' || height === 'flex';
  return { width: convertLength(width), height: convertLength(height), ...(isFlexible && { flex: 1 }) } as const;
}

const getCircleStyle = (size: number) => ({ ...CENTRED, width: size, height: size, borderRadius: size / 2 });

function Box({ width, height, isRow, isCentred, gap, background, children, ...style }: BoxProps) {
  return (
    <FlexWidget
      style={{
        ...style,
        ...getSizeStyle(width, height),
        ...(isRow && { flexDirection: 'row', alignItems: 'center' }),
        ...(isCentred && CENTRED),
        ...(background && { backgroundColor: background as HexColor }),
        flexGap: gap,
      }}
    >
      {children}
    </FlexWidget>
  );
}

function Label({ text, fontSize, colour, width, isBold, isStruckThrough, maxLineCount = 1 }: LabelProps) {
  const label = (
    <TextWidget
      text={text}
      maxLines={maxLineCount}
      truncate="END"
      allowFontScaling={false}
      style={{
        ...getSizeStyle(width),
        fontSize,
        color: colour as HexColor,
        fontWeight: isBold ? '600' : '400',
        textAlign: maxLineCount > 1 ? 'center' : 'left',
      }}
    />
  );
  // `TextWidget` has no text decoration, so a rule is overlaid. That is only possible where the width is known.
  if (!isStruckThrough || typeof width !== 'number') return label;
  const height = Math.ceil(fontSize * 1.35);
  return (
    <OverlapWidget>
      {label}
      <Box isRow width={width} height={height}>
        <Box width={width - 4} height={1} background={colour} />
      </Box>
    </OverlapWidget>
  );
}

function Button({ action, palette }: ButtonProps) {
  const svg = `<svg xmlns="http://www.w3.org/2000/svg" viewBox="0 0 24 24" fill="none" stroke="${palette.ink}"
    stroke-width="2.5" stroke-linecap="round" stroke-linejoin="round"><path d="${ICON_PATHS[action]}"/></svg>`;
  return (
    <FlexWidget clickAction={action} accessibilityLabel={ACTION_LABELS[action]} style={getCircleStyle(TARGET_POINTS)}>
      <FlexWidget style={{ ...getCircleStyle(BUTTON_SIZES.circle), backgroundColor: palette.well as HexColor }}>
        <SvgWidget svg={svg} style={{ width: BUTTON_SIZES.icon, height: BUTTON_SIZES.icon }} />
      </FlexWidget>
    </FlexWidget>
  );
}

export const androidPrimitives: Primitives = { Box, Label, Button };
