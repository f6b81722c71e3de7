import type { Ports } from '../core/createApp';
import { openDatabase } from '../core/db/openDatabase';
import { clock } from './clock';
import { device } from './device';
import { fileExchange } from './fileExchange';
import { lifecycle } from './lifecycle';
import { createSpotifyPlatform } from './spotify/createSpotifyPlatform';
import { openSqlite } from './sqlite';

export async function openPorts(): Promise<Ports> {
  return {
    db: await openDatabase(await openSqlite()),
    clock,
    lifecycle,
    device,
    files: fileExchange,
    spotifyPlatform: createSpotifyPlatform(),
  };
}
