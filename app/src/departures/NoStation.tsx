import { router } from 'expo-router';
import MapPin from 'lucide-react-native/icons/map-pin';
import Navigation from 'lucide-react-native/icons/navigation';
import { observer } from 'mobx-react-lite';
import { useAppModel } from '../model/app-model';
import { SettingsButton } from '../settings/SettingsButton';
import { Button } from '../ui/Button';
import { EmptyState } from '../ui/EmptyState';
import { Page } from '../ui/Page';
import { TabHeader } from '../ui/TabHeader';
import type { BoardStore } from './board-store';
import { followNearest } from './follow-nearest';

const LOCATING = {
  glyph: Navigation,
  title: 'Finding your nearest station',
  advice: 'This should take only a moment.',
};
const ADVICE = {
  unasked: 'Pick one, or let your location find the nearest. It never leaves this device.',
  refused: 'Location is off, so the nearest cannot be found. You can allow it in your settings.',
  granted: 'Pick one to see its next trains.',
};

export const NoStation = observer(function NoStation({ board }: { board: BoardStore }) {
  const { permission } = useAppModel().whereabouts;
  const state = board.isLocating
    ? LOCATING
    : { glyph: MapPin, title: 'Which station?', advice: ADVICE[permission ?? 'granted'] };
  return (
    <>
      <TabHeader title="Departures">
        <SettingsButton />
      </TabHeader>
      <Page>
        <EmptyState {...state}>
          <Button label="Choose a station" isQuiet={board.isLocating} onPress={() => router.navigate('/stations')} />
          {permission === 'unasked' && (
            <Button label="Use my location" isQuiet onPress={() => void followNearest(board)} />
          )}
        </EmptyState>
      </Page>
    </>
  );
});
