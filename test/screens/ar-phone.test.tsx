import { act, render, screen } from '@testing-library/react-native';
import { outlookOf } from '@train-times/app/src/ar/outlook';
import PhoneSensor from '@train-times/app/src/platform/attitude/PhoneSensor';
import PhonePreview from '@train-times/app/src/platform/camera/PhonePreview';
import { dragged, pinched } from '@train-times/core/ar/alignment';
import { axesOf, headingOf } from '@train-times/core/ar/attitude';
import { nextFrame } from '@train-times/core/ar/frame';
import { svgPathOf } from '@train-times/core/ar/outline';
import { androidAttitude, iosAttitude, screenAttitude } from '@train-times/core/ar/sensor-readings';
import { stretchShape, trainShapes } from '@train-times/core/ar/train-shapes';
import { watchHeadingAsync } from 'expo-location';
import { makeMutable, useAnimatedSensor } from 'react-native-reanimated';
import { useCameraPermission } from 'react-native-vision-camera';

// These stand-ins follow the libraries' types. They test our side only.
jest.mock('expo-location', () => ({ watchHeadingAsync: jest.fn() }));
jest.mock('react-native-vision-camera', () => ({ Camera: 'Camera', useCameraPermission: jest.fn() }));
jest.mock('react-native-reanimated', () => ({
  ...jest.requireActual('react-native-reanimated'),
  useAnimatedSensor: jest.fn(),
}));
jest.useFakeTimers();

const settle = () => act(() => jest.advanceTimersByTimeAsync(100));

/** What a phone's UI thread could not call: a plain function, or one captured before it was defined. */
function unusableIn(captured) {
  return Object.entries(captured).flatMap(([name, value]) => {
    if (typeof value === 'function') return value.__closure ? unusableIn(value.__closure) : name;
    return value === undefined ? name : [];
  });
}

test('all that a frame, a reading or a gesture calls is a worklet', () => {
  const perFrame = { nextFrame, outlookOf, svgPathOf, stretchShape, trainShapes };
  expect(unusableIn({ ...perFrame, iosAttitude, androidAttitude, screenAttitude, dragged, pinched })).toEqual([]);
});

test("a phone's sensor gives its attitude and accuracy while it is mounted", async () => {
  const sensor = makeMutable({ qx: 0, qy: 0, qz: 0, qw: 0, interfaceOrientation: 0 });
  const [attitude, onAccuracy, remove] = [makeMutable(null), jest.fn(), jest.fn()];
  useAnimatedSensor.mockReturnValue({ sensor });
  watchHeadingAsync.mockResolvedValue({ remove });
  render(<PhoneSensor attitude={attitude} declinationDeg={2} onAccuracy={onAccuracy} />);
  await settle();
  expect(attitude.get()).toBeNull();

  sensor.set({ ...sensor.get(), qx: Math.SQRT1_2, qw: Math.SQRT1_2 });
  watchHeadingAsync.mock.lastCall[0]({ accuracy: 1 });
  await settle();
  expect(headingOf(axesOf(attitude.get()))).toBeCloseTo(270);
  expect(onAccuracy.mock.lastCall[0]).toBeGreaterThan(30);

  screen.unmount();
  await settle();
  expect(remove).toHaveBeenCalled();
});

test("a phone's camera is asked for once, however often the prompt remounts it", async () => {
  const [onReport, requestPermission] = [jest.fn(), jest.fn(async () => false)];
  useCameraPermission.mockReturnValue({ hasPermission: false, canRequestPermission: true, requestPermission });
  render(<PhonePreview key="before" onReport={onReport} />);
  screen.rerender(<PhonePreview key="after" onReport={onReport} />);
  await settle();
  expect(requestPermission).toHaveBeenCalledTimes(1);
  expect(onReport).toHaveBeenLastCalledWith('refused');
});

test("a phone's camera reports its picture upright", () => {
  const onReport = jest.fn();
  useCameraPermission.mockReturnValue({ hasPermission: true });
  const createNodeMock = () => ({ preview: { previewOutput: { currentResolution: { width: 1920, height: 1080 } } } });
  render(<PhonePreview onReport={onReport} />, { createNodeMock });
  screen.root.props.onPreviewStarted();
  expect(onReport).toHaveBeenCalledWith({ width: 1080, height: 1920 });
});
