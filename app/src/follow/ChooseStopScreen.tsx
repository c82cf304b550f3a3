import { MAX_FOLLOWS_PER_INSTALL } from '@train-times/core/api/follow';
import { listOnwardStops, type OnwardStop } from '@train-times/core/follow/stops';
import { router, useLocalSearchParams } from 'expo-router';
import Bell from 'lucide-react-native/icons/bell';
import BellOff from 'lucide-react-native/icons/bell-off';
import { observer } from 'mobx-react-lite';
import { View } from 'react-native';
import { useAppModel } from '../model/app-model';
import { useService } from '../service/use-service';
import { Button } from '../ui/Button';
import { EmptyState } from '../ui/EmptyState';
import { LoadingRows } from '../ui/LoadingRows';
import { Notice } from '../ui/Notice';
import { Page } from '../ui/Page';
import { Screen } from '../ui/Screen';
import { ScreenHeader } from '../ui/ScreenHeader';
import { space } from '../ui/theme';
import { Unavailable } from '../ui/Unavailable';
import { canFollowTo } from './can-follow';
import { FollowList } from './FollowList';
import { StopList } from './StopList';

const openDepartures = () => router.dismissTo('/');

export function ChooseStopScreen() {
  return (
    <Screen>
      <ScreenHeader title="Follow" />
      <Page>
        <StopChooser serviceId={String(useLocalSearchParams().id)} />
      </Page>
    </Screen>
  );
}

const StopChooser = observer(function StopChooser({ serviceId }: { serviceId: string }) {
  const { following } = useAppModel();
  const live = useService(serviceId);
  const { answer: service, failure } = live;

  if (!service) {
    if (!failure) return <LoadingRows label="Loading the stops" />;
    if (failure.status === 400 || failure.status === 404) return <CannotFollow />;
    return <Unavailable cause={failure.status === null ? 'offline' : 'stale'} onRetry={() => live.refresh()} />;
  }

  const stops = listOnwardStops(service).filter((stop) => canFollowTo(service, stop));
  if (stops.length === 0) return <CannotFollow />;
  if (following.isAtLimit && !following.findActiveFollow(service.serviceId)) return <LimitReached />;

  const chooseStop = (stop: OnwardStop) => {
    void following.startFollow(service, stop);
    openDepartures();
  };
  return <StopList service={service} stops={stops} onChoose={chooseStop} />;
});

function CannotFollow() {
  return (
    <EmptyState
      glyph={BellOff}
      title="This service cannot be followed"
      advice="It has finished its journey, is cancelled or is no longer live."
    >
      <Button label="See departures" onPress={openDepartures} />
    </EmptyState>
  );
}

function LimitReached() {
  return (
    <>
      <View style={{ padding: space.s }}>
        <Notice
          glyph={Bell}
          title={`You can follow ${MAX_FOLLOWS_PER_INSTALL} trains at once`}
          detail="Stop following one of these to add another."
        />
      </View>
      <FollowList />
    </>
  );
}
