/** Node's `AggregateError` for a refused connection has an empty `message`, so its `code` is used instead. */
export function describeError(error: unknown): string {
  const { message, code } = error as NodeJS.ErrnoException;
  return message || String(code);
}
