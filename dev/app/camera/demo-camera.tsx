import type { CameraService, PreviewProps } from '@train-times/app/src/platform/camera/types';
import { observer } from 'mobx-react-lite';
import { lazy } from 'react';
import type { DemoControls } from '../demo-controls';

const Backdrop = lazy(() => import('./Backdrop'));

/** A drawing of the place that the dev controls set, or the device's own camera when they set none. */
export function demoCamera(controls: DemoControls, device: CameraService): CameraService {
  return {
    ...device,
    Preview: observer((props: PreviewProps) =>
      controls.settings.place ? <Backdrop {...props} controls={controls} /> : <device.Preview {...props} />,
    ),
  };
}
