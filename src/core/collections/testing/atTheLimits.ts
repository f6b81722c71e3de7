// Run by limits.test.ts with little memory. Prints what became of each input, and its CPU time.
import { LIMITS } from '../limits';
import { Refusal } from '../refusal';
import { fileOf, openCollections } from './collections';

const filled = (bytes: number, unit: string, start = '', end = '') =>
  fileOf(start + unit.repeat((bytes - start.length - end.length) / unit.length) + end);

async function main() {
  const { playlistFiles, backup, backupText } = await openCollections(['Song']);
  const [beforeSongs, afterSongs] = (await backupText()).split('"songs":[');
  const { playlistFileBytes, backupFileBytes, playlistEntries } = LIMITS;
  const unread = { name: 'film', size: 4e9, read: () => Promise.reject(new Error('It was read')) };
  const withSongs = (song: string) =>
    filled(backupFileBytes, `${song},`, `${beforeSongs}"songs":[`, `${song}${afterSongs}`);
  const longest = '#EXTINF:1,Song\nSong.mp3\n'.repeat(playlistEntries);

  const inputs = {
    longestPlaylist: async () => playlistFiles.import(await playlistFiles.preview(fileOf(longest))),
    itsBackup: async () => backup.restore(fileOf(await backupText())),
    oneEntryMore: () => playlistFiles.preview(fileOf(`${longest}Song.mp3`)),
    blankLines: () => playlistFiles.preview(filled(playlistFileBytes, '\n')),
    oneLongLine: () => playlistFiles.preview(filled(playlistFileBytes, '/%41')),
    hugePlaylist: () => playlistFiles.preview(unread),
    hugeBackup: () => backup.restore(unread),
    emptySongs: () => backup.restore(withSongs('{}')),
    wordsForSongs: () => backup.restore(withSongs('"a song"')),
  };
  for (const [input, attempt] of Object.entries(inputs)) {
    const start = process.cpuUsage();
    const outcome = await attempt().then(
      () => 'read',
      (error) => (error instanceof Refusal ? error.reason.cause : String(error)),
    );
    console.log(JSON.stringify({ input, outcome, cpuMs: process.cpuUsage(start).user / 1000 }));
  }
}

void main();
