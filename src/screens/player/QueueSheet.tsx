import { keepPreviousData } from '@tanstack/react-query';
import { useState } from 'react';
import { useStore } from 'zustand';
import { Sheet } from '../../ui/Sheet';
import { strings } from '../../ui/strings';
import { Text } from '../../ui/Text';
import { useApp } from '../appContext';
import { EditableSongs } from '../library/EditableSongs';
import { useLiveQuery } from '../useLiveQuery';

/** A queue can hold 50,000 songs, so it is read as the listener scrolls. */
const PAGE = 100;

export function QueueSheet({ from, onClose }: { from: string; onClose: () => void }) {
  const { library, notices, player } = useApp();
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
  const placeOf = (index: number) =>
    entries.findIndex(({ entryId }) => entryId === songs[index]?.entryId);

  return (
    <Sheet
      tall
      title={strings.player.queue}
      subtitle={`${strings.player.playingFrom} ${from}`}
      onClose={onClose}
    >
      {upcoming.length === 0 && (
        <Text tone="secondary" centered>
          {strings.player.queueEnds}
        </Text>
      )}
      <EditableSongs
        songs={songs}
        removeLabel={strings.player.removeFromQueue}
        onPlay={({ entryId }) => notices.watch(player.jumpTo(entryId))}
        onMove={({ entryId }, toIndex) => notices.watch(player.move(entryId, placeOf(toIndex)))}
        onRemove={({ entryId }) => notices.watch(player.remove(entryId))}
        onEndReached={() => setShown(upcoming.length + PAGE)}
      />
    </Sheet>
  );
}
