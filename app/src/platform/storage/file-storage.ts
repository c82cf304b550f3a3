import { File, type Directory } from 'expo-file-system';
import type { TextStorage } from './types';

/** Stores each text in `directory` as `<name>.json`. */
export function createFileStorage(directory: Directory): TextStorage {
  const getFile = (name: string) => new File(directory, `${name}.json`);
  return {
    read(name) {
      const file = getFile(name);
      return file.exists ? file.textSync() : null;
    },
    write: (name, text) => getFile(name).write(text),
  };
}
