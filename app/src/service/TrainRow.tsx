import type { TrainSummary } from '@train-times/core/api/service';
import { router } from 'expo-router';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import { StyleSheet, View } from 'react-native';
import { useNow } from '../model/use-now';
import { Icon } from '../ui/Icon';
import { ListRow } from '../ui/ListRow';
import { dotted, spoken } from '../ui/phrases';
import { Text } from '../ui/Text';
import type { Tone } from '../ui/theme';
import { reportWords } from './progress';
import { servicePath } from './service-path';

/** Another train in brief, which opens its detail. */
export function TrainRow({ train, status }: { train: TrainSummary; status: { tone: Tone; words: string } }) {
  const now = useNow();
  const name = `${train.scheduled} ${train.originName} to ${train.destinationName}`;
  const report = train.lastReport ? reportWords(train.lastReport, now) : 'Not reported yet';
  return (
    <ListRow label={spoken(name, status.words, report)} onPress={() => router.push(servicePath(train.serviceId))}>
      <View style={styles.words}>
        <Text variant="strong">{name}</Text>
        <Text variant="label" colour={status.tone}>
          {status.words}
        </Text>
        <Text variant="detail">{report}</Text>
        <Text variant="detail" colour="muted">
          {dotted(train.operator, train.headcode)}
        </Text>
      </View>
      <Icon glyph={ChevronRight} colour="muted" />
    </ListRow>
  );
}

const styles = StyleSheet.create({ words: { flex: 1, gap: 2 } });
