import { StoredValue } from '@train-times/app/src/model/stored-value';
import type { TextStorage } from '@train-times/app/src/platform/storage/types';
import { storeName } from '@train-times/core/api/entitlement';
import { makeAutoObservable } from 'mobx';
import * as z from 'zod';

const BESIDE_EAST_CROYDON = { name: 'East Croydon', lat: 51.37468, lon: -0.09279 };

const schema = z.object({
  /** Where the user stands. Null uses the device's own location and sensors. */
  place: z.object({ name: z.string(), lat: z.number(), lon: z.number() }).nullable().default(BESIDE_EAST_CROYDON),
  headingDeg: z.number().default(357),
  /** How far above the horizon the camera points. */
  pitchDeg: z.number().default(2),
  isOffline: z.boolean().default(false),
  store: storeName.default('apple'),
  /** Every browser shares the default, so a private window behaves as a reinstalled app. */
  storeAccountId: z.string().default('demo'),
  paymentOutcome: z.enum(['paid', 'pending', 'cancelled', 'forged']).default('paid'),
});

type Settings = z.infer<typeof schema>;
type PanelPage = 'location' | 'store';

/** What the dev panel sets and the stand-ins obey. */
export class DemoControls {
  readonly settings: Settings;
  /** Null while the panel is closed. */
  panelPage: PanelPage | null = null;
  private readonly stored: StoredValue<Settings>;

  constructor(storage: TextStorage) {
    this.stored = new StoredValue(storage, { name: 'demo', version: 1, schema });
    this.settings = this.stored.read() ?? schema.parse({});
    makeAutoObservable(this);
  }

  set(change: Partial<Settings>): void {
    this.stored.write(Object.assign(this.settings, change));
  }

  showPanelPage(page: PanelPage | null): void {
    this.panelPage = page;
  }

  turn(degrees: number): void {
    this.set({ headingDeg: (((this.settings.headingDeg + degrees) % 360) + 360) % 360 });
  }
}
