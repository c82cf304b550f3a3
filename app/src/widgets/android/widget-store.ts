import { widgetBoard, type WidgetBoard } from '@train-times/core/api/widget';
import * as z from 'zod';
import { StoredValue } from '../../model/stored-value';
import type { TextStorage } from '../../platform/storage/types';
import { widgetSnapshot, type WidgetSnapshot, type WidgetStation } from '../snapshot-schema';
import { getNextStationId, getSelectedStation } from '../widget-stations';

const cachedBoard = z.object({ board: widgetBoard.nullable(), hasRefreshFailed: z.boolean() });
type CachedBoard = z.infer<typeof cachedBoard>;

const schema = z.object({
  snapshot: widgetSnapshot.nullable(),
  stationIdByWidgetId: z.record(z.string(), z.string().optional()),
  boardByStationId: z.record(z.string(), cachedBoard),
});
type WidgetState = z.infer<typeof schema>;

const EMPTY_STATE: WidgetState = { snapshot: null, stationIdByWidgetId: {}, boardByStationId: {} };

/** Compares two ISO instants, of which a missing one is the earlier. */
function isLater(instant: string | undefined, other: string | undefined): boolean {
  return instant !== undefined && (other === undefined || Date.parse(instant) > Date.parse(other));
}

/** The Android widgets' persistent state. Every call reads storage again, because headless tasks can overlap. */
export class WidgetStore {
  private readonly stored: StoredValue<WidgetState>;
  /** Set while storage is full, so that this task can still draw what it fetched. */
  private unsavedState: WidgetState | null = null;

  constructor(storage: TextStorage) {
    this.stored = new StoredValue(storage, { name: 'widgets', version: 1, schema });
  }

  getSnapshot(): WidgetSnapshot | null {
    return this.readState().snapshot;
  }

  /**
   * Keeps a cached board or entitlement that is newer than the one in `snapshot`, and drops the boards of unlisted
   * stations. A new default station resets every widget's swap.
   */
  setSnapshot(snapshot: WidgetSnapshot): void {
    const previous = this.readState();
    const stationIds = snapshot.stations.map(({ id }) => id);
    const hasSameDefault = previous.snapshot?.stations[0]?.id === stationIds[0];
    const listedBoards = Object.entries(previous.boardByStationId).filter(([id]) => stationIds.includes(id));
    const boardByStationId = Object.fromEntries(listedBoards);
    const { board } = snapshot;
    if (board && isLater(board.generatedAt, boardByStationId[board.stationId]?.board?.generatedAt)) {
      boardByStationId[board.stationId] = { board, hasRefreshFailed: false };
    }
    const stationIdByWidgetId = hasSameDefault ? previous.stationIdByWidgetId : {};
    const cached = previous.snapshot?.entitlement ?? null;
    const entitlement = isLater(cached?.checkedAt, snapshot.entitlement?.checkedAt) ? cached : snapshot.entitlement;
    this.updateState({ snapshot: { ...snapshot, entitlement }, stationIdByWidgetId, boardByStationId });
  }

  setEntitlement(entitlement: WidgetSnapshot['entitlement']): void {
    const snapshot = this.getSnapshot();
    if (snapshot) this.updateState({ snapshot: { ...snapshot, entitlement } });
  }

  getStation(widgetId: number): WidgetStation | null {
    const { snapshot, stationIdByWidgetId } = this.readState();
    return getSelectedStation(snapshot?.stations ?? [], stationIdByWidgetId[widgetId]);
  }

  swapStation(widgetId: number): void {
    const { snapshot, stationIdByWidgetId } = this.readState();
    const stationId = getNextStationId(snapshot?.stations ?? [], stationIdByWidgetId[widgetId]);
    this.updateState({ stationIdByWidgetId: { ...stationIdByWidgetId, [widgetId]: stationId } });
  }

  removeWidget(widgetId: number): void {
    this.updateState({ stationIdByWidgetId: { ...this.readState().stationIdByWidgetId, [widgetId]: undefined } });
  }

  getBoard(stationId: string): CachedBoard {
    return this.readState().boardByStationId[stationId] ?? { board: null, hasRefreshFailed: false };
  }

  /** Records the result of a refresh. `fetched` is null for a failure, which keeps the cached board. */
  saveRefresh(stationId: string, fetched: WidgetBoard | null): void {
    const { boardByStationId } = this.readState();
    const board = fetched ?? boardByStationId[stationId]?.board ?? null;
    this.updateState({ boardByStationId: { ...boardByStationId, [stationId]: { board, hasRefreshFailed: !fetched } } });
  }

  private readState(): WidgetState {
    return this.unsavedState ?? this.stored.read() ?? EMPTY_STATE;
  }

  private updateState(change: Partial<WidgetState>): void {
    const state = { ...this.readState(), ...change };
    this.unsavedState = this.stored.write(state) ? null : state;
  }
}
