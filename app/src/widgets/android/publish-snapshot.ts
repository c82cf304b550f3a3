import type { Clock } from '@train-times/core/time/instant';
import { requestWidgetUpdate, type WidgetInfo } from 'react-native-android-widget';
import type { TextStorage } from '../../platform/storage/types';
import type { WidgetSnapshot } from '../snapshot-schema';
import { renderAndroidWidget } from './render-android-widget';
import { WidgetStore } from './widget-store';

/** The `name` of each Android widget in app.json. */
const WIDGET_NAMES = ['SmallDepartures', 'MediumDepartures', 'LargeDepartures'];

export async function publishSnapshot(snapshot: WidgetSnapshot, storage: TextStorage, clock: Clock): Promise<void> {
  const store = new WidgetStore(storage);
  store.setSnapshot(snapshot);
  const renderWidget = (info: WidgetInfo) =>
    renderAndroidWidget(store, info, { now: clock.now(), isRefreshing: false });
  await Promise.all(WIDGET_NAMES.map((widgetName) => requestWidgetUpdate({ widgetName, renderWidget })));
}
