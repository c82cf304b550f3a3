import type { ServiceDetail } from '@train-times/core/api/service';
import { StyleSheet, View } from 'react-native';
import { useNow } from '../model/use-now';
import { Text } from '../ui/Text';
import { radius, space, usePalette } from '../ui/theme';
import { lastReportWords } from './progress';
import { serviceStatus } from './service-status';

/** How late a service is and why, and where it was last reported. */
export function RunningSummary({ service }: { service: ServiceDetail }) {
  const { tone, words } = serviceStatus(service);
  return (
    <View style={[styles.summary, { backgroundColor: usePalette()[`${tone}Wash`] }]}>
      <Text variant="heading" colour={tone} aria-live="polite">
        {words}
      </Text>
      <Text>{lastReportWords(service, useNow())}</Text>
      {service.reason !== null && <Text variant="detail">{service.reason}</Text>}
      {!service.isLive && <Text variant="detail">These are the last times that were heard.</Text>}
    </View>
  );
}

const styles = StyleSheet.create({ summary: { gap: space.xs, padding: space.l, borderRadius: radius.m } });
