import ChevronRight from 'lucide-react-native/icons/chevron-right';
import Lock from 'lucide-react-native/icons/lock';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Icon } from '../ui/Icon';
import { Text } from '../ui/Text';
import { radius, space, usePalette } from '../ui/theme';
import { Touchable } from '../ui/Touchable';
import { PRO_FEATURES, type ProFeature } from './features';
import { openPaywall } from './open-paywall';
import { ProGate } from './ProGate';

const TITLE = 'Unlock with Pro';

/** Gates one section of a free screen. A free user sees a card that opens the paywall. */
export function ProOnly({ feature, children }: { feature: ProFeature; children: ReactNode }) {
  return <ProGate fallback={<LockedCard feature={feature} />}>{children}</ProGate>;
}

function LockedCard({ feature }: { feature: ProFeature }) {
  const { benefit } = PRO_FEATURES[feature];
  return (
    <Touchable
      label={`${TITLE}: ${benefit}`}
      onPress={() => openPaywall(feature)}
      style={[styles.card, { backgroundColor: usePalette().well }]}
    >
      <Icon glyph={Lock} />
      <View style={styles.text}>
        <Text variant="strong">{TITLE} </Text>
        <Text variant="detail" colour="muted">
          {benefit}
        </Text>
      </View>
      <Icon glyph={ChevronRight} colour="muted" />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  card: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.m,
    marginHorizontal: space.l,
    padding: space.l,
    borderRadius: radius.m,
  },
  text: { flex: 1, gap: 2 },
});
