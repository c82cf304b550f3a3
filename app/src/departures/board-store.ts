import { departuresAnswer, type BoardKind, type DeparturesAnswer } from '@train-times/core/api/departures';
import type { Station } from '@train-times/core/api/stations';
import { distanceMetres } from '@train-times/core/geometry/place';
import { stopsMeant } from '@train-times/core/stations/stops-meant';
import { makeAutoObservable, observableRef, reaction } from 'mobx';
import { apiPath, type Api } from '../model/api';
import { createRequest, LiveAnswer } from '../model/live-answer';
import type { Preferences } from '../model/preferences';
import type { Stations } from '../model/stations';
import type { Whereabouts } from '../model/whereabouts';
import type { Services } from '../platform/services';
import { chooseBoard } from './choose-board';
import { SavedBoards } from './saved-boards';
import { walkMinutes } from './walking';

interface Model {
  readonly services: Pick<Services, 'storage'>;
  readonly api: Api;
  readonly stations: Stations;
  readonly preferences: Preferences;
  readonly whereabouts: Whereabouts;
}

/** Which board the Departures screen shows, and the best answer in hand for it. */
export class BoardStore {
  readonly live: LiveAnswer<DeparturesAnswer>;
  /** What the last answer had on offer. It outlasts that answer, so the choice stays put while another loads. */
  private lastOffer: BoardKind[] = ['departures'];
  private choice: { stationId: string | undefined; kind: BoardKind } | null = null;
  private readonly model: Model;
  private readonly saved: SavedBoards;

  constructor(model: Model) {
    this.model = model;
    this.saved = new SavedBoards(model.services.storage);
    this.live = new LiveAnswer(model.api, () => this.path, createRequest(departuresAnswer));
    makeAutoObservable<this, 'model' | 'lastOffer'>(this, { model: false, lastOffer: observableRef });
  }

  /** Nearest mode is on, and nothing is known to stand in its way. */
  get isNearest(): boolean {
    const { permission } = this.model.whereabouts;
    return this.model.preferences.current.nearestMode && (permission === null || permission === 'granted');
  }

  get isLocating(): boolean {
    const { fix, isUnavailable } = this.model.whereabouts;
    return this.isNearest && !fix && !isUnavailable;
  }

  /** Until the phone finds itself, nearest mode shows the last station seen, which is most often the right one. */
  get station(): Station | null {
    const { whereabouts, preferences } = this.model;
    const { nearestMode, selectedStationId } = preferences.current;
    if (!nearestMode || whereabouts.permission === 'refused') return this.find(selectedStationId);
    return whereabouts.nearby[0]?.station ?? this.find(this.saved.lastStationId ?? selectedStationId);
  }

  /** The filter lies idle where it cannot apply, as when nearest mode follows a commuter to that very station. */
  get destination(): Station | null {
    return this.alightingId !== null && this.kind !== 'arrivals' ? this.filter : null;
  }

  get interchanges(): Station[] {
    return this.station?.interchanges.flatMap((id) => this.find(id) ?? []) ?? [];
  }

  get metresAway(): number | null {
    const { fix } = this.model.whereabouts;
    return fix && this.station && distanceMetres(fix, this.station);
  }

  get walkMinutes(): number | null {
    const { fix } = this.model.whereabouts;
    return fix && this.station && walkMinutes(fix, this.station);
  }

  get kind(): BoardKind {
    return this.choice && this.choice.stationId === this.station?.id ? this.choice.kind : 'departures';
  }

  get kinds(): BoardKind[] {
    return this.answer?.boards ?? this.lastOffer;
  }

  get path(): string | null {
    const board = this.kind === 'departures' ? null : this.kind;
    return (
      this.station && apiPath('/departures', { station: this.station.id, to: this.destination?.id ?? null, board })
    );
  }

  /** The server's answer, or until there is one, the one that was saved. */
  get answer(): DeparturesAnswer | null {
    return this.live.answer ?? this.savedAnswer;
  }

  /** Keeps the board current, and saves each answer, until the returned function is called. */
  watch(): () => void {
    const stopSaving = reaction(
      () => this.live.answer,
      (answer) => answer && this.keep(answer),
      { fireImmediately: true },
    );
    const stopAsking = this.live.watch();
    return () => {
      stopSaving();
      stopAsking();
    };
  }

  showKind(kind: BoardKind): void {
    this.choice = { stationId: this.station?.id, kind };
  }

  showStation(station: Station): void {
    chooseBoard(this.model.preferences, station.id);
  }

  showReturnJourney(): void {
    if (this.station && this.alightingId) chooseBoard(this.model.preferences, this.alightingId, this.station.id);
  }

  clearDestination(): void {
    this.model.preferences.update({ destinationFilterId: null });
  }

  /** Turns nearest mode off, and keeps the board that is showing. */
  stayHere(): void {
    this.model.preferences.update({ nearestMode: false, selectedStationId: this.station?.id ?? null });
  }

  /** Turns nearest mode on, asking for location if need be. Says whether that was allowed. */
  async followNearest(): Promise<boolean> {
    const { whereabouts, preferences } = this.model;
    if (whereabouts.permission !== 'granted') await whereabouts.requestPermission();
    const isAllowed = whereabouts.permission === 'granted';
    if (isAllowed) preferences.update({ nearestMode: true });
    return isAllowed;
  }

  private get filter(): Station | null {
    return this.find(this.model.preferences.current.destinationFilterId);
  }

  /** Where to get off for the filter's station, which may be on the other network. */
  private get alightingId(): string | null {
    const { station, filter } = this;
    if (!station || !filter || filter === station) return null;
    return stopsMeant(this.model.stations.directory, station, filter)[0] ?? null;
  }

  /** Only the plain departures are saved: they are what the app opens on. */
  private get savedKey() {
    if (!this.station || this.kind !== 'departures') return null;
    return { stationId: this.station.id, toId: this.destination?.id ?? null };
  }

  private get savedAnswer(): DeparturesAnswer | null {
    return this.savedKey && this.saved.find(this.savedKey);
  }

  private keep(answer: DeparturesAnswer): void {
    this.lastOffer = answer.boards;
    if (this.savedKey) this.saved.keep(this.savedKey, answer);
  }

  private find(stationId: string | null): Station | null {
    return stationId === null ? null : this.model.stations.directory.find(stationId);
  }
}
