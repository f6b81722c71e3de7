import type { NativeStackScreenProps } from '@react-navigation/native-stack';
import GenreIcon from 'lucide-react-native/icons/radio';
import { strings } from '../../../ui/strings';
import { useApp } from '../../appContext';
import type { DetailRoutes } from '../../shell/routes';
import { useLiveQuery } from '../../useLiveQuery';
import { CollectionPage } from './CollectionPage';

export function GenreScreen({ route }: NativeStackScreenProps<DetailRoutes, 'Genre'>) {
  const { id } = route.params;
  const { library } = useApp();
  const { data } = useLiveQuery(['library'], ['genre', id], () => library.genre(id));
  return (
    <CollectionPage
      type="genre"
      id={id}
      header={
        data && {
          kind: strings.pages.Genre,
          title: data.name,
          subtitle: strings.common.songs(data.trackCount),
          artwork: null,
          icon: GenreIcon,
        }
      }
    />
  );
}
