import { router } from 'expo-router';
import CameraOff from 'lucide-react-native/icons/camera-off';
import Compass from 'lucide-react-native/icons/compass';
import LocateOff from 'lucide-react-native/icons/locate-off';
import { observer } from 'mobx-react-lite';
import type { ComponentProps } from 'react';
import { ScrollView, StyleSheet } from 'react-native';
import { useAppModel } from '../model/app-model';
import { openSettings } from '../platform/open-settings';
import { Button } from '../ui/Button';
import { EmptyState } from '../ui/EmptyState';
import { usePalette } from '../ui/theme';

/** Stands in for the view when it cannot work, and offers the same trains on the map. */
function Obstacle({ children, ...words }: ComponentProps<typeof EmptyState>) {
  return (
    <ScrollView style={{ backgroundColor: usePalette().ground }} contentContainerStyle={styles.page}>
      <EmptyState {...words}>
        {children}
        <Button label="See trains on the map" isQuiet onPress={() => router.navigate('/map')} />
      </EmptyState>
    </ScrollView>
  );
}

export const NoLocation = observer(function NoLocation() {
  const { whereabouts } = useAppModel();
  const isRefused = whereabouts.permission === 'refused';
  const reason = 'Trains are placed by their direction from you. Your location never leaves this device.';
  return (
    <Obstacle
      glyph={LocateOff}
      title="AR needs your location"
      advice={isRefused ? `${reason} Allow it in your settings.` : reason}
    >
      {isRefused && openSettings ? (
        <Button label="Open settings" onPress={openSettings} />
      ) : (
        <Button label="Use my location" onPress={() => void whereabouts.requestPermission()} />
      )}
    </Obstacle>
  );
});

export function NoCamera({ cause, onRetry }: { cause: 'refused' | 'unavailable'; onRetry: () => void }) {
  const retry = <Button label="Try again" onPress={onRetry} />;
  if (cause === 'unavailable') {
    return (
      <Obstacle
        glyph={CameraOff}
        title="The camera did not start"
        advice="This device may have none, or another app may be using it."
      >
        {retry}
      </Obstacle>
    );
  }
  const where = openSettings ? 'Settings' : 'this site’s settings, beside the address bar';
  return (
    <Obstacle
      glyph={CameraOff}
      title="AR needs the camera"
      advice={`Trains are drawn over its picture. Nothing is recorded or sent. Allow it in ${where}.`}
    >
      {openSettings ? <Button label="Open settings" onPress={openSettings} /> : retry}
    </Obstacle>
  );
}

export function NoCompass() {
  return (
    <Obstacle
      glyph={Compass}
      title="No compass"
      advice="AR must know which way you face. This device has no compass, or has not let the app use its motion sensors."
    />
  );
}

const styles = StyleSheet.create({ page: { flexGrow: 1 } });
