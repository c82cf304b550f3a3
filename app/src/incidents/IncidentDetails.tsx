import type { IncidentDetail } from '@train-times/core/api/incidents';
import { phaseOf } from '@train-times/core/incidents/relevance';
import type { Instant } from '@train-times/core/time/instant';
import CalendarDays from 'lucide-react-native/icons/calendar-days';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import ExternalLink from 'lucide-react-native/icons/external-link';
import MapIcon from 'lucide-react-native/icons/map';
import Route from 'lucide-react-native/icons/route';
import TrainFront from 'lucide-react-native/icons/train-front';
import { StyleSheet, View } from 'react-native';
import { openUrl } from '../platform/open-url';
import { Button } from '../ui/Button';
import { formatMoment } from '../ui/format-time';
import { Icon, type Glyph } from '../ui/Icon';
import { Notice } from '../ui/Notice';
import { RichTextView } from '../ui/RichTextView';
import { Text } from '../ui/Text';
import { isWebAddress } from '../ui/TextLink';
import { space, usePalette } from '../ui/theme';
import { datesOf } from './incident-words';
import { IncidentBadges } from './IncidentBadges';

const ENDINGS = {
  cleared: 'This incident has been cleared',
  calledOff: 'This work has been called off',
  over: 'This has ended',
};

/** The feed gives night-only and weekend-only work one period, and the real hours only in its description. */
const PLANNED_HOURS_NOTE = 'It may apply only at certain times. See the details below.';

export function IncidentDetails({ incident, now }: { incident: IncidentDetail; now: Instant }) {
  const { title, routes, operators, description, updatedAt } = incident;
  const ending = incident.withdrawn ?? (phaseOf(incident, now) === 'over' ? 'over' : null);
  const ruled = [styles.part, styles.ruled, { borderColor: usePalette().hairline }];
  return (
    <>
      <View style={styles.part}>
        {ending && <Notice glyph={CircleCheck} tone="good" title={ENDINGS[ending]} />}
        <View style={styles.tags}>
          <IncidentBadges incident={incident} hasEnded={ending !== null} />
          {updatedAt !== null && (
            <Text variant="detail" colour="muted">
              Updated {formatMoment(Date.parse(updatedAt), now)}
            </Text>
          )}
        </View>
        <Text role="heading" aria-level={2} variant="heading">
          {title}
        </Text>
      </View>
      <View style={ruled}>
        <Fact
          glyph={CalendarDays}
          name="When"
          lines={ending === 'cleared' && !incident.end ? [] : [datesOf(incident, now)]}
          note={incident.planned && incident.kind === 'rail' && !ending ? PLANNED_HOURS_NOTE : undefined}
        />
        <Fact glyph={Route} name="Routes affected" lines={routes} />
        <Fact glyph={TrainFront} name="Operators" lines={operators.length > 0 ? [operators.join(', ')] : []} />
        {(incident.pageUrl !== null || incident.mapUrl !== null) && (
          <View style={styles.links}>
            <LinkButton label="Open enquiry page" glyph={ExternalLink} url={incident.pageUrl} />
            <LinkButton label="Open map" glyph={MapIcon} url={incident.mapUrl} />
          </View>
        )}
      </View>
      {description.length > 0 && (
        <View style={ruled}>
          <RichTextView text={description} />
        </View>
      )}
    </>
  );
}

function Fact({ glyph, name, lines, note }: { glyph: Glyph; name: string; lines: string[]; note?: string }) {
  if (lines.length === 0) return null;
  return (
    <View style={styles.fact}>
      <Icon glyph={glyph} colour="muted" size={18} />
      <View style={styles.words}>
        <Text variant="label" colour="muted">
          {name}
        </Text>
        {lines.map((line, index) => (
          <Text key={index}>{line}</Text>
        ))}
        {note && (
          <Text variant="detail" colour="muted">
            {note}
          </Text>
        )}
      </View>
    </View>
  );
}

function LinkButton({ url, ...button }: { label: string; glyph: Glyph; url: string | null }) {
  if (url === null || !isWebAddress(url)) return null;
  return (
    <View style={styles.link}>
      <Button {...button} isQuiet onPress={() => openUrl(url)} />
    </View>
  );
}

const styles = StyleSheet.create({
  part: { gap: space.m, padding: space.l },
  ruled: { borderTopWidth: StyleSheet.hairlineWidth },
  tags: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', gap: space.s },
  fact: { flexDirection: 'row', gap: space.m },
  words: { flex: 1, gap: space.xs },
  links: { flexDirection: 'row', flexWrap: 'wrap', gap: space.s },
  link: { flexGrow: 1, maxWidth: '100%' },
});
