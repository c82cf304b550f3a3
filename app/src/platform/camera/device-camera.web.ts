import { lazy } from 'react';
import type { CameraService } from './types';

export const deviceCamera: CameraService = {
  Preview: lazy(() => import('./BrowserPreview')),
};
