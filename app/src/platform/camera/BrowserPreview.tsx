import { CameraView, PermissionStatus, useCameraPermissions } from 'expo-camera';
import { useEffect, type SyntheticEvent } from 'react';
import { StyleSheet } from 'react-native';
import type { PreviewProps } from './types';

export default function BrowserPreview({ onReport }: PreviewProps) {
  const status = useCameraPermissions({ request: true })[0]?.status;

  useEffect(() => {
    if (status && status !== PermissionStatus.GRANTED) onReport('refused');
  }, [status, onReport]);

  // The library does not give the picture's size, but its video element announces it.
  function reportPicture({ target }: SyntheticEvent) {
    if (target instanceof HTMLVideoElement) onReport({ width: target.videoWidth, height: target.videoHeight });
  }

  if (status !== PermissionStatus.GRANTED) return null;
  return (
    <div aria-hidden onLoadedMetadataCapture={reportPicture}>
      <CameraView facing="back" onMountError={() => onReport('unavailable')} style={StyleSheet.absoluteFill} />
    </div>
  );
}
