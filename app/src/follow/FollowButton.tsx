import type { ServiceDetail } from '@train-times/core/api/service';
import { listOnwardStops } from '@train-times/core/follow/stops';
import { router } from 'expo-router';
import Bell from 'lucide-react-native/icons/bell';
import BellOff from 'lucide-react-native/icons/bell-off';
import { observer } from 'mobx-react-lite';
import { View, type ViewStyle } from 'react-native';
import { useAppModel } from '../model/app-model';
import { Button } from '../ui/Button';
import { canFollowTo } from './can-follow';

interface Props {
  service: ServiceDetail;
  style: ViewStyle;
}

/** Renders nothing for a service that has no stop left to follow it to. */
export const FollowButton = observer(function FollowButton({ service, style }: Props) {
  const { following } = useAppModel();
  const follow = following.findActiveFollow(service.serviceId);
  if (!follow && !listOnwardStops(service).findLast((stop) => canFollowTo(service, stop))) return null;
  const openStopChooser = () => router.navigate(`/follow/${encodeURIComponent(service.serviceId)}`);
  return (
    <View style={style}>
      {follow ? (
        <Button label="Stop following" glyph={BellOff} isQuiet onPress={() => void following.stopFollow(follow)} />
      ) : (
        <Button label="Follow" glyph={Bell} onPress={openStopChooser} />
      )}
    </View>
  );
});
