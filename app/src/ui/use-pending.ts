import { useState } from 'react';

/** Whether a task that the user asked for is still under way, and the way to start it. */
export function usePending(task: () => Promise<void>): [isPending: boolean, start: () => void] {
  const [isPending, setIsPending] = useState(false);
  const start = () => {
    setIsPending(true);
    void task().finally(() => setIsPending(false));
  };
  return [isPending, start];
}
