import { useStore } from 'zustand';
import { useApp } from '../appContext';

/** The ways to get at the listener's files, which differ by platform. */
export function useMusicAccess() {
  const { scanner, device, notices } = useApp();
  const access = useStore(scanner.store, (state) => state.access);
  // Android stops prompting after a refusal; a browser asks again whenever it is pressed.
  const grant = () =>
    notices.watch(
      scanner.kind === 'permission' && access === 'denied'
        ? device.openSystemSettings()
        : scanner.requestAccess(),
    );
  return {
    kind: scanner.kind,
    access,
    grant,
    addMusic: () => notices.watch(scanner.addMusic()),
    rescan: access === 'granted' ? () => notices.watch(scanner.rescan()) : grant,
  };
}
