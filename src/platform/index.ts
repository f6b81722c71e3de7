import type { Ports } from '../core/createApp';
import { openDatabase } from '../core/db/openDatabase';
import { setSoundOwnership } from './audio/audioSession';
import { LocalOutput } from './audio/localOutput';
import { clock } from './clock';
import { device } from './device';
import { fileExchange } from './fileExchange';
import { createCoverStore } from './library/coverStore';
import { createMusicSource } from './library/musicSource';
import { lifecycle } from './lifecycle';
import { onLink } from './links';
import { createSpotifyPlatform } from './spotify/createSpotifyPlatform';
import { openSqlite } from './sqlite';
import { voicePorts } from './voice';
import { systemVolume } from './volume/systemVolume';
import { volumeKeys } from './volume/volumeKeys';

export async function openPorts(): Promise<Ports> {
  void setSoundOwnership('shared');
  const db = await openDatabase(await openSqlite());
  const local = { clock, lifecycle, source: createMusicSource(), covers: createCoverStore() };
  return {
    ...local,
    ...voicePorts,
    db,
    device,
    files: fileExchange,
    createLocalOutput: (covers) => new LocalOutput({ ...local, covers }),
    spotifyPlatform: createSpotifyPlatform(),
    systemVolume,
    volumeKeys,
    onLink,
  };
}
