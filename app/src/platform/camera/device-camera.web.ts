import BrowserPreview from './BrowserPreview';
import type { CameraService } from './types';

export const deviceCamera: CameraService = {
  Preview: BrowserPreview,
};
