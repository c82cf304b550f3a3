import * as z from 'zod';
import { StoredValue } from '../model/stored-value';
import type { TextStorage } from '../platform/storage/types';

/**
 * Returns the random UUID that identifies this installation, creating it on first use. If it cannot be saved, the next
 * launch creates another, to which Restore links the purchase again.
 */
export function loadInstallId(storage: TextStorage, createUuid: () => string): string {
  const stored = new StoredValue(storage, { name: 'install-id', version: 1, schema: z.guid() });
  const savedId = stored.read();
  if (savedId) return savedId;

  const installId = createUuid();
  stored.write(installId);
  return installId;
}
