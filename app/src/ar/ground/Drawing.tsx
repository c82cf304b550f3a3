import { Canvas, Path } from '@shopify/react-native-skia';
import { StyleSheet } from 'react-native';
import type { DrawingProps, OutlinesProps } from './drawing-types';

export function Drawing({ children }: DrawingProps) {
  return <Canvas style={StyleSheet.absoluteFill}>{children}</Canvas>;
}

export function Outlines({ path, fill, fillOpacity, stroke }: OutlinesProps) {
  return (
    <>
      <Path path={path} color={fill} opacity={fillOpacity} />
      {stroke && <Path path={path} color={stroke} style="stroke" strokeWidth={1} strokeJoin="round" />}
    </>
  );
}
