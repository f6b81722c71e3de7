import { useStore } from 'zustand';
import { strings } from '../../ui/strings';
import { useApp } from '../appContext';
import { useLiveQuery } from '../useLiveQuery';

/** What the queue was started from. A playlist may have been renamed since. */
export function useContextName(): string {
  const { player, playlists } = useApp();
  const context = useStore(player.store, (state) => state.context);
  const playlistId = context?.type === 'playlist' ? context.refId : null;
  const { data: name } = useLiveQuery(['playlists'], ['playlistName', playlistId], async () =>
    playlistId === null ? null : ((await playlists.get(playlistId))?.name ?? null),
  );
  return name ?? (context ? strings.common.contextName(context) : '');
}
