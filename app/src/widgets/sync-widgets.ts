import type { WidgetBoard } from '@train-times/core/api/widget';
import { OFFLINE_GRACE_MS } from '@train-times/core/subscriptions/pro-deadline';
import { SECOND_MS } from '@train-times/core/time/instant';
import { undergroundLines } from '@train-times/data/underground-lines';
import { createURL } from 'expo-linking';
import { autorun, observable, runInAction } from 'mobx';
import type { AppModel } from '../model/app-model';
import { palettes } from '../ui/theme';
import { lineColour } from '../underground/line-colour';
import { fetchWidgetBoard } from './fetch-widget-board';
import type { WidgetSnapshot } from './snapshot-schema';
import { MAX_LIVE_AGE_MS } from './widget-content';
import { listWidgetStations } from './widget-stations';

/** Lets the Departures request go first at start-up. */
const FETCH_DELAY_MS = 2 * SECOND_MS;

function createColourTable(scheme: keyof typeof palettes): Record<string, string> {
  const lineColours = undergroundLines.map(({ id }) => [id, lineColour(id, scheme)] as const);
  return { ...palettes[scheme], ...Object.fromEntries(lineColours) };
}

function createSnapshot(model: AppModel, board: WidgetBoard | null): WidgetSnapshot {
  return {
    apiUrl: model.services.apiUrl,
    installId: model.installId,
    entitlement: model.entitlement.current,
    offlineGraceSeconds: OFFLINE_GRACE_MS / SECOND_MS,
    maxLiveAgeSeconds: MAX_LIVE_AGE_MS / SECOND_MS,
    settingsUrl: createURL('/widgets'),
    stations: listWidgetStations(model).map(({ id, name }) => ({ id, name, url: createURL(`/station/${id}`) })),
    board,
    lightColours: createColourTable('light'),
    darkColours: createColourTable('dark'),
  };
}

/** Publishes a snapshot now and after every change to its inputs, until the returned function is called. */
export function syncWidgets(model: AppModel): () => void {
  const { widgets } = model.services;
  if (!widgets) return () => undefined;
  const board = observable.box<WidgetBoard | null>(null, { deep: false });

  async function updateBoard(stationId: string): Promise<void> {
    const fetched = await fetchWidgetBoard(model.api, stationId);
    if (fetched) runInAction(() => board.set(fetched));
  }

  const stopPublishing = autorun(() => {
    widgets.publish(createSnapshot(model, board.get())).catch((error: unknown) => {
      console.warn('Failed to publish the widget snapshot', error);
    });
  });
  const stopFetching = autorun(
    () => {
      const [station] = listWidgetStations(model);
      if (station && model.entitlement.isPro) void updateBoard(station.id);
    },
    { delay: FETCH_DELAY_MS },
  );
  return () => {
    stopPublishing();
    stopFetching();
  };
}
