import { keepPreviousData } from '@tanstack/react-query';
import { useState } from 'react';
import { StyleSheet } from 'react-native';
import { useStore } from 'zustand';
import type { Track } from '../../core/library/track';
import { Sheet } from '../../ui/Sheet';
import { strings } from '../../ui/strings';
import { Text } from '../../ui/Text';
import { space } from '../../ui/tokens';
import { useApp } from '../appContext';
import { EditableSongs } from '../library/EditableSongs';
import { SongRow } from '../library/SongRow';
import { useLiveQuery } from '../useLiveQuery';

/** A queue can hold 50,000 songs, so it is read as the listener scrolls. */
const PAGE = 100;
const words = strings.player;

interface Props {
  track: Track;
  from: string;
  onClose: () => void;
}

export function QueueSheet({ track: current, from, onClose }: Props) {
  const { library, player } = useApp();
  const { entries, currentIndex } = useStore(player.queue);
  const [shown, setShown] = useState(PAGE);
  const upcoming = entries.slice(currentIndex + 1, currentIndex + 1 + shown);
  const trackIds = upcoming.map(({ trackId }) => trackId).sort();
  const { data: tracks } = useLiveQuery(
    ['library'],
    ['queueTracks', trackIds],
    () => library.tracks(trackIds),
    { placeholderData: keepPreviousData },
  );
  const songs = upcoming.flatMap(({ entryId, trackId }) => {
    const track = tracks?.get(trackId);
    return track ? [{ entryId, track }] : [];
  });

  // A song may have ended during the drag, and only what still lies ahead can change places.
  async function move(entryId: number, displacedId: number) {
    const queue = player.queue.getState();
    const placeOf = (id: number) => queue.entries.findIndex((entry) => entry.entryId === id);
    if (placeOf(entryId) <= queue.currentIndex) return;
    await player.move(entryId, Math.max(placeOf(displacedId), queue.currentIndex + 1));
  }

  return (
    <Sheet tall title={words.queue} subtitle={`${words.playingFrom} ${from}`} onClose={onClose}>
      <SongRow track={current} onPress={onClose} />
      <Text variant="label" tone="secondary" style={styles.next}>
        {upcoming.length > 0 ? words.upNext(entries.length - currentIndex - 1) : words.queueEnds}
      </Text>
      <EditableSongs
        songs={songs}
        ground="raised"
        removeLabel={words.removeFromQueue}
        onPlay={({ entryId }) => player.jumpTo(entryId)}
        onMove={({ entryId }, { displaced }) => move(entryId, displaced.entryId)}
        onRemove={({ entryId }) => player.remove(entryId)}
        onEndReached={() => setShown(upcoming.length + PAGE)}
      />
    </Sheet>
  );
}

const styles = StyleSheet.create({
  next: { marginHorizontal: space.margin, marginTop: space.md, marginBottom: space.xs },
});
