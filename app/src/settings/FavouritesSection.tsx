import { router } from 'expo-router';
import ArrowUpToLine from 'lucide-react-native/icons/arrow-up-to-line';
import Plus from 'lucide-react-native/icons/plus';
import { observer } from 'mobx-react-lite';
import { useAppModel } from '../model/app-model';
import { favouriteStations } from '../stations/favourites';
import { FavouriteStar } from '../stations/FavouriteStar';
import { StationRow } from '../stations/StationRow';
import { IconButton } from '../ui/IconButton';
import { SectionHeading } from '../ui/SectionHeading';
import { LinkRow } from './LinkRow';

export const FavouritesSection = observer(function FavouritesSection() {
  const model = useAppModel();
  const { preferences } = model;
  const putFirst = (id: string) =>
    preferences.update({ favourites: [...new Set([id, ...preferences.current.favourites])] });
  return (
    <>
      <SectionHeading title="Favourites" />
      {favouriteStations(model).map((station, index) => (
        <StationRow
          key={station.id}
          station={station}
          onPress={({ id }) => router.navigate(`/station/${id}`)}
          actions={
            <>
              {index > 0 && (
                <IconButton
                  label={`Put ${station.name} first`}
                  glyph={ArrowUpToLine}
                  colour="muted"
                  onPress={() => putFirst(station.id)}
                />
              )}
              <FavouriteStar station={station} />
            </>
          }
        />
      ))}
      <LinkRow label="Add a favourite" glyph={Plus} onPress={() => router.dismissTo('/stations')} />
    </>
  );
});
