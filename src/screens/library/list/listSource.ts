import type { Topic } from '../../../core/db/database';
import type { PagedList } from '../../../core/library/pagedList';
import { useLiveQuery } from '../../useLiveQuery';

/** A list in the database, and what makes it change. */
export interface ListSource<Item> {
  topics: readonly Topic[];
  key: readonly unknown[];
  list: PagedList<Item>;
}

export const PAGE_SIZE = 40;

/** One reading of a list: enough to show its top, and the means to read further. */
export interface Snapshot<Item> {
  count: number;
  firstPage: Item[];
  readPage(page: number): Promise<Item[]>;
}

export function useSnapshot<Item>({ topics, key, list }: ListSource<Item>) {
  return useLiveQuery(topics, ['list', ...key], async (): Promise<Snapshot<Item>> => {
    const readPage = (page: number) => list.page(page * PAGE_SIZE, PAGE_SIZE);
    const [count, firstPage] = await Promise.all([list.count(), readPage(0)]);
    return { count, firstPage, readPage };
  });
}

/** Waits for the first rows, which share the one database connection with it. */
export function useSections(source: ListSource<unknown>) {
  const { topics, key, list } = source;
  const enabled = useSnapshot(source).isSuccess;
  return useLiveQuery(topics, ['sections', ...key], () => list.sections(), { enabled }).data;
}
