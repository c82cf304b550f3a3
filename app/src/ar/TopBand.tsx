import { StatusBar } from 'expo-status-bar';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { Text } from '../ui/Text';
import { MaxTextScale } from '../ui/text-scale';
import { palettes, space } from '../ui/theme';

/** Dark enough for light text to be read over the brightest sky. */
export const SHADE = `${palettes.dark.ground}CC`;

/** The largest scale at which the banner fits on two lines. */
const MAX_BANNER_SCALE = 1.6;

/** The banner that no state of the view is without, under whatever else the band holds. */
export function TopBand({ children }: { children?: ReactNode }) {
  return (
    <View style={{ backgroundColor: SHADE, paddingTop: useSafeAreaInsets().top }}>
      <StatusBar style="light" />
      {children}
      <MaxTextScale value={MAX_BANNER_SCALE}>
        <Text role="heading" aria-level={1} variant="detail" style={styles.banner}>
          Estimated positions · not all trains shown · freight never shown
        </Text>
      </MaxTextScale>
    </View>
  );
}

const styles = StyleSheet.create({
  banner: {
    paddingHorizontal: space.s,
    paddingVertical: 6,
    fontSize: 12,
    lineHeight: 16,
    textAlign: 'center',
    color: palettes.dark.ink,
  },
});
