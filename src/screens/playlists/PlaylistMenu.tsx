import EllipsisVertical from 'lucide-react-native/icons/ellipsis-vertical';
import FileOutput from 'lucide-react-native/icons/file-output';
import Pencil from 'lucide-react-native/icons/pencil';
import Trash from 'lucide-react-native/icons/trash';
import { useState } from 'react';
import type { Playlist } from '../../core/collections/playlists';
import { Dialog } from '../../ui/Dialog';
import { IconButton } from '../../ui/IconButton';
import { ActionRow } from '../../ui/OptionRow';
import { Sheet } from '../../ui/Sheet';
import { strings } from '../../ui/strings';
import { useApp } from '../appContext';
import { useGo } from '../shell/useGo';
import { PlaylistNameDialog } from './PlaylistNameDialog';

export function PlaylistMenu({ playlist: { id, name, entryCount } }: { playlist: Playlist }) {
  const { playlists, playlistFiles, notices } = useApp();
  const go = useGo();
  const words = strings.playlists;
  const [shown, setShown] = useState<'menu' | 'rename' | 'delete' | null>(null);
  const close = () => setShown(null);

  const exportFile = () => {
    // On iOS the menu lies above the whole window, and would cover the share sheet.
    close();
    notices.watch(playlistFiles.export(id));
  };
  const deletePlaylist = () => {
    close();
    notices.watch(playlists.delete(id).then(go.back));
  };

  return (
    <>
      <IconButton icon={EllipsisVertical} label={words.options} onPress={() => setShown('menu')} />
      {shown === 'menu' && (
        <Sheet title={name} onClose={close}>
          <ActionRow icon={Pencil} title={words.rename} onPress={() => setShown('rename')} />
          {entryCount > 0 && (
            <ActionRow icon={FileOutput} title={words.export} onPress={exportFile} />
          )}
          <ActionRow
            destructive
            icon={Trash}
            title={words.delete}
            onPress={() => setShown('delete')}
          />
        </Sheet>
      )}
      {shown === 'rename' && (
        <PlaylistNameDialog
          title={words.renameTitle}
          confirmLabel={words.save}
          initialName={name}
          save={(text) => playlists.rename(id, text)}
          onClose={close}
        />
      )}
      {shown === 'delete' && (
        <Dialog
          title={words.deleteTitle(name)}
          message={words.deleteMessage}
          confirm={{ label: words.deleteConfirm, destructive: true, onPress: deletePlaylist }}
          onClose={close}
        />
      )}
    </>
  );
}
