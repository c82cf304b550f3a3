import type { Station } from '@train-times/core/api/stations';
import type { ReactElement } from 'react';
import { List } from '../ui/List';
import { UNDER_A_KEYBOARD } from '../ui/SearchField';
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
    <List
      data={items}
      keyExtractor={({ section, station }) => `${section.title} ${station?.id ?? ''}`}
      getItemType={({ section, station }) => (station ? section.title : 'heading')}
      renderItem={({ item: { section, station } }) =>
        station ? section.renderRow(station) : <SectionHeading title={section.title} />
      }
      ListFooterComponent={footer}

      {...UNDER_A_KEYBOARD}
    />
  );
}
