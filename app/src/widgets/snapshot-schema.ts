import { isoInstant } from '@train-times/core/api/common';
import { entitlement } from '@train-times/core/api/entitlement';
import { widgetBoard } from '@train-times/core/api/widget';
import * as z from 'zod';

const widgetStation = z.object({ id: z.string(), name: z.string(), url: z.string() });
export type WidgetStation = z.infer<typeof widgetStation>;

/** Maps each palette token and Underground line id to a colour in the form #RRGGBB. */
const colourTable = z.record(z.string(), z.string());

/** Everything that a widget needs to draw and refresh while the app is closed. `Models.swift` decodes it on iOS. */
export const widgetSnapshot = z.object({
  apiUrl: z.string(),
  installId: z.string(),
  entitlement: entitlement.extend({ checkedAt: isoInstant }).nullable(),
  offlineGraceSeconds: z.number(),
  maxLiveAgeSeconds: z.number(),
  /** Opened by a widget that shows no board. */
  settingsUrl: z.string(),
  /** The default station, then the others in swap order. */
  stations: z.array(widgetStation),
  /** The last board that the app fetched. */
  board: widgetBoard.nullable(),
  lightColours: colourTable,
  darkColours: colourTable,
});
export type WidgetSnapshot = z.infer<typeof widgetSnapshot>;

export const SNAPSHOT_FORMAT = { name: 'widget-snapshot', version: 1, schema: widgetSnapshot };
