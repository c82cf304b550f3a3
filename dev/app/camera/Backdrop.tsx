import type { PreviewProps } from '@train-times/app/src/platform/camera/types';
import { StyleSheet, View } from 'react-native';
import type { DemoControls } from '../demo-controls';

export default function Backdrop({ onReport }: PreviewProps & { controls: DemoControls }) {
  return <View onLayout={({ nativeEvent }) => onReport(nativeEvent.layout)} style={StyleSheet.absoluteFill} />;
}
