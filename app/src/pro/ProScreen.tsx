import { useFocusEffect, useLocalSearchParams } from 'expo-router';
import { goBack } from '../ui/ScreenHeader';
import { isProFeature } from './features';
import { ProGate } from './ProGate';

/** The paywall as a screen of its own, which closes once the user has Pro. */
export function ProScreen() {
  const { feature } = useLocalSearchParams();
  return (
    <ProGate feature={isProFeature(feature) ? feature : undefined}>
      <CloseScreen />
    </ProGate>
  );
}

function CloseScreen() {
  useFocusEffect(goBack);
  return null;
}
