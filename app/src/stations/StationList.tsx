import { FlashList } from '@shopify/flash-list';
import type { Station } from '@train-times/core/api/stations';
import SearchX from 'lucide-react-native/icons/search-x';
import type { ReactElement } from 'react';
import { EmptyState } from '../ui/EmptyState';
import { SectionHeading } from '../ui/SectionHeading';

interface Section {
  title: string;
  stations: Station[];
  renderRow: (station: Station) => ReactElement;
}

/** Stations under headings, for a screen with a search field. A section with no stations is left out. */
export function StationList({ sections, footer }: { sections: Section[]; footer: ReactElement | null }) {
  const items = sections.flatMap((section) =>
    section.stations.length === 0 ? [] : [null, ...section.stations].map((station) => ({ section, station })),
  );
  return (
    <FlashList
      data={items}
      keyExtractor={({ section, station }) => `${section.title} ${station?.id ?? ''}`}
      getItemType={({ section, station }) => (station ? section.title : 'heading')}
      renderItem={({ item: { section, station } }) =>
        station ? section.renderRow(station) : <SectionHeading title={section.title} />
      }
      ListFooterComponent={footer}
      maintainVisibleContentPosition={{ disabled: true }}
      keyboardShouldPersistTaps="handled"
      keyboardDismissMode="on-drag"
      automaticallyAdjustKeyboardInsets
    />
  );
}

export function SearchResults({ stations, renderRow }: Omit<Section, 'title'>) {
  const advice = 'Check the spelling, or try a three-letter code such as KGX.';
  return (
    <StationList
      sections={[{ title: 'Results', stations, renderRow }]}
      footer={stations.length === 0 ? <EmptyState glyph={SearchX} title="No station matches" advice={advice} /> : null}
    />
  );
}
