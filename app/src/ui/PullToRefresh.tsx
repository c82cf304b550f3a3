import { RefreshControl, type ViewProps } from 'react-native';
import { usePalette } from './theme';
import { usePending } from './use-pending';

/** A scroll view adds `children` and `style` itself, where its control wraps it. */
export interface PullToRefreshProps extends Pick<ViewProps, 'children' | 'style'> {
  onRefresh: () => Promise<void>;
}

/** For a list's `refreshControl`. */
export function PullToRefresh({ onRefresh, ...props }: PullToRefreshProps) {
  const [isRefreshing, refresh] = usePending(onRefresh);
  const { ink, muted, raised } = usePalette();
  return (
    <RefreshControl
      {...props}
      refreshing={isRefreshing}
      onRefresh={refresh}
      tintColor={muted}
      colors={[ink]}
      progressBackgroundColor={raised}
    />
  );
}
