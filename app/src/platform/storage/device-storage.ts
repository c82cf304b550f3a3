import { Paths } from 'expo-file-system';
import { createFileStorage } from './file-storage';

export const deviceStorage = createFileStorage(Paths.document);
