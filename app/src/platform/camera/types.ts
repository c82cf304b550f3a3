import type { Size } from '@train-times/core/ar/lens';
import type { ComponentType } from 'react';

/** The size of the picture before it is cropped, the way up that it is shown; or why there is none. */
export type CameraReport = Size | 'refused' | 'unavailable';

export interface PreviewProps {
  onReport: (report: CameraReport) => void;
}

export interface CameraService {
  /** Asks for the back camera if need be, and covers its parent with the picture for as long as it is mounted. */
  readonly Preview: ComponentType<PreviewProps>;
}
