/**
 * Installs the service worker that holds the whole build. A new version takes over only before the
 * listener has touched the page, so an update never cuts a song short; otherwise it waits for the
 * next launch. Only the tab that holds the database may call this.
 */
export function keepAvailableOffline(): void {
  if (__DEV__ || !('serviceWorker' in navigator)) return;

  let untouched = true;
  for (const type of ['pointerdown', 'keydown', 'click']) {
    addEventListener(type, () => (untouched = false), { once: true, capture: true });
  }

  function switchTo(worker: ServiceWorker | null) {
    if (worker?.state !== 'installed' || !untouched || !navigator.serviceWorker.controller) return;
    navigator.serviceWorker.addEventListener('controllerchange', () => location.reload());
    worker.postMessage({ type: 'SKIP_WAITING' });
  }

  function follow(registration: ServiceWorkerRegistration) {
    const watchInstall = () =>
      registration.installing?.addEventListener('statechange', () =>
        switchTo(registration.waiting),
      );
    registration.addEventListener('updatefound', watchInstall);
    watchInstall();
    switchTo(registration.waiting);
    return registration.update();
  }

  // Offline there is no update to find, and the installed version serves.
  navigator.serviceWorker
    .register('/sw.js')
    .then(follow)
    .catch(() => undefined);
}
