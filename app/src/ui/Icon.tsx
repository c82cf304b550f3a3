import type { LucideIcon } from 'lucide-react-native';
import { memo } from 'react';
import { View } from 'react-native';
import { usePalette, type Colour } from './theme';

/** Import each from its own file, as `lucide-react-native/icons/star`: the package's index bundles them all. */
export type Glyph = LucideIcon;

interface Props {
  glyph: Glyph;
  size?: number;
  colour?: Colour;
  isFilled?: boolean;
}

/** Decoration only: whatever holds an icon gives the label. */
export const Icon = memo(function Icon({ glyph: Drawing, size = 20, colour = 'ink', isFilled = false }: Props) {
  const ink = usePalette()[colour];
  return (
    <View aria-hidden>
      <Drawing size={size} color={ink} fill={isFilled ? ink : 'none'} />
    </View>
  );
});
