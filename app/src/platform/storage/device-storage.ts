import { File, Paths } from 'expo-file-system';
import type { TextStorage } from './types';

const fileOf = (name: string) => new File(Paths.document, `${name}.json`);

export const deviceStorage: TextStorage = {
  read(name) {
    const file = fileOf(name);
    return file.exists ? file.textSync() : null;
  },
  write: (name, text) => fileOf(name).write(text),
};
