import type { ZodType } from 'zod';
import type { TextStorage } from '../platform/storage/types';

interface Format<T> {
  readonly name: string;
  readonly version: number;
  readonly schema: ZodType<T>;
}

/**
 * One value kept on the device as `{ version, value }`. It is written twice, one copy after the other, so that a write
 * cut short or a damaged file always leaves a whole copy to read.
 */
export class StoredValue<T> {
  private readonly storage: TextStorage;
  private readonly format: Format<T>;

  constructor(storage: TextStorage, format: Format<T>) {
    this.storage = storage;
    this.format = format;
  }

  read(): T | null {
    return this.readCopy(this.format.name) ?? this.readCopy(`${this.format.name}.spare`);
  }

  /** Says whether it was saved. */
  write(value: T): boolean {
    const text = JSON.stringify({ version: this.format.version, value });
    try {
      // The spare is the only whole copy while the main one is damaged, so the main one is always mended first.
      this.storage.write(this.format.name, text);
      this.storage.write(`${this.format.name}.spare`, text);
      return true;
    } catch {
      return false;
    }
  }

  private readCopy(name: string): T | null {
    try {
      const { version, value } = JSON.parse(this.storage.read(name) ?? '{}') as Record<string, unknown>;
      return version === this.format.version ? this.format.schema.parse(value) : null;
    } catch {
      return null;
    }
  }
}
