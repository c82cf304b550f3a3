import { useRef } from 'react';
import { useAnimatedReaction } from 'react-native-reanimated';
import type { DrawingProps, OutlinesProps } from './drawing-types';

// A browser draws a few paths well by itself, which spares it Skia's 3 MB download.
export function Drawing({ children }: DrawingProps) {
  return (
    <svg width="100%" height="100%">
      {children}
    </svg>
  );
}

export function Outlines({ path, ...paint }: OutlinesProps) {
  const element = useRef<SVGPathElement>(null);
  useAnimatedReaction(
    () => path.get(),
    (outlines) => element.current?.setAttribute('d', outlines),
  );
  return <path ref={element} strokeLinejoin="round" {...paint} />;
}
