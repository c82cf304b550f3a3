import { useMemo } from 'react';
import { useAppModel } from './app-model';
import { LiveAnswer } from './live-answer';
import { useWatch } from './use-watch';

/** The server's answer for a path, kept current while the screen shows. Read it inside an `observer`. */
export function useLiveAnswer<Answer>(path: string): LiveAnswer<Answer> {
  const { api } = useAppModel();
  const live = useMemo(() => new LiveAnswer<Answer>(api, () => path), [api, path]);
  useWatch(live);
  return live;
}
