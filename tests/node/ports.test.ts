import { startSpotify } from '../../src/core/spotify/testing/testSpotify';
import { TestClock } from '../../src/core/testing/testClock';
import { playerVolume } from '../../src/core/voice/systemVolume';
import { openNodeSqlite } from '../../tools/node/nodeSqlite';
import { nodeClock } from '../../tools/node/nodeClock';
import { song } from '../../tools/spotify-stand-in/catalogue';
import { audioOutputContract } from '../contracts/audioOutput';
import { sqlConnectionContract } from '../contracts/storage';
import { clockContract } from '../contracts/system';
import { systemVolumeContract } from '../contracts/volume';

describe('Spotify’s AudioOutput', () =>
  audioOutputContract(async () => {
    const { spotify, standIn, trackOf, pass, finish } = await startSpotify();
    const [first, second, withdrawn] = await Promise.all(
      ['Quay Lamps', 'Slack Tide', 'Withdrawn'].map((title) =>
        trackOf(song(title, { durationMs: 32_000 })),
      ),
    );
    standIn.catalogue.songs.pop();
    const heard = () => [standIn.player.sounding() ?? []].flat();
    const tracks: [typeof first, typeof second] = [first, second];
    return { output: spotify.output, tracks, unplayable: withdrawn, pass, finish, heard };
  }));

describe('Node’s SqlConnection', () => sqlConnectionContract(async () => openNodeSqlite()));
describe('Node’s Clock', () => clockContract(nodeClock, async () => undefined));

describe('the tests’ own Clock', () => {
  const clock = new TestClock();
  clockContract(clock, (ms) => clock.advance(ms));
});

describe('the player’s level as SystemVolume', () => {
  const player = { volume: 1, setVolume: async (volume: number) => void (player.volume = volume) };
  systemVolumeContract(playerVolume(player));
});
