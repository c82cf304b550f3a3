import { InvalidSettingError } from './setting-reader.ts';
import { readSettings, type Settings } from './settings.ts';

export function exitWithError(message: string): never {
  console.error(message);
  process.exit(1);
}

export function readSettingsOrExit(): Settings {
  try {
    return readSettings(process.env);
  } catch (error) {
    if (error instanceof InvalidSettingError) exitWithError(error.message);
    throw error;
  }
}
