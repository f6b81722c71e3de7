import { useEffect } from 'react';
import { useApp } from '../appContext';
import { useGo } from './useGo';

const TAKES_TEXT = 'input, textarea';
const TAKES_SPACE = 'button, a, [role="button"], [role="tab"], [role="switch"], [role="radio"]';

/** What moves the app from outside its screens: a spoken "find", and the browser's keyboard. */
export function GlobalCommands() {
  const { device, notices, player, voice } = useApp();
  const go = useGo();

  useEffect(
    () =>
      voice.pendingSearch.subscribe(({ text }) => {
        if (text !== null) go.tab('Search');
      }),
    [voice, go],
  );

  useEffect(() => {
    if (device.platform !== 'web') return;
    const commands: Record<string, (() => void) | undefined> = {
      ' ': () => notices.watch(player.toggle()),
      n: () => notices.watch(player.next()),
      p: () => notices.watch(player.previous()),
      '/': () => go.tab('Search'),
      v: () => void voice.listen({ origin: 'button' }),
    };
    function onKeyDown(event: KeyboardEvent) {
      const command = commands[event.key.toLowerCase()];
      const owners = event.key === ' ' ? `${TAKES_TEXT}, ${TAKES_SPACE}` : TAKES_TEXT;
      const isTaken = event.target instanceof Element && event.target.closest(owners);
      if (!command || isTaken || event.repeat || event.ctrlKey || event.metaKey || event.altKey)
        return;
      event.preventDefault();
      command();
    }
    window.addEventListener('keydown', onKeyDown);
    return () => window.removeEventListener('keydown', onKeyDown);
  }, [device, notices, player, voice, go]);

  return null;
}
