import { stationsAnswer } from '@train-times/core/api/stations';
import { StationDirectory, type StationTable } from '@train-times/core/stations/station-directory';
import { SECOND_MS } from '@train-times/core/time/instant';
import { stationTable as bundled } from '@train-times/data/stations';
import { action, makeObservable, observableRef } from 'mobx';
import * as z from 'zod';
import type { TextStorage } from '../platform/storage/types';
import { apiPath, type Api } from './api';
import { StoredValue } from './stored-value';

const AFTER_START_UP_MS = 3 * SECOND_MS;

const downloaded = z.object({
  /** The bundled table that it replaced. An app update brings another, which is then the newer one. */
  bundledVersion: z.number(),
  table: stationsAnswer.required(),
});

/** The station table that the app works from: the bundled one at once, then the server's if that differs. */
export class Stations {
  directory = new StationDirectory(bundled);
  private readonly api: Api;
  private readonly stored: StoredValue<z.infer<typeof downloaded>>;

  constructor(api: Api, storage: TextStorage) {
    this.api = api;
    this.stored = new StoredValue(storage, { name: 'stations', version: 1, schema: downloaded });
    makeObservable<this, 'adopt'>(this, { directory: observableRef, adopt: action });
  }

  /** Checks once, when the first board is out of the way. If that fails, the table in hand serves until next time. */
  watch(): () => void {
    const timer = setTimeout(() => void this.update().catch(() => undefined), AFTER_START_UP_MS);
    return () => clearTimeout(timer);
  }

  private async update(): Promise<void> {
    const kept = this.directory.version === bundled.version ? this.stored.read() : null;
    if (kept?.bundledVersion === bundled.version) this.adopt(kept.table);

    const path = apiPath('/stations', { version: String(this.directory.version) });
    const { version, stations } = stationsAnswer.parse(await this.api.request(path));
    if (!stations?.length) return;
    this.adopt({ version, stations });
    this.stored.write({ bundledVersion: bundled.version, table: { version, stations } });
  }

  private adopt(table: StationTable): void {
    this.directory = new StationDirectory(table);
  }
}
