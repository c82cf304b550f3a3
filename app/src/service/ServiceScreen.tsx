import { router, useLocalSearchParams } from 'expo-router';
import Share from 'lucide-react-native/icons/share';
import Signpost from 'lucide-react-native/icons/signpost';
import { observer } from 'mobx-react-lite';
import { ScrollView } from 'react-native';
import { SafeAreaView } from 'react-native-safe-area-context';
import { freshnessOf } from '../model/freshness';
import { useNow } from '../model/use-now';
import { shareLink } from '../platform/share/share-link';
import { Button } from '../ui/Button';
import { EmptyState } from '../ui/EmptyState';
import { FeedCredit } from '../ui/FeedCredit';
import { IconButton } from '../ui/IconButton';
import { LastUpdated } from '../ui/LastUpdated';
import { LoadingRows } from '../ui/LoadingRows';
import { Page } from '../ui/Page';
import { PullToRefresh } from '../ui/PullToRefresh';
import { RefreshButton } from '../ui/RefreshButton';
import { Screen } from '../ui/Screen';
import { ScreenHeader } from '../ui/ScreenHeader';
import { Unavailable } from '../ui/Unavailable';
import { TubeService } from '../underground/TubeService';
import { RailService } from './RailService';
import { serviceName } from './service-name';
import { servicePath } from './service-path';
import { useService } from './use-service';

export const ServiceScreen = observer(function ServiceScreen() {
  const serviceId = String(useLocalSearchParams().id);
  const live = useService(serviceId);
  const freshness = freshnessOf(live, useNow());
  const refresh = () => live.refresh();
  const service = live.answer;

  if (!service) {
    const isUnknown = live.failure?.status === 400 || live.failure?.status === 404;
    const hasFailed = freshness === 'offline' || freshness === 'stale';
    return (
      <Screen>
        <ScreenHeader title="Service" />
        <Page>
          {isUnknown && <UnknownService />}
          {hasFailed && !isUnknown && <Unavailable cause={freshness} onRetry={refresh} />}
          {!hasFailed && <LoadingRows label="Loading the service" />}
        </Page>
      </Screen>
    );
  }
  const shown = { ...service, stale: freshness !== 'live' };
  return (
    <Screen>
      <ScreenHeader title="Service">
        <RefreshButton freshness={freshness} onRefresh={refresh} />
        <IconButton
          label="Share this service"
          glyph={Share}
          onPress={() => shareLink(serviceName(service), servicePath(serviceId))}
        />
      </ScreenHeader>
      <ScrollView key={serviceId} refreshControl={<PullToRefresh onRefresh={refresh} />}>
        {shown.underground ? (
          <TubeService service={shown} train={shown.underground} />
        ) : (
          <RailService service={shown} />
        )}
        <FeedCredit network={service.mode} />
      </ScrollView>
      <SafeAreaView edges={['bottom']}>
        <LastUpdated freshness={freshness} generatedAt={service.generatedAt} />
      </SafeAreaView>
    </Screen>
  );
});

function UnknownService() {
  return (
    <EmptyState glyph={Signpost} title="This service cannot be found" advice="It may have finished its journey.">
      <Button label="See departures" onPress={() => router.dismissTo('/')} />
    </EmptyState>
  );
}
