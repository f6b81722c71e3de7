import { useInfiniteQuery } from '@tanstack/react-query';
import { useState } from 'react';
import { useStore } from 'zustand';
import { problemOf } from '../../core/spotify/problem';
import { useApp } from '../appContext';

export type StreamingSearch = ReturnType<typeof useStreamingSearch>;

/** Each text is a query of its own, so a late reply cannot overwrite a newer one. */
export function useStreamingSearch(typed: string, { spoken }: { spoken: boolean }) {
  const { spotify, settings } = useApp();
  const status = useStore(spotify.account.store, (account) => account.status);
  const voiceUsesSpotify = useStore(settings.store, (values) => values.voiceUsesSpotify);
  const [allowedText, setAllowedText] = useState<string>();
  const text = typed.trim();
  const awaitsTouch = spoken && !voiceUsesSpotify && text !== allowedText;

  const query = useInfiniteQuery({
    queryKey: ['streaming', text, status],
    queryFn: ({ pageParam, signal }) => spotify.searchTracks(text, pageParam, signal),
    initialPageParam: 0,
    getNextPageParam: (page) => page.nextOffset,
    enabled: status === 'connected' && text !== '' && !awaitsTouch,
    // What was said or typed is not kept once it has left the field.
    gcTime: 0,
  });

  const found = query.data?.pages.flatMap((page) => page.results) ?? [];
  const problem = query.isError && !query.isFetching ? problemOf(query.error) : null;
  const hasMore = query.hasNextPage && !query.isFetching && !problem;

  return {
    isShown: text !== '' && (status === 'connected' || status === 'reconnect'),
    /** The text was spoken, and voice is kept away from Spotify. */
    awaitsTouch: awaitsTouch && status === 'connected',
    /** Spotify's pages can overlap. */
    results: [...new Map(found.map((result) => [result.uri, result])).values()],
    isSearching: query.isFetching,
    foundNothing: query.isSuccess && found.length === 0 && !query.hasNextPage,
    problem,
    hasMore,
    allow: () => setAllowedText(text),
    retry: () => void (query.isFetchNextPageError ? query.fetchNextPage() : query.refetch()),
    loadMore: () => void (hasMore && query.fetchNextPage({ cancelRefetch: false })),
  };
}
