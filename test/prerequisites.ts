import { requirePostgres } from '../dev/databases.ts';
import { findChromium } from './support/chromium.ts';

await requirePostgres();
if (!findChromium()) {
  console.error('Cannot find Chromium: install it, or set CHROMIUM_PATH to its executable.');
  process.exit(1);
}
