import type { FeedState } from '@train-times/core/api/incidents';
import type { Instant } from '@train-times/core/time/instant';
import CloudOff from 'lucide-react-native/icons/cloud-off';
import { StyleSheet, View } from 'react-native';
import { formatMoment } from '../ui/format-time';
import { Notice } from '../ui/Notice';
import { space } from '../ui/theme';

interface Props {
  subject: string;
  feed: FeedState;
  now: Instant;
}

function wordsOf({ subject, feed: { state, lastHeardAt }, now }: Props) {
  if (lastHeardAt) {
    const detail = `Last updated ${formatMoment(Date.parse(lastHeardAt), now)}. Trying again.`;
    return { title: `${subject} may be out of date`, detail };
  }
  const detail =
    state === 'off' ? 'Check with the operator before you travel.' : 'There may be disruption. Trying again.';
  return { title: `${subject} is unavailable`, detail };
}

/** Heads a section whose feed is not fresh, so that its silence is never read as a good service. */
export function FeedDoubt(props: Props) {
  return (
    <View style={styles.doubt}>
      <Notice glyph={CloudOff} {...wordsOf(props)} />
    </View>
  );
}

const styles = StyleSheet.create({ doubt: { paddingHorizontal: space.l, paddingBottom: space.m } });
