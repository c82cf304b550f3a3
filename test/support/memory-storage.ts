/** Storage in memory. `values` are saved as the app would have saved them. */
export function memoryStorage(values = {}) {
  return {
    files: new Map(Object.entries(values).map(([name, value]) => [name, JSON.stringify({ version: 1, value })])),
    isFull: false,
    read(name) {
      return this.files.get(name) ?? null;
    },
    write(name, text) {
      // A full disk leaves half a file behind.
      this.files.set(name, this.isFull ? text.slice(0, text.length / 2) : text);
      if (this.isFull) throw new Error('No space left on device');
    },
  };
}
