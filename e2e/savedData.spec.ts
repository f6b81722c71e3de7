import { tab } from './support/steps';
import { expect, test } from './support/test';

test('closing the page in mid-edit leaves the edit whole or absent, and the rest intact', async ({
  app,
}) => {
  await app.startWith();
  const m3u = (name, times) => ({
    name: `${name}.m3u`,
    mimeType: 'audio/x-mpegurl',
    buffer: Buffer.from('The Paper Lanterns\\Tides\\04 Low Water.flac\r\n'.repeat(times)),
  });
  // Playwright can answer a file input, but not this picker.
  await app.context.addInitScript('delete window.showOpenFilePicker');
  async function importPlaylist(file) {
    await app.open('/library');
    await tab(app, 'Playlists');
    const chooser = app.page.waitForEvent('filechooser');
    await app.button('Import M3U').click();
    await (await chooser).setFiles(file);
  }
  await importPlaylist(m3u('Kept', 2));
  await expect(app.page.getByText('Imported “Kept” with 2 songs')).toBeVisible();

  await importPlaylist(m3u('Cut', 5000));
  await app.restart('/library');

  await tab(app, 'Playlists');
  await expect(app.button('Kept, 2 songs')).toBeVisible();
  await expect(app.button(/^Cut, (?!5,?000 songs)/)).toHaveCount(0);
});

test('a second tab is told that the player is open in the first', async ({ app }) => {
  await app.startWith();
  const second = await app.context.newPage();
  await second.goto('/');
  await expect(second.getByText('Already open in another tab')).toBeVisible();
  await app.playSong('Harbor Lights');
});
