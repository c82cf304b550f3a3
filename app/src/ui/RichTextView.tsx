import type { RichText } from '@train-times/core/api/common';
import { Text as Span, StyleSheet, View } from 'react-native';
import { Text } from './Text';
import { TextLink } from './TextLink';
import { space } from './theme';
import { typeface } from './typeface';

/** A feed's paragraphs, headings, bullets and links. */
export function RichTextView({ text, variant = 'prose' }: { text: RichText; variant?: 'prose' | 'detail' }) {
  return (
    <View style={styles.blocks}>
      {text.map(({ kind, spans }, block) => (
        <View key={block} style={styles.block}>
          {kind === 'bullet' && <Text variant={variant}>•</Text>}
          <Text variant={variant} style={[styles.words, kind === 'heading' && styles.strong]}>
            {spans.map((span, index) => (
              <Span key={index} style={span.isStrong && styles.strong}>
                {span.url ? <TextLink url={span.url}>{span.text}</TextLink> : span.text}
              </Span>
            ))}
          </Text>
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  blocks: { gap: space.s },
  block: { flexDirection: 'row', gap: space.s },
  words: { flex: 1 },
  strong: { fontFamily: typeface.strong },
});
