import { act } from 'expo-router/testing-library';
import { useEffect } from 'react';
import { facing } from '../../../dev/app/attitude/facing';

/** A phone held upright on a heading, or one with no compass if that is null. */
export function fixedAttitude(headingDeg) {
  const listeners = new Set();
  const report = ({ attitude }) => headingDeg !== null && attitude.set(facing({ headingDeg, pitchDeg: 0 }));
  return {
    listeners,
    requestPermission: jest.fn(),
    Sensor(props) {
      useEffect(() => {
        listeners.add(props);
        report(props);
        return () => listeners.delete(props);
      }, [props]);
      return null;
    },
    turnTo(degrees) {
      headingDeg = degrees;
      listeners.forEach(report);
    },
    reportAccuracy: (degrees) => act(() => listeners.forEach(({ onAccuracy }) => onAccuracy(degrees))),
  };
}

/** A camera that gives its `report` each time that it starts. */
export function fixedCamera(report = { width: 3, height: 4 }) {
  const camera = {
    report,
    isOn: false,
    Preview({ onReport }) {
      useEffect(() => {
        camera.isOn = true;
        onReport(camera.report);
        return () => (camera.isOn = false);
      }, [onReport]);
      return null;
    },
  };
  return camera;
}
