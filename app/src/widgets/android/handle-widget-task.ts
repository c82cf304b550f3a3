import { isProAt } from '@train-times/core/subscriptions/pro-deadline';
import type { WidgetTaskHandlerProps } from 'react-native-android-widget';
import { Api } from '../../model/api';
import type { Services } from '../../platform/services';
import type { TextStorage } from '../../platform/storage/types';
import { EntitlementStore } from '../../pro/entitlement-store';
import { fetchWidgetBoard } from '../fetch-widget-board';
import type { WidgetAction } from '../layout/primitives';
import { renderAndroidWidget } from './render-android-widget';
import { WidgetStore } from './widget-store';

const SWAP_ACTION: WidgetAction = 'swap';

async function refreshEntitlement(store: WidgetStore, api: Api, storage: TextStorage): Promise<void> {
  const snapshot = store.getSnapshot();
  if (!snapshot) return;
  const entitlement = new EntitlementStore(api, storage, snapshot.installId);
  const cached = entitlement.current;
  await entitlement.refresh();
  if (entitlement.current !== cached) store.setEntitlement(entitlement.current);
}

/** Handles one event for one widget: draws from the cache at once, then fetches and draws again. */
export async function handleWidgetTask(
  { widgetInfo, widgetAction, clickAction, renderWidget }: WidgetTaskHandlerProps,
  services: Pick<Services, 'apiUrl' | 'fetch' | 'clock' | 'storage'>,
): Promise<void> {
  const api = new Api(services);
  const store = new WidgetStore(services.storage);
  const isPro = () => isProAt(store.getSnapshot()?.entitlement ?? null, api.clock.now());
  const drawWidget = (options: { isRefreshing: boolean }) =>
    renderWidget(renderAndroidWidget(store, widgetInfo, { ...options, now: api.clock.now() }));

  if (widgetAction === 'WIDGET_DELETED') {
    store.removeWidget(widgetInfo.widgetId);
    return;
  }
  if (clickAction === SWAP_ACTION) store.swapStation(widgetInfo.widgetId);
  drawWidget({ isRefreshing: true });

  // The two requests run in parallel unless the widget is locked, in which case it may need no board.
  const entitlementRequest = refreshEntitlement(store, api, services.storage);
  if (!isPro()) await entitlementRequest;
  const station = store.getStation(widgetInfo.widgetId);
  if (station && isPro()) store.saveRefresh(station.id, await fetchWidgetBoard(api, station.id));
  await entitlementRequest;
  drawWidget({ isRefreshing: false });
}
