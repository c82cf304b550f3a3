import * as z from 'zod';

// The live boards' answers in their JSON form, into which SOAP is put first. SOAP gives numbers and flags as text, and
// leaves out what JSON spells as false or zero. A detail that cannot be read is unknown, and costs nothing else.

const required = z.string().trim().min(1);
const text = required.nullable().default(null).catch(null);
const flag = z.union([z.boolean(), z.stringbool()]).default(false).catch(false);
const crs = text.transform((code) => (code && /^[A-Z]{3}$/.test(code) ? code : null));
const vehicle = z.enum(['train', 'bus', 'ferry']).nullable().default(null).catch(null);
const carriages = z.coerce.number().int().min(0).default(0).catch(0);
const generatedAt = z.iso.datetime({ offset: true }).transform(Date.parse);

/** An element that may have attributes, and then keeps its text under `Value`. */
const valued = z.union([z.object({ Value: text, status: text }), text.transform((Value) => ({ Value, status: null }))]);

/** The items that can be read. */
const listOf = <T>(item: z.ZodType<T>) =>
  z
    .array(item.nullable().catch(null))
    .nullish()
    .transform((items) => items?.filter((each) => each !== null) ?? []);

const location = z.object({ locationName: required, crs, via: text, assocIsCancelled: flag });

const callingPoint = z.object({
  locationName: required,
  crs,
  st: text,
  et: text,
  at: text,
  isCancelled: flag,
  length: carriages,
  detachFront: flag,
  // Most of a board's bulk, and seldom needed, so it is read on demand.
  formation: z.unknown().optional(),
  cancelReason: text,
  delayReason: text,
});
export type WireCallingPoint = z.infer<typeof callingPoint>;

const callingList = z.object({
  callingPoint: listOf(callingPoint),
  serviceType: vehicle,
  serviceChangeRequired: flag,
  assocIsCancelled: flag,
});
export type WireCallingList = z.infer<typeof callingList>;

const coach = z.object({
  number: text,
  coachClass: text,
  toilet: valued.optional(),
  loading: z.coerce.number().min(0).max(100).nullable().default(null).catch(null),
  loadingSpecified: z.boolean().default(true),
});

export const wireFormation = z
  .object({ coaches: listOf(coach) })
  .nullish()
  .catch(null);

/** What a board's row and a service's details have in common. */
const service = z.object({
  sta: text,
  eta: text,
  ata: text,
  std: text,
  etd: text,
  atd: text,
  platform: text,
  operator: text,
  operatorCode: text,
  serviceType: vehicle,
  length: carriages,
  isCancelled: flag,
  cancelReason: text,
  delayReason: text,
  isReverseFormation: flag,
  formation: wireFormation,
  destination: listOf(location),
  currentDestinations: listOf(location),
  previousCallingPoints: listOf(callingList),
  subsequentCallingPoints: listOf(callingList),
});
export type WireService = z.infer<typeof service>;

const station = z.object({ generatedAt, locationName: required, crs: required });
export type WireStation = z.infer<typeof station>;

export const wireRow = service.extend({ serviceID: required, origin: listOf(location) });

export const wireDetails = service.extend(station.shape);

export const wireBoard = station.extend({
  trainServices: z.array(z.unknown()).nullish(),
  busServices: z.array(z.unknown()).nullish(),
  ferryServices: z.array(z.unknown()).nullish(),
  nrccMessages: listOf(valued).catch([]),
  areServicesAvailable: flag.default(true),
});
