import { NavigationContainerRefContext } from '@react-navigation/native';
import Disc3 from 'lucide-react-native/icons/disc-3';
import ExternalLink from 'lucide-react-native/icons/external-link';
import Heart from 'lucide-react-native/icons/heart';
import HeartOff from 'lucide-react-native/icons/heart-off';
import ListEnd from 'lucide-react-native/icons/list-end';
import ListPlus from 'lucide-react-native/icons/list-plus';
import ListStart from 'lucide-react-native/icons/list-start';
import UserRound from 'lucide-react-native/icons/user-round';
import { use, useEffect, useState, type ReactNode } from 'react';
import type { Track } from '../../core/library/track';
import { Cover } from '../../ui/Cover';
import { ActionRow } from '../../ui/OptionRow';
import { Sheet } from '../../ui/Sheet';
import { strings } from '../../ui/strings';
import { showToast } from '../../ui/toasts';
import { useApp } from '../appContext';
import { AddToPlaylistSheet } from '../playlists/AddToPlaylistSheet';
import { useGo } from '../shell/useGo';
import { useLiveQuery } from '../useLiveQuery';
import { SongMenuContext, type MenuEntry, type OpenSongMenu } from './useSongMenu';

interface Request {
  track: Track;
  extraEntries: MenuEntry[];
}

/** One menu serves every row, and outlives a row that scrolls away or is removed. */
export function SongMenuHost({ children }: { children: ReactNode }) {
  const [request, setRequest] = useState<Request | null>(null);
  const open: OpenSongMenu = (track, extraEntries = []) => setRequest({ track, extraEntries });
  const navigation = use(NavigationContainerRefContext);
  // It must not be left standing over another page.
  useEffect(() => navigation?.addListener('state', () => setRequest(null)), [navigation]);
  return (
    <SongMenuContext value={open}>
      {children}
      {request && <SongMenu {...request} onClose={() => setRequest(null)} />}
    </SongMenuContext>
  );
}

function SongMenu({ track, extraEntries, onClose }: Request & { onClose: () => void }) {
  const { player, favorites, notices, device } = useApp();
  const go = useGo();
  const [addingToPlaylist, setAddingToPlaylist] = useState(false);
  const { id, albumId, artistId, link } = track;
  const { data: isFavorite } = useLiveQuery(['favorites'], ['favorite', id], () =>
    favorites.has(id),
  );

  if (addingToPlaylist)
    return <AddToPlaylistSheet trackIds={[id]} subtitle={track.title} onClose={onClose} />;

  const words = strings.songMenu;
  // These change nothing that is in view, so each says that it is done.
  const confirm = (work: Promise<unknown>, text: string) =>
    notices.watch(work.then(() => showToast({ text })));
  const entries: (MenuEntry | false)[] = [
    {
      icon: isFavorite ? HeartOff : Heart,
      title: isFavorite ? words.unfavorite : words.favorite,
      onPress: () =>
        isFavorite
          ? notices.watch(favorites.set(id, false))
          : confirm(favorites.set(id, true), words.favorited),
    },
    track.playable && {
      icon: ListStart,
      title: words.playNext,
      onPress: () => confirm(player.playNext([id]), words.playsNext),
    },
    track.playable && {
      icon: ListEnd,
      title: words.enqueue,
      onPress: () => confirm(player.enqueue([id]), words.enqueued),
    },
    albumId !== null && {
      icon: Disc3,
      title: words.goToAlbum,
      onPress: () => go.detail('Album', albumId),
    },
    artistId !== null && {
      icon: UserRound,
      title: words.goToArtist,
      onPress: () => go.detail('Artist', artistId),
    },
    link !== null && {
      icon: ExternalLink,
      title: words.listenOnSpotify,
      onPress: () => notices.watch(device.openUrl(link)),
    },
    ...extraEntries,
  ];

  return (
    <Sheet
      title={track.title}
      subtitle={track.artist}
      leading={<Cover artwork={track.artwork} name={track.album ?? track.title} />}
      onClose={onClose}
    >
      <ActionRow
        icon={ListPlus}
        title={words.addToPlaylist}
        onPress={() => setAddingToPlaylist(true)}
      />
      {entries
        .filter((entry) => entry !== false)
        .map((entry) => (
          <ActionRow
            key={entry.title}
            {...entry}
            onPress={() => {
              onClose();
              entry.onPress();
            }}
          />
        ))}
    </Sheet>
  );
}
