import type { ServiceDetail } from '@train-times/core/api/service';
import { router } from 'expo-router';
import MapIcon from 'lucide-react-native/icons/map';
import { StyleSheet, View } from 'react-native';
import { FollowButton } from '../follow/FollowButton';
import { ProOnly } from '../pro/ProOnly';
import { Button } from '../ui/Button';
import { dotted } from '../ui/phrases';
import { SectionHeading } from '../ui/SectionHeading';
import { space } from '../ui/theme';
import { CallingPoints } from './CallingPoints';
import { FormationCard } from './FormationCard';
import { FormedBy } from './FormedBy';
import { RunningSummary } from './RunningSummary';
import { ServiceHeading } from './ServiceHeading';

export function RailService({ service }: { service: ServiceDetail }) {
  const { serviceId, operator, headcode, formedBy, isCancelled, isLive } = service;
  const isTrain = service.vehicle === 'train';
  const track = () => router.dismissTo({ pathname: '/map', params: { service: serviceId } });
  return (
    <>
      <ServiceHeading service={service} facts={dotted(operator, headcode)}>
        <RunningSummary service={service} />
        <View style={styles.actions}>
          <FollowButton service={service} style={styles.action} />
          {isTrain && isLive && !isCancelled && (
            <View style={styles.action}>
              <Button label="Track" glyph={MapIcon} onPress={track} isQuiet />
            </View>
          )}
        </View>
      </ServiceHeading>
      {formedBy && <FormedBy train={formedBy} />}
      <SectionHeading title="Calling points" />
      <CallingPoints service={service} />
      {isTrain && (
        <>
          <SectionHeading title="Formation" />
          <ProOnly feature="formation">
            <FormationCard formation={service.formation} />
          </ProOnly>
        </>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  actions: { flexDirection: 'row', flexWrap: 'wrap', gap: space.s },
  action: { flexGrow: 1, flexShrink: 1 },
});
