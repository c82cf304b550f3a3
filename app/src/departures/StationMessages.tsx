import type { RichText } from '@train-times/core/api/common';
import ChevronDown from 'lucide-react-native/icons/chevron-down';
import ChevronUp from 'lucide-react-native/icons/chevron-up';
import Info from 'lucide-react-native/icons/info';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { Icon } from '../ui/Icon';
import { spoken } from '../ui/phrases';
import { RichTextView } from '../ui/RichTextView';
import { Text } from '../ui/Text';
import { space, usePalette } from '../ui/theme';
import { Touchable } from '../ui/Touchable';

/** A station's notices, folded to their first line so that they never push the next train off the screen. */
export function StationMessages({ messages }: { messages: RichText[] }) {
  const [isOpen, setIsOpen] = useState(false);
  const title = messages.length === 1 ? 'Station notice' : `${messages.length} station notices`;
  const opening = messages[0]?.[0]?.spans.map(({ text }) => text).join('');
  return (
    <View style={{ backgroundColor: usePalette().warningWash }}>
      <Touchable
        label={spoken(title, !isOpen && opening)}
        aria-expanded={isOpen}
        onPress={() => setIsOpen(!isOpen)}
        style={styles.summary}
      >
        <Icon glyph={Info} colour="warning" size={18} />
        <Text variant={isOpen ? 'label' : 'detail'} testID="preview" numberOfLines={1} style={styles.opening}>
          {isOpen ? title : opening}
        </Text>
        <Icon glyph={isOpen ? ChevronUp : ChevronDown} size={18} />
      </Touchable>
      {isOpen && (
        <View style={styles.messages}>
          <RichTextView text={messages.flat()} variant="detail" />
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  summary: { flexDirection: 'row', alignItems: 'center', gap: space.s, paddingHorizontal: space.l },
  opening: { flex: 1 },
  messages: { paddingHorizontal: space.l, paddingBottom: space.m },
});
