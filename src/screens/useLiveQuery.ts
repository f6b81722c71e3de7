import { QueryClient, useQuery, type Query, type UseQueryOptions } from '@tanstack/react-query';
import type { Database, Topic } from '../core/db/database';

type Options<Data> = Pick<UseQueryOptions<Data>, 'enabled' | 'placeholderData' | 'gcTime'>;

/** Reads from the database, and again whenever a stored change touches one of `topics`. */
export function useLiveQuery<Data>(
  topics: readonly Topic[],
  key: readonly unknown[],
  read: () => Promise<Data>,
  options?: Options<Data>,
) {
  return useQuery({ queryKey: key, queryFn: read, meta: { topics }, ...options });
}

export function createQueryClient(db: Database): QueryClient {
  const client = new QueryClient({
    defaultOptions: {
      // The data is local: it needs no network, and goes stale only through a write.
      queries: { networkMode: 'always', staleTime: Infinity, gcTime: 30_000, retry: false },
      mutations: { networkMode: 'always' },
    },
  });
  db.onChange(async (changed) => {
    const predicate = ({ meta }: Query) =>
      Array.isArray(meta?.topics) && meta.topics.some((topic) => changed.includes(topic));
    // Invalidating alone would keep the result of a first read that began before the write.
    await client.cancelQueries({ predicate });
    await client.invalidateQueries({ predicate });
  });
  return client;
}
