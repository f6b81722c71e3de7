import { startTransition, useEffect, useRef, useState } from 'react';
import { useApp } from '../../appContext';
import { PAGE_SIZE, type Snapshot } from './listSource';

const PAGES_KEPT = 12;
const READ_AHEAD = PAGE_SIZE / 2;

interface Page<Item> {
  number: number;
  items: Item[];
  snapshot: Snapshot<Item>;
}

/**
 * The items from `from` up to `to`, undefined until they are read. After a change the old items
 * stay until the new ones arrive, so a scan does not make the list flicker.
 */
export function usePages<Item>(snapshot: Snapshot<Item>, from: number, to: number) {
  const { notices } = useApp();
  const [loaded, setLoaded] = useState<Page<Item>[]>([]);
  const lastRead = useRef<Promise<unknown>>(Promise.resolve());

  const pages = [{ number: 0, items: snapshot.firstPage, snapshot }, ...loaded];
  const pageAt = (number: number) => pages.find((page) => page.number === number);
  const missing = [...pageNumbers(from, to), ...pageNumbers(from - READ_AHEAD, to + READ_AHEAD)]
    .filter((number) => number >= 0 && number * PAGE_SIZE < snapshot.count)
    .find((number) => pageAt(number)?.snapshot !== snapshot);

  useEffect(() => {
    if (missing === undefined) return;
    let wanted = true;
    // One read at a time: pages that were scrolled past while waiting are never asked for.
    const read = lastRead.current.then(async () => {
      if (!wanted) return;
      const page = { number: missing, items: await snapshot.readPage(missing), snapshot };
      const others = (old: Page<Item>[]) => old.filter(({ number }) => number !== missing);
      startTransition(() => setLoaded((old) => [page, ...others(old)].slice(0, PAGES_KEPT)));
    });
    notices.watch(read);
    lastRead.current = read.catch(() => undefined);
    return () => {
      wanted = false;
    };
  }, [missing, snapshot, notices]);

  return Array.from({ length: Math.max(0, to - from) }, (_, offset) => {
    const index = from + offset;
    return pageAt(Math.floor(index / PAGE_SIZE))?.items[index % PAGE_SIZE];
  });
}

function pageNumbers(from: number, to: number): number[] {
  const first = Math.floor(from / PAGE_SIZE);
  return Array.from({ length: Math.ceil(to / PAGE_SIZE) - first }, (_, step) => first + step);
}
