import { useMemo } from 'react';
import type { ZodType } from 'zod';
import { useAppModel } from './app-model';
import { createRequest, LiveAnswer } from './live-answer';
import { useWatch } from './use-watch';

/** The server's answer for a path, kept current while the screen shows. Read it inside an `observer`. */
export function useLiveAnswer<Answer>(path: string, schema: ZodType<Answer>): LiveAnswer<Answer> {
  const { api } = useAppModel();
  const live = useMemo(() => new LiveAnswer(api, () => path, createRequest(schema)), [api, path, schema]);
  useWatch(live);
  return live;
}
