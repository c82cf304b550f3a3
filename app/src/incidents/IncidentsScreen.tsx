import { RECENT_LIST_MS } from '@train-times/core/api/incidents';
import { MINUTE_MS } from '@train-times/core/time/instant';
import { observer } from 'mobx-react-lite';
import { useDeferredValue, useState } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { useAppModel } from '../model/app-model';
import { freshnessOf } from '../model/freshness';
import { useNow } from '../model/use-now';
import { useWatch } from '../model/use-watch';
import { Chip } from '../ui/Chip';
import { LastUpdated } from '../ui/LastUpdated';
import { LoadingRows } from '../ui/LoadingRows';
import { Page } from '../ui/Page';
import { RefreshButton } from '../ui/RefreshButton';
import { Screen } from '../ui/Screen';
import { SearchField } from '../ui/SearchField';
import { TabHeader } from '../ui/TabHeader';
import { space, usePalette } from '../ui/theme';
import { Unavailable } from '../ui/Unavailable';
import { IncidentList } from './IncidentList';
import { IncidentsStore } from './incidents-store';
import { FILTERS, type Filter } from './sections';

export const IncidentsScreen = observer(function IncidentsScreen() {
  const model = useAppModel();
  const [store] = useState(() => new IncidentsStore(model));
  useWatch(store);
  const now = useNow();
  const freshness = freshnessOf(store.current, now, RECENT_LIST_MS);
  const hasFailed = freshness === 'offline' || freshness === 'stale';
  const refresh = () => store.refresh();
  const { answer } = store;
  // Deferred, so that a keystroke is painted before the list is filtered.
  const searchText = useDeferredValue(store.searchText);
  // The list is sorted afresh once a minute. Rounding up keeps an incident that began seconds ago out of the future.
  const endOfMinute = now - (now % MINUTE_MS) + MINUTE_MS - 1;

  return (
    <Screen>
      <TabHeader title="Incidents">
        <View style={styles.refresh}>{answer && <RefreshButton freshness={freshness} onRefresh={refresh} />}</View>
      </TabHeader>
      <SearchField
        label="Station, line or operator"
        value={store.searchText}
        onFocus={() => store.prepareSearch()}
        onChangeText={(text) => store.search(text)}
      />
      <Filters store={store} />
      {answer ? (
        <IncidentList store={store} searchText={searchText} now={endOfMinute} isLive={freshness === 'live'} />
      ) : (
        <Page>
          {hasFailed ? <Unavailable cause={freshness} onRetry={refresh} /> : <LoadingRows label="Loading incidents" />}
        </Page>
      )}
      {answer && !store.isMissingAFeed && <LastUpdated freshness={freshness} generatedAt={answer.generatedAt} />}
    </Screen>
  );
});

const Filters = observer(function Filters({ store }: { store: IncidentsStore }) {
  return (
    <ScrollView
      horizontal
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="handled"
      style={[styles.strip, { borderColor: usePalette().hairline }]}
    >
      <View role="radiogroup" aria-label="Show" style={styles.filters}>
        {(Object.keys(FILTERS) as Filter[]).map((filter) => (
          <Chip
            key={filter}
            role="radio"
            label={FILTERS[filter]}
            isOn={filter === store.filter}
            onPress={() => store.show(filter)}
          />
        ))}
      </View>
    </ScrollView>
  );
});

const styles = StyleSheet.create({
  refresh: { paddingRight: space.m },
  strip: { flexGrow: 0, flexShrink: 0, borderBottomWidth: StyleSheet.hairlineWidth },
  filters: { flexDirection: 'row', gap: space.s, paddingHorizontal: space.l, paddingBottom: space.s },
});
