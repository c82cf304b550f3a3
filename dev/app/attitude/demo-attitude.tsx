import type { AttitudeService, SensorProps } from '@train-times/app/src/platform/attitude/types';
import { autorun } from 'mobx';
import { observer } from 'mobx-react-lite';
import { useEffect } from 'react';
import type { DemoControls } from '../demo-controls';
import { facing } from './facing';

/** The heading and pitch of the dev controls while they set a place, and otherwise the device's own. */
export function demoAttitude({ settings }: DemoControls, device: AttitudeService): AttitudeService {
  function DemoSensor({ attitude }: SensorProps) {
    useEffect(() => autorun(() => attitude.set(facing(settings))), [attitude]);
    return null;
  }

  return {
    requestPermission() {
      if (!settings.place) device.requestPermission();
    },
    Sensor: observer((props: SensorProps) =>
      settings.place ? <DemoSensor {...props} /> : <device.Sensor {...props} />,
    ),
  };
}
