import { widgetBoard, type WidgetBoard } from '@train-times/core/api/widget';
import { apiPath, type Api } from '../model/api';

export const getWidgetPath = (stationId: string): string => apiPath('/widget', { station: stationId });

/** Resolves to null if the request fails or the response does not match the schema. */
export function fetchWidgetBoard(api: Api, stationId: string): Promise<WidgetBoard | null> {
  return api.requestValid(getWidgetPath(stationId), widgetBoard).catch(() => null);
}
