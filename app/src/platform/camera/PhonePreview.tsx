import { useEffect, useRef } from 'react';
import { StyleSheet } from 'react-native';
import { Camera, useCameraPermission, type CameraRef } from 'react-native-vision-camera';
import type { PreviewProps } from './types';

const USUAL_SENSOR = { width: 4, height: 3 };

/** Android's prompt sends the app to the background, which remounts the preview. It must not then ask again. */
let asking: Promise<boolean> | undefined;

export default function PhonePreview({ onReport }: PreviewProps) {
  const { hasPermission, canRequestPermission, requestPermission } = useCameraPermission();
  const camera = useRef<CameraRef>(null);

  useEffect(() => {
    if (hasPermission) return;
    if (!canRequestPermission) onReport('refused');
    else void (asking ??= requestPermission()).then((isGranted) => (isGranted ? undefined : onReport('refused')));
  }, [hasPermission, canRequestPermission, requestPermission, onReport]);

  function reportPicture() {
    const { width, height } = camera.current?.preview?.previewOutput?.currentResolution ?? USUAL_SENSOR;
    // The sensor lies on its side, and the app is always upright.
    onReport({ width: Math.min(width, height), height: Math.max(width, height) });
  }

  if (!hasPermission) return null;
  return (
    <Camera
      ref={camera}
      device="back"
      isActive
      resizeMode="cover"
      onPreviewStarted={reportPicture}
      onError={() => onReport('unavailable')}
      style={StyleSheet.absoluteFill}
    />
  );
}
