import type { LineStatus, ServiceStatus } from '@train-times/core/api/incidents';
import ChevronDown from 'lucide-react-native/icons/chevron-down';
import ChevronUp from 'lucide-react-native/icons/chevron-up';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import Info from 'lucide-react-native/icons/info';
import { useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Icon } from '../ui/Icon';
import { dotted } from '../ui/phrases';
import { Text } from '../ui/Text';
import { radius, space, useScheme } from '../ui/theme';
import { toneAsOf } from '../ui/tone-as-of';
import { Touchable } from '../ui/Touchable';
import { useRuledRowStyle } from '../ui/use-ruled-row-style';
import { lineColour } from '../underground/line-colour';
import { sentenceCase } from './incident-words';

/** More operators than this are counted, and named only when asked. */
const FEW_OPERATORS = 3;

interface Props {
  words: string;
  isLive: boolean;
  isGood?: boolean;
  trailing?: ReactNode;
}

/** Says that there is nothing to worry about, and takes little room to say it. */
export function CalmRow({ words, isLive, isGood = true, trailing }: Props) {
  return (
    <View style={useRuledRowStyle()}>
      <Icon glyph={isGood ? CircleCheck : Info} colour={isGood ? toneAsOf('good', isLive) : 'muted'} />
      <Text style={styles.words}>{words}</Text>
      {trailing}
    </View>
  );
}

/** Lines that share a status: a good service, or closed for the night. */
export function CalmLines({ lines, isLive }: { lines: LineStatus[]; isLive: boolean }) {
  const scheme = useScheme();
  const { status, impact } = lines[0]!;
  return (
    <View accessible>
      <CalmRow words={sentenceCase(status)} isGood={impact === 'none'} isLive={isLive} />
      <View style={[styles.names, styles.lines]}>
        {lines.map(({ id, name }) => (
          <View key={id} style={styles.line}>
            <View style={[styles.swatch, { backgroundColor: lineColour(id, scheme) }]} />
            <Text variant="detail" colour="muted">
              {name}
            </Text>
          </View>
        ))}
      </View>
    </View>
  );
}

export function CalmOperators({ operators, isLive }: { operators: ServiceStatus[]; isLive: boolean }) {
  const [isOpen, setIsOpen] = useState(false);
  const names = operators.map(({ name }) => name).sort((a, b) => a.localeCompare(b));
  if (names.length <= FEW_OPERATORS) return <CalmRow words={`Good service on ${names.join(', ')}`} isLive={isLive} />;
  const words = `Good service on ${names.length} operators`;
  const chevron = <Icon glyph={isOpen ? ChevronUp : ChevronDown} colour="muted" size={18} />;
  return (
    <View>
      <Touchable label={words} aria-expanded={isOpen} onPress={() => setIsOpen(!isOpen)}>
        <CalmRow words={words} isLive={isLive} trailing={chevron} />
      </Touchable>
      {isOpen && (
        <Text variant="detail" colour="muted" style={styles.names}>
          {dotted(...names)}
        </Text>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  words: { flex: 1 },
  names: { paddingHorizontal: space.l, paddingBottom: space.m },
  lines: { flexDirection: 'row', flexWrap: 'wrap', columnGap: space.l, rowGap: space.s },
  line: { flexDirection: 'row', alignItems: 'center', gap: 6, maxWidth: '100%' },
  swatch: { width: 20, height: 6, borderRadius: radius.round },
});
