import type { Instant } from '@train-times/core/time/instant';
import { router } from 'expo-router';
import SearchX from 'lucide-react-native/icons/search-x';
import Star from 'lucide-react-native/icons/star';
import { observer } from 'mobx-react-lite';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Button } from '../ui/Button';
import { EmptyState } from '../ui/EmptyState';
import { FeedCredit } from '../ui/FeedCredit';
import { List } from '../ui/List';
import { LoadingRows } from '../ui/LoadingRows';
import { PullToRefresh } from '../ui/PullToRefresh';
import { UNDER_A_KEYBOARD } from '../ui/SearchField';
import { SectionHeading } from '../ui/SectionHeading';
import { CalmLines, CalmOperators, CalmRow } from './CalmRows';
import { FeedDoubt } from './FeedDoubt';
import { IncidentRow } from './IncidentRow';
import type { IncidentsStore } from './incidents-store';
import type { Entry, Section } from './sections';
import { StatusRow } from './StatusRow';

type Item = (Entry | { type: 'heading'; title: string }) & { key: string };

function itemsOf({ title, entries }: Section): Item[] {
  const items = entries.map((entry) => ({ ...entry, key: `${title} ${'id' in entry ? entry.id : entry.type}` }));
  return items.length === 0 ? [] : [{ type: 'heading', title, key: title }, ...items];
}

interface Props {
  store: IncidentsStore;
  searchText: string;
  now: Instant;
  isLive: boolean;
}

export const IncidentList = observer(function IncidentList({ store, searchText, now, isLive }: Props) {
  const items = store.getSections(searchText, now).flatMap(itemsOf);

  function renderItem({ item }: { item: Item }): ReactElement {
    switch (item.type) {
      case 'heading':
        return <SectionHeading title={item.title} />;
      case 'incident':
        return <IncidentRow incident={item.incident} now={now} yours={item.yours} />;
      case 'status':
        return <StatusRow service={item.service} onSearch={(name) => store.show('all', name)} />;
      case 'calmLines':
        return <CalmLines lines={item.lines} isLive={isLive} />;
      case 'calmOperators':
        return <CalmOperators operators={item.operators} isLive={isLive} />;
      case 'nothing':
        return <CalmRow words={item.words} isLive={isLive} />;
      case 'doubt':
        return <FeedDoubt subject={item.id} feed={item.feed} now={now} />;
      case 'loading':
        return <LoadingRows label="Loading upcoming work" />;
    }
  }

  return (
    <List
      subject={`${store.filter} ${searchText}`}
      data={items}
      keyExtractor={({ key }) => key}
      getItemType={({ type }) => type}
      renderItem={renderItem}
      refreshControl={<PullToRefresh onRefresh={() => store.refresh()} />}
      ListEmptyComponent={<NothingListed store={store} />}
      ListFooterComponent={items.length > 0 ? <Credits /> : null}
      {...UNDER_A_KEYBOARD}
    />
  );
});

const NothingListed = observer(function NothingListed({ store }: { store: IncidentsStore }) {
  if (store.filter === 'yours' && store.yourStations.length === 0) {
    return (
      <EmptyState
        glyph={Star}
        title="No stations yet"
        advice="Star the stations that you use to see what affects them."
      >
        <Button label="Choose stations" onPress={() => router.navigate('/stations')} />
      </EmptyState>
    );
  }
  return (
    <EmptyState glyph={SearchX} title="No incident matches" advice="Try a station, a line or an operator.">
      {store.filter !== 'all' && <Button label="Search everything" isQuiet onPress={() => store.show('all')} />}
    </EmptyState>
  );
});

function Credits() {
  return (
    <View style={styles.credits}>
      <FeedCredit network="rail" />
      <FeedCredit network="underground" />
    </View>
  );
}

const styles = StyleSheet.create({ credits: { flexDirection: 'row', flexWrap: 'wrap', justifyContent: 'center' } });
