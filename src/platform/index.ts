import type { Ports } from '../core/createApp';
import { openDatabase } from '../core/db/openDatabase';
import { clock } from './clock';
import { device } from './device';
import { lifecycle } from './lifecycle';
import { openSqlite } from './sqlite';

export async function openPorts(): Promise<Ports> {
  const db = await openDatabase(await openSqlite());
  return { db, clock, lifecycle, device };
}
