import type { ServiceDetail } from '@train-times/core/api/service';
import { router } from 'expo-router';
import MapIcon from 'lucide-react-native/icons/map';
import { StyleSheet, View } from 'react-native';
import { Button } from '../ui/Button';
import { dotted } from '../ui/phrases';
import { PlatformBadge } from '../ui/PlatformBadge';
import { SectionHeading } from '../ui/SectionHeading';
import { Text } from '../ui/Text';
import { space } from '../ui/theme';
import { useRoomForText } from '../ui/use-room-for-text';
import { CallingPoints } from './CallingPoints';
import { FormationCard } from './FormationCard';
import { FormedBy } from './FormedBy';
import { RunningSummary } from './RunningSummary';
import { serviceName } from './service-name';

export function RailService({ service }: { service: ServiceDetail }) {
  const { serviceId, operator, headcode, formedBy, isCancelled, isLive } = service;
  const start = service.callingPoints[service.boardIndex]!;
  const isTrain = service.vehicle === 'train';
  const track = () => router.dismissTo({ pathname: '/map', params: { service: serviceId } });
  return (
    <>
      <View style={styles.top}>
        <View style={styles.heading}>
          <View style={[styles.words, useRoomForText(200)]}>
            <Text role="heading" aria-level={2} variant="time">
              {serviceName(service)}
            </Text>
            <Text variant="detail" colour="muted">
              {dotted(start.name, operator, headcode)}
            </Text>
          </View>
          <PlatformBadge platform={isCancelled ? null : start.platform} />
        </View>
        <RunningSummary service={service} />
        {isTrain && isLive && !isCancelled && <Button label="Track" glyph={MapIcon} onPress={track} />}
      </View>
      {formedBy && <FormedBy train={formedBy} />}
      <SectionHeading title="Calling points" />
      <CallingPoints service={service} />
      {isTrain && (
        <>
          <SectionHeading title="Formation" />
          <FormationCard formation={service.formation} />
        </>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  top: { gap: space.m, paddingHorizontal: space.l, paddingTop: space.xs },
  heading: { flexDirection: 'row', flexWrap: 'wrap', gap: space.m, paddingBottom: space.xs },
  words: { gap: space.xs },
});
