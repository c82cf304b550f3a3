import X from 'lucide-react-native/icons/x';
import type { ReactNode } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { Card } from '../../ui/Card';
import { IconButton } from '../../ui/IconButton';
import { useEscapeKey, useHeadingFocus } from '../../ui/keyboard';
import { Text } from '../../ui/Text';
import { MAX_OVERLAY_SCALE, MaxTextScale } from '../../ui/text-scale';
import { readableWidth, space } from '../../ui/theme';

interface Props {
  title: string;
  onClose: () => void;
  children: ReactNode;
}

export function Sheet({ title, onClose, children }: Props) {
  useEscapeKey(onClose);
  return (
    <Card role="region" aria-label={title} onAccessibilityEscape={onClose} style={styles.sheet}>
      <View style={styles.head}>
        <MaxTextScale value={MAX_OVERLAY_SCALE}>
          <Text
            ref={useHeadingFocus()}
            role="heading"
            aria-level={2}
            aria-live="polite"
            variant="heading"
            style={styles.title}
          >
            {title}
          </Text>
        </MaxTextScale>
        <IconButton label="Close" glyph={X} onPress={onClose} />
      </View>
      <ScrollView>{children}</ScrollView>
    </Card>
  );
}

const styles = StyleSheet.create({
  sheet: { ...readableWidth, flexShrink: 1, padding: 0, overflow: 'hidden' },
  head: { flexDirection: 'row', alignItems: 'center', padding: space.xs, paddingLeft: space.l },
  title: { flex: 1 },
});
