import type { Station } from '@train-times/core/api/stations';
import SearchX from 'lucide-react-native/icons/search-x';
import { Fragment, type ReactElement } from 'react';
import { ScrollView } from 'react-native';
import { EmptyState } from '../ui/EmptyState';
import { UNDER_A_KEYBOARD } from '../ui/SearchField';

interface Props {
  stations: Station[];
  renderRow: (station: Station) => ReactElement;
}

/** Rows are keyed by rank, so typing only changes their words, and the keyboard meets them best first. */
export function SearchResults({ stations, renderRow }: Props) {
  return (
    <ScrollView {...UNDER_A_KEYBOARD}>
      {stations.map((station, rank) => (
        <Fragment key={rank}>{renderRow(station)}</Fragment>
      ))}
      {stations.length === 0 && (
        <EmptyState
          glyph={SearchX}
          title="No station matches"
          advice="Check the spelling, or try a three-letter code such as KGX."
        />
      )}
    </ScrollView>
  );
}
