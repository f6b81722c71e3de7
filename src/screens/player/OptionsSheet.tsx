import dayjs from 'dayjs';
import Car from 'lucide-react-native/icons/car';
import Disc3 from 'lucide-react-native/icons/disc-3';
import Gauge from 'lucide-react-native/icons/gauge';
import ListPlus from 'lucide-react-native/icons/list-plus';
import MicVocal from 'lucide-react-native/icons/mic-vocal';
import Moon from 'lucide-react-native/icons/moon';
import UserRound from 'lucide-react-native/icons/user-round';
import { useState } from 'react';
import { View } from 'react-native';
import { useStore } from 'zustand';
import type { Track } from '../../core/library/track';
import { ActionRow, ChoiceRow } from '../../ui/OptionRow';
import { Sheet } from '../../ui/Sheet';
import { strings } from '../../ui/strings';
import { useApp } from '../appContext';
import { AddToPlaylistSheet } from '../playlists/AddToPlaylistSheet';
import { useGo } from '../shell/useGo';
import { DeviceRow } from '../spotify/DeviceRow';

const SLEEP_MINUTES = [10, 20, 30, 45, 60, 90];
const SPEEDS = [0.5, 0.75, 1, 1.25, 1.5, 1.75, 2];
const words = strings.player;

export function OptionsSheet({ track, onClose }: { track: Track; onClose: () => void }) {
  const { notices, settings, sleepTimer } = useApp();
  const speed = useStore(settings.store, (values) => values.playbackSpeed);
  const { endsAt, atEndOfSong } = useStore(sleepTimer.store);
  const [page, setPage] = useState<'options' | 'sleep' | 'speed' | 'playlists'>('options');
  // A song that ends while the menu is open must not put the next one in a playlist.
  const [{ id, title, albumId, artistId, source }] = useState(track);
  const go = useGo();
  const closing = (action: () => void) => () => {
    onClose();
    action();
  };
  const untimed = atEndOfSong ? words.endOfSong : words.sleepOff;
  const sleep = endsAt === null ? untimed : words.sleepUntil(dayjs(endsAt).format('HH:mm'));
  const isTimed = endsAt !== null || atEndOfSong;
  const subtitles = { options: title, sleep: isTimed ? sleep : undefined, speed: undefined };

  if (page === 'playlists')
    return <AddToPlaylistSheet trackIds={[id]} subtitle={title} onClose={onClose} />;
  return (
    // Each page is a sheet of its own, so that the focus moves into it.
    <Sheet key={page} title={words[page]} subtitle={subtitles[page]} onClose={onClose}>
      {page === 'options' && (
        <>
          <ActionRow
            icon={ListPlus}
            title={strings.songMenu.addToPlaylist}
            onPress={() => setPage('playlists')}
          />
          {albumId !== null && (
            <ActionRow
              icon={Disc3}
              title={strings.songMenu.goToAlbum}
              onPress={closing(() => go.detail('Album', albumId))}
            />
          )}
          {artistId !== null && (
            <ActionRow
              icon={UserRound}
              title={strings.songMenu.goToArtist}
              onPress={closing(() => go.detail('Artist', artistId))}
            />
          )}
          <ActionRow
            icon={MicVocal}
            title={words.lyrics}
            onPress={closing(() => go.player({ show: 'lyrics' }))}
          />
          <ActionRow
            opens
            icon={Moon}
            title={words.sleep}
            value={sleep}
            onPress={() => setPage('sleep')}
          />
          <ActionRow
            opens
            icon={Gauge}
            title={words.speed}
            value={words.times(speed)}
            onPress={() => setPage('speed')}
          />
          <ActionRow icon={Car} title={words.handsBusy} onPress={closing(go.handsBusy)} />
          {source === 'stream' && <DeviceRow closeMenu={onClose} />}
        </>
      )}
      {page === 'sleep' && (
        <>
          {isTimed && (
            <ActionRow title={words.sleepOff} onPress={closing(() => sleepTimer.cancel())} />
          )}
          <ActionRow
            title={words.endOfSong}
            onPress={closing(() => sleepTimer.start('endOfSong'))}
          />
          {SLEEP_MINUTES.map((minutes) => (
            <ActionRow
              key={minutes}
              title={words.sleepAfter(minutes)}
              onPress={closing(() => sleepTimer.start(minutes))}
            />
          ))}
        </>
      )}
      {page === 'speed' && (
        <View role="radiogroup" aria-label={words.speed}>
          {SPEEDS.map((playbackSpeed) => (
            <ChoiceRow
              key={playbackSpeed}
              title={words.times(playbackSpeed)}
              chosen={playbackSpeed === speed}
              onPress={closing(() => notices.watch(settings.update({ playbackSpeed })))}
            />
          ))}
        </View>
      )}
    </Sheet>
  );
}
