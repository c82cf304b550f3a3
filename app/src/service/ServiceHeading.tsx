import type { ServiceDetail } from '@train-times/core/api/service';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { dotted } from '../ui/phrases';
import { PlatformBadge } from '../ui/PlatformBadge';
import { Text } from '../ui/Text';
import { useIsStacked } from '../ui/text-scale';
import { space } from '../ui/theme';
import { serviceName } from './service-name';

interface Props {
  service: ServiceDetail;
  /** Follows the station's name. */
  facts: string;
  children: ReactNode;
}

export function ServiceHeading({ service, facts, children }: Props) {
  const start = service.callingPoints[service.boardIndex]!;
  const isStacked = useIsStacked();
  const title = (
    <Text role="heading" aria-level={2} variant="time">
      {serviceName(service)}
    </Text>
  );
  return (
    <View style={styles.top}>
      {isStacked && title}
      <View style={styles.heading}>
        <View style={styles.words}>
          {!isStacked && title}
          <Text variant="detail" colour="muted">
            {dotted(start.name, facts)}
          </Text>
        </View>
        <PlatformBadge platform={service.isCancelled ? null : start.platform} />
      </View>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  top: { gap: space.m, paddingHorizontal: space.l, paddingTop: space.xs },
  heading: { flexDirection: 'row', gap: space.m, paddingBottom: space.xs },
  words: { flex: 1, gap: space.xs },
});
