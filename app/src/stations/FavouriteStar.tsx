import type { Station } from '@train-times/core/api/stations';
import Star from 'lucide-react-native/icons/star';
import { observer } from 'mobx-react-lite';
import { useAppModel } from '../model/app-model';
import { IconButton } from '../ui/IconButton';

export const FavouriteStar = observer(function FavouriteStar({ station: { id, name } }: { station: Station }) {
  const { preferences } = useAppModel();
  const isFavourite = preferences.current.favourites.includes(id);
  return (
    <IconButton
      label={isFavourite ? `Remove ${name} from favourites` : `Add ${name} to favourites`}
      glyph={Star}
      isFilled={isFavourite}
      onPress={() => preferences.toggleFavourite(id)}
    />
  );
});
