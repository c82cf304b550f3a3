import type { LineStatus, ServiceStatus } from '@train-times/core/api/incidents';
import { IMPACT_TONES } from '@train-times/core/incidents/impact-tones';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import { StyleSheet, View } from 'react-native';
import { Icon } from '../ui/Icon';
import { ListRow } from '../ui/ListRow';
import { spoken } from '../ui/phrases';
import { Text } from '../ui/Text';
import { LineBar } from '../underground/LineBar';
import { sentenceCase } from './incident-words';
import { openIncident } from './open-incident';

interface Props {
  service: LineStatus | ServiceStatus;
  /** For an operator whose status no single incident explains. */
  onSearch: (name: string) => void;
}

/** A line or an operator that is not running well. */
export function StatusRow({ service, onSearch }: Props) {
  const { id, name, impact, incidentIds } = service;
  const isLine = 'statuses' in service;
  const status = isLine ? sentenceCase(service.status) : service.status;
  const reasons = isLine ? [...new Set(service.statuses.flatMap(({ reason }) => reason ?? []))] : [];
  const open = () => (incidentIds.length === 1 ? openIncident(incidentIds[0]!) : onSearch(name));
  return (
    <ListRow label={spoken(isLine ? `${name} line` : name, status, ...reasons)} onPress={open}>
      {isLine && <LineBar lineId={id} />}
      <View style={styles.words}>
        <Text variant="strong">{name}</Text>
        <Text variant="label" colour={IMPACT_TONES[impact]}>
          {status}
        </Text>
        {reasons.map((reason) => (
          <Text key={reason} variant="detail" colour="muted" testID="preview" numberOfLines={3}>
            {reason}
          </Text>
        ))}
      </View>
      <Icon glyph={ChevronRight} colour="muted" size={18} />
    </ListRow>
  );
}

const styles = StyleSheet.create({ words: { flex: 1, gap: 2 } });
