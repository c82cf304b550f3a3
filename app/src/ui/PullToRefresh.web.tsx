import ArrowDown from 'lucide-react-native/icons/arrow-down';
import { useRef, useState, type TouchEvent } from 'react';
import { StyleSheet } from 'react-native';
import { Card } from './Card';
import { Icon } from './Icon';
import type { PullToRefreshProps } from './PullToRefresh';
import { Spinner } from './Spinner';
import { radius, space } from './theme';
import { usePending } from './use-pending';

const FULL_PULL_POINTS = 110;
const DROP_POINTS = 56;
const FRAME = { display: 'flex', flexDirection: 'column', flex: 1, minHeight: 0, position: 'relative' } as const;

/** React Native's own control does nothing in a browser. */
export function PullToRefresh({ onRefresh, children }: PullToRefreshProps) {
  const [isRefreshing, refresh] = usePending(onRefresh);
  const [pulledShare, setPulledShare] = useState(0);
  const startY = useRef<number | null>(null);

  const begin = ({ currentTarget, touches }: TouchEvent) => {
    const isAtTop = currentTarget.firstElementChild!.scrollTop <= 0;
    startY.current = isAtTop ? touches[0]!.clientY : null;
  };
  const follow = ({ touches }: TouchEvent) => {
    if (startY.current === null) return;
    setPulledShare(Math.max(0, Math.min(1, (touches[0]!.clientY - startY.current) / FULL_PULL_POINTS)));
  };
  const release = () => {
    if (pulledShare === 1) refresh();
    setPulledShare(0);
  };

  const shown = isRefreshing ? 1 : pulledShare;
  const transform = [{ translateY: shown * DROP_POINTS }, { rotate: `${shown * 180}deg` }];
  return (
    <div
      style={FRAME}
      onTouchStart={begin}
      onTouchMove={follow}
      onTouchEnd={release}
      onTouchCancel={() => setPulledShare(0)}
    >
      {children}
      {shown > 0 && (
        <Card style={[styles.disc, { opacity: shown, transform }]}>
          {isRefreshing ? <Spinner label="Refreshing" colour="ink" /> : <Icon glyph={ArrowDown} />}
        </Card>
      )}
    </div>
  );
}

const styles = StyleSheet.create({
  disc: { position: 'absolute', top: -space.xxl, alignSelf: 'center', padding: space.s, borderRadius: radius.round },
});
