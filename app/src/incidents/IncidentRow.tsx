import type { Incident } from '@train-times/core/api/incidents';
import type { Instant } from '@train-times/core/time/instant';
import MapPin from 'lucide-react-native/icons/map-pin';
import Route from 'lucide-react-native/icons/route';
import { memo } from 'react';
import { StyleSheet, View } from 'react-native';
import { Icon } from '../ui/Icon';
import { ListRow } from '../ui/ListRow';
import { dotted, spoken } from '../ui/phrases';
import { Text } from '../ui/Text';
import { space } from '../ui/theme';
import { datesOf, getBadges } from './incident-words';
import { IncidentBadges } from './IncidentBadges';
import { openIncident } from './open-incident';

interface Props {
  incident: Incident;
  now: Instant;
  /** The names of the user's stations that it affects. */
  yours: string;
}

export const IncidentRow = memo(function IncidentRow({ incident, now, yours }: Props) {
  const { id, kind, title, summary, routes } = incident;
  const dates = datesOf(incident, now);
  const badgeLabels = getBadges(incident).map((badge) => badge.label);
  const label = spoken(title, ...badgeLabels, dates, yours && `may affect ${yours}`);
  return (
    <ListRow label={label} onPress={() => openIncident(id)}>
      <View style={styles.words}>
        <View style={[styles.line, styles.wrapping]}>
          <IncidentBadges incident={incident} />
          <Text variant="detail" colour="muted">
            {dates}
          </Text>
        </View>
        <Text variant="strong">{title}</Text>
        {summary !== '' && (
          <Text variant="detail" colour="muted" testID="preview" numberOfLines={2}>
            {summary}
          </Text>
        )}
        {kind === 'rail' && routes.length > 0 && (
          <View style={styles.line}>
            <Icon glyph={Route} colour="muted" size={14} />
            <Text variant="detail" colour="muted" testID="preview" numberOfLines={1} style={styles.rest}>
              {dotted(...routes)}
            </Text>
          </View>
        )}
        {yours !== '' && (
          <View style={styles.line}>
            <Icon glyph={MapPin} size={14} />
            <Text variant="label" style={styles.rest}>
              May affect {yours}
            </Text>
          </View>
        )}
      </View>
    </ListRow>
  );
});

const styles = StyleSheet.create({
  words: { flex: 1, gap: 6, paddingVertical: 2 },
  line: { flexDirection: 'row', alignItems: 'center', columnGap: space.s },
  wrapping: { flexWrap: 'wrap' },
  rest: { flex: 1 },
});
