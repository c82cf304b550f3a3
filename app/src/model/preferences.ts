import { makeAutoObservable, observableRef } from 'mobx';
import * as z from 'zod';
import type { TextStorage } from '../platform/storage/types';
import { StoredValue } from './stored-value';

// Each field has its own fallback, so one bad value does not cost the others.
const schema = z.object({
  selectedStationId: z.string().nullable().catch(null),
  nearestMode: z.boolean().catch(true),
  destinationFilterId: z.string().nullable().catch(null),
  favourites: z
    .array(z.unknown())
    .transform((ids) => ids.filter((id) => typeof id === 'string'))
    .catch([]),
  widgetStationId: z.string().nullable().catch(null),
  units: z.enum(['metric', 'imperial']).catch('metric'),
  safetyAcceptedAt: z.string().nullable().catch(null),
});

type UserPrefs = Readonly<z.infer<typeof schema>>;
export type Units = UserPrefs['units'];

export class Preferences {
  current: UserPrefs;
  /** The last change could not be written. It still holds in memory, and `save` tries again. */
  isUnsaved = false;
  private readonly stored: StoredValue<UserPrefs>;

  constructor(storage: TextStorage) {
    this.stored = new StoredValue(storage, { name: 'preferences', version: 1, schema });
    this.current = this.stored.read() ?? schema.parse({});
    makeAutoObservable(this, { current: observableRef });
  }

  update(change: Partial<UserPrefs>): void {
    this.current = { ...this.current, ...change };
    this.save();
  }

  toggleFavourite(stationId: string): void {
    const { favourites } = this.current;
    const others = favourites.filter((id) => id !== stationId);
    this.update({ favourites: others.length < favourites.length ? others : [...favourites, stationId] });
  }

  save(): void {
    this.isUnsaved = !this.stored.write(this.current);
  }
}
