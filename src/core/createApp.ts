import type { Clock } from './clock';
import type { Database } from './db/database';
import type { Device } from './device';
import type { Lifecycle } from './lifecycle';
import { Notices } from './notices';
import { Settings } from './settings';

/** Everything that differs between Android, iOS, the browser and tests. */
export interface Ports {
  db: Database;
  clock: Clock;
  lifecycle: Lifecycle;
  device: Device;
}

export type MusicApp = Awaited<ReturnType<typeof createApp>>;

/** Joins the parts and resolves once the first screen can show. It waits for no scan or network. */
export async function createApp(ports: Ports) {
  const { db, device } = ports;
  const notices = new Notices();
  const settings = new Settings(db);

  await settings.load();

  return { db, device, notices, settings };
}
