import { incidentDetail, RECENT_LIST_MS } from '@train-times/core/api/incidents';
import { router, useLocalSearchParams } from 'expo-router';
import Signpost from 'lucide-react-native/icons/signpost';
import { observer } from 'mobx-react-lite';
import { SafeAreaView } from 'react-native-safe-area-context';
import { freshnessOf } from '../model/freshness';
import { useLiveAnswer } from '../model/use-live-answer';
import { useNow } from '../model/use-now';
import { Button } from '../ui/Button';
import { EmptyState } from '../ui/EmptyState';
import { FeedCredit } from '../ui/FeedCredit';
import { LastUpdated } from '../ui/LastUpdated';
import { LoadingRows } from '../ui/LoadingRows';
import { Page } from '../ui/Page';
import { Screen } from '../ui/Screen';
import { ScreenHeader } from '../ui/ScreenHeader';
import { Unavailable } from '../ui/Unavailable';
import { IncidentDetails } from './IncidentDetails';
import { useListedIncident } from './use-listed-incident';

export const IncidentScreen = observer(function IncidentScreen() {
  const id = String(useLocalSearchParams().id);
  const live = useLiveAnswer(`/incidents/${encodeURIComponent(id)}`, incidentDetail);
  const listed = useListedIncident(id);
  const now = useNow();
  const freshness = freshnessOf(live, now, RECENT_LIST_MS);
  const hasFailed = freshness === 'offline' || freshness === 'stale';
  const isGone = live.failure?.status === 404;
  const incident = isGone ? null : (live.answer ?? listed);

  function body() {
    if (isGone) return <Gone />;
    if (incident) return <IncidentDetails incident={incident} now={now} />;
    if (hasFailed) return <Unavailable cause={freshness} onRetry={() => live.refresh()} />;
    return <LoadingRows label="Loading the incident" />;
  }

  return (
    <Screen>
      <ScreenHeader title="Incident" />
      <Page>
        {body()}
        {incident && <FeedCredit network={incident.kind} />}
      </Page>
      <SafeAreaView edges={['bottom']}>
        {incident && <LastUpdated freshness={freshness} generatedAt={incident.generatedAt} />}
      </SafeAreaView>
    </Screen>
  );
});

function Gone() {
  return (
    <EmptyState glyph={Signpost} title="This incident is no longer listed" advice="It has probably ended.">
      <Button label="See current incidents" onPress={() => router.dismissTo('/incidents')} />
    </EmptyState>
  );
}
