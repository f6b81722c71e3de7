import Plus from 'lucide-react-native/icons/plus';
import { useState } from 'react';
import type { TrackId } from '../../core/library/track';
import { ActionRow } from '../../ui/OptionRow';
import { Sheet } from '../../ui/Sheet';
import { strings } from '../../ui/strings';
import { useApp } from '../appContext';
import { useLiveQuery } from '../useLiveQuery';
import { PlaylistNameDialog } from './PlaylistNameDialog';
import { PlaylistRow } from './PlaylistRow';

interface Props {
  trackIds: readonly TrackId[];
  subtitle?: string;
  onClose: () => void;
}

export function AddToPlaylistSheet({ trackIds, subtitle, onClose }: Props) {
  const { playlists, notices } = useApp();
  const words = strings.playlists;
  const [naming, setNaming] = useState(false);
  const { data: all } = useLiveQuery(['playlists', 'library'], ['allPlaylists'], () =>
    playlists.all(),
  );

  if (naming) {
    return (
      <PlaylistNameDialog
        title={words.new}
        confirmLabel={words.create}
        save={(name) => playlists.create(name, trackIds)}
        onClose={onClose}
      />
    );
  }

  return (
    <Sheet title={words.addTo} subtitle={subtitle} onClose={onClose}>
      <ActionRow icon={Plus} title={words.new} onPress={() => setNaming(true)} />
      {all?.map((playlist) => (
        <PlaylistRow
          key={playlist.id}
          playlist={playlist}
          onPress={() => {
            onClose();
            notices.watch(playlists.add(playlist.id, trackIds));
          }}
        />
      ))}
    </Sheet>
  );
}
