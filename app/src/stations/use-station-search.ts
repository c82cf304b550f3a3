import type { Station } from '@train-times/core/api/stations';
import { StationSearch } from '@train-times/core/stations/search';
import { useMemo } from 'react';
import { useAppModel } from '../model/app-model';

/** The stations that match what was typed, of one type if it is given. Null until something has been typed. */
export function useStationSearch(text: string, type?: Station['type']): Station[] | null {
  const { all } = useAppModel().stations.directory;
  const search = useMemo(
    () => new StationSearch(type ? all.filter((station) => station.type === type) : all),
    [all, type],
  );
  return useMemo(() => (text.trim() === '' ? null : search.find(text)), [search, text]);
}
