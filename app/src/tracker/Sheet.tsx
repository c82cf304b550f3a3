import X from 'lucide-react-native/icons/x';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Card } from '../ui/Card';
import { IconButton } from '../ui/IconButton';
import { useEscapeKey, useHeadingFocus } from '../ui/keyboard';
import { Text } from '../ui/Text';
import { MAX_OVERLAY_SCALE, MaxTextScale } from '../ui/text-scale';
import { space } from '../ui/theme';

interface Props {
  title: string;
  subtitle: string;
  emblem?: ReactNode;
  onClose: () => void;
  children?: ReactNode;
}

/** The card at the foot of the map. */
export function Sheet({ title, subtitle, emblem, onClose, children }: Props) {
  useEscapeKey(onClose);
  return (
    <Card role="region" aria-label={title} onAccessibilityEscape={onClose} style={styles.sheet}>
      <View style={styles.header}>
        {emblem}
        <View aria-live="polite" style={styles.words}>
          <MaxTextScale value={MAX_OVERLAY_SCALE}>
            <Text ref={useHeadingFocus()} role="heading" aria-level={2} variant="heading">
              {title}
            </Text>
            <Text variant="detail" colour="muted">
              {subtitle}
            </Text>
          </MaxTextScale>
        </View>
        <IconButton label="Close" glyph={X} colour="muted" onPress={onClose} />
      </View>
      {children}
    </Card>
  );
}

const styles = StyleSheet.create({
  sheet: { flexShrink: 1, padding: 0 },
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.m,
    paddingVertical: space.m,
    paddingLeft: space.l,
    paddingRight: space.xs,
  },
  words: { flex: 1 },
});
