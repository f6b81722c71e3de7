import { NavigationContainerRefContext } from '@react-navigation/native';
import { use, useEffect } from 'react';
import { useApp } from '../appContext';
import { useGo } from './useGo';

const TAKES_TEXT = 'input, textarea';
const TAKES_SPACE = 'button, a, [role="button"], [role="tab"], [role="switch"], [role="radio"]';
const CLOSED_BY_ESCAPE = ['Player', 'HandsBusy'];

const isDialogOpen = () => document.querySelector('[aria-modal]') !== null;

/** What moves the app from outside its screens: a spoken "find", and the browser's keyboard. */
export function GlobalCommands() {
  const { device, notices, player, voice } = useApp();
  const navigation = use(NavigationContainerRefContext);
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
    function search() {
      if (isDialogOpen()) return;
      go.tab('Search');
      // The page takes the focus when it opens, but it may be open already.
      document.querySelector<HTMLElement>('[role="searchbox"]')?.focus();
    }
    /** Leaves a field, so that letters are shortcuts again, or else the Player. */
    function escape() {
      if (isDialogOpen()) return;
      const focused = document.activeElement;
      if (focused instanceof HTMLInputElement) focused.blur();
      else if (CLOSED_BY_ESCAPE.includes(navigation?.getCurrentRoute()?.name ?? '')) go.back();
    }
    const commands: Record<string, (() => void) | undefined> = {
      ' ': () => notices.watch(player.toggle()),
      n: () => notices.watch(player.next()),
      p: () => notices.watch(player.previous()),
      '/': search,
      v: () => void voice.listen({ origin: 'button' }),
    };
    function onKeyDown(event: KeyboardEvent) {
      if (event.repeat || event.ctrlKey || event.metaKey || event.altKey) return;
      if (event.key === 'Escape') return escape();
      const command = commands[event.key.toLowerCase()];
      const owners = event.key === ' ' ? `${TAKES_TEXT}, ${TAKES_SPACE}` : TAKES_TEXT;
      if (!command || (event.target instanceof Element && event.target.closest(owners))) return;
      event.preventDefault();
      command();
    }
    // Captured, because a field keeps its keys from bubbling.
    window.addEventListener('keydown', onKeyDown, true);
    return () => window.removeEventListener('keydown', onKeyDown, true);
  }, [device, navigation, notices, player, voice, go]);

  return null;
}
