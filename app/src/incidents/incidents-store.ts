import {
  incidentsAnswer,
  upcomingAnswer,
  type IncidentsAnswer,
  type UpcomingAnswer,
} from '@train-times/core/api/incidents';
import type { Station } from '@train-times/core/api/stations';
import type { Instant } from '@train-times/core/time/instant';
import { makeAutoObservable, reaction } from 'mobx';
import type { AppModel } from '../model/app-model';
import { createRequest, LiveAnswer } from '../model/live-answer';
import type { StoredValue } from '../model/stored-value';
import { createMatcher, indexForSearch } from './incident-search';
import { CURRENT_PATH, savedIncidents, UPCOMING_PATH } from './lists';
import { sectionsOf, type Filter, type Section } from './sections';

export class IncidentsStore {
  filter: Filter = 'all';
  searchText = '';
  readonly current: LiveAnswer<IncidentsAnswer>;
  private readonly model: AppModel;
  private readonly upcoming: LiveAnswer<UpcomingAnswer>;
  private readonly stored: StoredValue<IncidentsAnswer>;
  private readonly saved: IncidentsAnswer | null;

  constructor(model: AppModel) {
    this.model = model;
    this.current = new LiveAnswer(model.api, () => CURRENT_PATH, createRequest(incidentsAnswer));
    this.upcoming = new LiveAnswer(model.api, () => UPCOMING_PATH, createRequest(upcomingAnswer));
    this.stored = savedIncidents(model.services.storage);
    this.saved = this.stored.read();
    makeAutoObservable<this, 'model' | 'saved'>(this, { model: false, saved: false, getSections: false });
  }

  get answer(): IncidentsAnswer | null {
    return this.current.answer ?? this.saved;
  }

  /** The server has answered, but for some of its feeds. Each of their sections then says so for itself. */
  get isMissingAFeed(): boolean {
    return !this.current.failure && this.current.answer?.stale === true;
  }

  /** The board's station and destination, and the favourites. */
  get yourStations(): Station[] {
    const { preferences, whereabouts, stations } = this.model;
    const { nearestMode, selectedStationId, destinationFilterId, favourites } = preferences.current;
    const nearestId = nearestMode ? whereabouts.nearby[0]?.station.id : null;
    const ids = new Set([nearestId ?? selectedStationId, destinationFilterId, ...favourites]);
    return [...ids].flatMap((id) => stations.directory.find(id ?? '') ?? []);
  }

  getSections(searchText: string, now: Instant): Section[] {
    const { answer, upcoming, filter, yourStations } = this;
    if (!answer) return [];
    const search = searchText.trim()
      ? createMatcher(searchText, this.model.stations.directory, answer.operators)
      : null;
    return sectionsOf({ answer, upcoming, filter, yourStations, search, now });
  }

  prepareSearch(): void {
    const incidents = [this.answer, this.upcoming.answer].flatMap((answer) => answer?.incidents ?? []);
    indexForSearch(incidents, this.model.stations.directory);
  }

  search(text: string): void {
    this.searchText = text;
  }

  show(filter: Filter, searchText = this.searchText): void {
    this.filter = filter;
    this.searchText = searchText;
  }

  watch(): () => void {
    const save = (answer: IncidentsAnswer | null) => answer && this.stored.write(answer);
    const stops = [this.current.watch(), this.upcoming.watch(), reaction(() => this.current.answer, save)];
    return () => stops.forEach((stop) => stop());
  }

  refresh(): Promise<void> {
    void this.upcoming.refresh();
    return this.current.refresh();
  }
}
