import { useQuery } from '@tanstack/react-query';
import { createContext, use } from 'react';

interface CoverUrls {
  urlOf(artwork: string): Promise<string | null>;
}

export const CoverUrlsContext = createContext<CoverUrls>({ urlOf: async () => null });

/** Undefined while it is being looked up; null when there is no picture. */
export function useCoverUrl(artwork: string): string | null | undefined {
  const covers = use(CoverUrlsContext);
  const { data, isError } = useQuery({
    queryKey: ['cover', artwork],
    queryFn: () => covers.urlOf(artwork),
    staleTime: Infinity,
    networkMode: 'always',
  });
  return isError ? null : data;
}
