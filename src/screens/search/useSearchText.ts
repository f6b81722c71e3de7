import { useEffect, useState } from 'react';
import { useApp } from '../appContext';

const DEBOUNCE_MS = 300;

/** What is in the field, and what is being searched for. Neither leaves memory. */
export function useSearchText() {
  const [{ text, spoken }, setField] = useState({ text: '', spoken: false });
  const [settled, setSettled] = useState({ query: '', spoken: false });

  const { pendingSearch } = useApp().voice;

  useEffect(() => {
    const take = ({ text: said }: { text: string | null }) => {
      if (said === null) return;
      setField({ text: said, spoken: true });
      // Later, so that the other subscribers still see it.
      queueMicrotask(() => pendingSearch.setState({ text: null }));
    };
    take(pendingSearch.getState());
    return pendingSearch.subscribe(take);
  }, [pendingSearch]);

  useEffect(() => {
    const query = text.trim();
    // Only typing has further letters to wait for.
    const timer = setTimeout(
      () => setSettled({ query, spoken }),
      spoken || !query ? 0 : DEBOUNCE_MS,
    );
    return () => clearTimeout(timer);
  }, [text, spoken]);

  return {
    text,
    ...settled,
    type: (typed: string) => setField({ text: typed, spoken: false }),
  };
}
