import { Canvas, Path } from '@shopify/react-native-skia';
import { StyleSheet } from 'react-native';
import type { DrawingProps, OutlinesProps } from './drawing-types';

export function Drawing({ children }: DrawingProps) {
  return <Canvas style={StyleSheet.absoluteFill}>{children}</Canvas>;
}

export function Outlines({ path, colour, fillOpacity, strokeWidth }: OutlinesProps) {
  return (
    <>
      <Path path={path} color={colour} opacity={fillOpacity} />
      {strokeWidth > 0 && (
        <Path path={path} color={colour} style="stroke" strokeWidth={strokeWidth} strokeJoin="round" />
      )}
    </>
  );
}
