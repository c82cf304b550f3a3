import { lazy } from 'react';
import { Linking } from 'react-native';
import type { CameraService } from './types';

export const deviceCamera: CameraService = {
  Preview: lazy(() => import('./PhonePreview')),
  openSettings: () => void Linking.openSettings(),
};
