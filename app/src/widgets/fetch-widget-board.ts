import { widgetBoard, type WidgetBoard } from '@train-times/core/api/widget';
import { apiPath, type Api } from '../model/api';

export const getWidgetPath = (stationId: string): string => apiPath('/widget', { station: stationId });

/** Resolves to null if the request fails or the response does not match the schema. */
export async function fetchWidgetBoard(api: Api, stationId: string): Promise<WidgetBoard | null> {
  try {
    return widgetBoard.parse(await api.request(getWidgetPath(stationId)));
  } catch {
    return null;
  }
}
