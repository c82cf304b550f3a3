import type { TextStorage } from './types';

export const deviceStorage: TextStorage = {
  read: (name) => localStorage.getItem(`train-times/${name}`),
  write: (name, text) => localStorage.setItem(`train-times/${name}`, text),
};
