import type { NativeStackScreenProps } from '@react-navigation/native-stack';
import FolderIcon from 'lucide-react-native/icons/folder';
import { strings } from '../../../ui/strings';
import { useApp } from '../../appContext';
import type { DetailRoutes } from '../../shell/routes';
import { useLiveQuery } from '../../useLiveQuery';
import { CollectionPage } from './CollectionPage';

export function FolderScreen({ route }: NativeStackScreenProps<DetailRoutes, 'Folder'>) {
  const { id } = route.params;
  const { library } = useApp();
  const { data } = useLiveQuery(['library'], ['folder', id], () => library.folder(id));
  return (
    <CollectionPage
      type="folder"
      id={id}
      header={
        data && {
          kind: strings.pages.Folder,
          title: data.name,
          subtitle: strings.common.songs(data.trackCount),
          artwork: null,
          icon: FolderIcon,
        }
      }
    />
  );
}
