import CloudOff from 'lucide-react-native/icons/cloud-off';
import { useStore } from 'zustand';
import { ActionRow } from '../../ui/OptionRow';
import { Section } from '../../ui/Section';
import { strings } from '../../ui/strings';
import { useIsWide } from '../../ui/theme';
import { TrackRow } from '../../ui/TrackRow';
import { useApp } from '../appContext';
import { SEARCH } from '../library/contexts';
import { useSongMenu } from '../library/useSongMenu';
import { ReconnectBanner } from './ReconnectBanner';
import { SpotifyAttribution } from './SpotifyAttribution';
import type { StreamingSearch } from './useStreamingSearch';
import { Waiting } from './Waiting';

export function StreamingResults({ search }: { search: StreamingSearch }) {
  const { actions, notices, player, spotify } = useApp();
  const currentUri = useStore(player.store, ({ track }) => track?.uri);
  const wide = useIsWide();
  const openMenu = useSongMenu();
  const { results, problem } = search;
  const words = strings.spotify.search;

  async function play(index: number) {
    const trackIds = (await spotify.keep(results)).map(({ id }) => id);
    await actions.playTracks(trackIds, index, SEARCH);
  }

  return (
    <Section
      first={wide}
      title={words.title}
      trailing={<SpotifyAttribution track={{ link: null }} />}
      note={search.foundNothing ? words.nothing : undefined}
    >
      <ReconnectBanner />
      {results.map((result, index) => (
        <TrackRow
          key={result.uri}
          track={{ ...result, source: 'stream', playable: true }}
          current={result.uri === currentUri}
          onPress={() => notices.watch(play(index))}
          onMenu={() =>
            notices.watch(spotify.keep([result]).then(([track]) => track && openMenu(track)))
          }
        />
      ))}
      {search.isSearching && <Waiting label={words.searching} />}
      {search.awaitsTouch && <ActionRow title={words.searchAnyway} onPress={search.allow} />}
      {search.hasMore && <ActionRow title={words.more} onPress={search.loadMore} />}
      {problem && (
        <ActionRow
          icon={CloudOff}
          title={words.unavailable}
          description={strings.spotifyProblemText(problem)}
          onPress={search.retry}
        />
      )}
    </Section>
  );
}
