import Navigation from 'lucide-react-native/icons/navigation';
import { observer } from 'mobx-react-lite';
import { useAppModel } from '../model/app-model';
import { Button } from '../ui/Button';
import { EmptyState } from '../ui/EmptyState';

const ADVICE = {
  unasked: 'Your location finds them. It never leaves this device.',
  refused: 'Location is off. Allow it in your settings, or search by name.',
  unavailable: 'This device cannot tell where it is. Search by name instead.',
  granted: 'Finding you…',
};

/** Stands in for the nearest stations until the user's place is known. */
export const LocationPrompt = observer(function LocationPrompt() {
  const { whereabouts } = useAppModel();
  const state = whereabouts.isUnavailable ? 'unavailable' : (whereabouts.permission ?? 'granted');
  return (
    <EmptyState glyph={Navigation} title="Stations near you" advice={ADVICE[state]}>
      {state === 'unasked' && (
        <Button label="Use my location" isQuiet onPress={() => void whereabouts.requestPermission()} />
      )}
    </EmptyState>
  );
});
