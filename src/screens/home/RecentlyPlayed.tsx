import type { HistoryEntry } from '../../core/collections/history';
import { CoverCard } from '../../ui/CoverCard';
import { formatDay } from '../../ui/format';
import { Section } from '../../ui/Section';
import { Shelf } from '../../ui/Shelf';
import { SpotifyMark } from '../../ui/SpotifyMark';
import { strings } from '../../ui/strings';
import { useApp } from '../appContext';
import { useSongMenu } from '../library/useSongMenu';
import { SpotifyAttribution } from '../spotify/SpotifyAttribution';

export function RecentlyPlayed({ entries }: { entries: HistoryEntry[] }) {
  const { actions, notices } = useApp();
  const openMenu = useSongMenu();
  const { recentlyPlayed, nothingPlayed } = strings.home;
  if (entries.length === 0) return <Section title={recentlyPlayed} note={nothingPlayed} />;
  const hasStreamed = entries.some(({ track }) => track.source === 'stream');
  return (
    <Section
      title={recentlyPlayed}
      trailing={hasStreamed && <SpotifyAttribution track={{ link: null }} />}
    >
      <Shelf>
        {entries.map(({ track, context, playedAt }) => (
          <CoverCard
            key={track.id}
            title={track.title}
            subtitle={track.artist}
            note={formatDay(playedAt)}
            artwork={track.artwork}
            coverName={track.album ?? track.title}
            badge={track.source === 'stream' && <SpotifyMark />}
            onPress={() =>
              notices.watch(actions.playCollection(context, { start: { trackId: track.id } }))
            }
            onLongPress={() => openMenu(track)}
          />
        ))}
      </Shelf>
    </Section>
  );
}
