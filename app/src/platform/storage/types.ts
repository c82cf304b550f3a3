/** Named pieces of text that survive a restart. Either call may throw, as when the disk is full. */
export interface TextStorage {
  read(name: string): string | null;
  write(name: string, text: string): void;
}
