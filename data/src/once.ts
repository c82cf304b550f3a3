/** Puts off decoding a table until it is first asked for, then keeps the result. */
export function once<T extends object>(load: () => T): () => T {
  let loaded: T | undefined;
  return () => (loaded ??= load());
}
