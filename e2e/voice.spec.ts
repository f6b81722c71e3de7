import { writeSongs } from '../tools/sample-music/index.mjs';
import { failToHear, hear, untilListening } from './support/speech';
import { openPlayer, playFromAlbum, say, tab } from './support/steps';
import { expect, expectAccessible, test } from './support/test';

test.beforeEach(({ app }) => app.startWith());

test('acceptance 9: "pause" pauses, and "next song" plays the next', async ({ app }) => {
  await playFromAlbum(app, 'Tides', 'Harbor Lights');
  await app.expectSounding('03 Harbor Lights');
  await say(app, 'pause');
  await app.expectSilence();
  await say(app, 'next song');
  await app.expectSounding('04 Low Water');
});

test('acceptance 10: "play harbor lights" plays it, and "play zzqx" is no match', async ({
  app,
}) => {
  await say(app, 'play harbor lights');
  await app.expectSounding('Harbor Lights');
  await openPlayer(app);
  await expect(app.page.getByText('Playing from').locator('..')).toHaveText('Playing fromVoice');

  await say(app, 'play zzqx');
  await expect(app.page.getByText('No match for zzqx')).toBeVisible();
  await expectAccessible(app.page);
  await app.expectSounding('Harbor Lights');
});

test('a misheard name plays the right song, and "undo" goes back', async ({ app }) => {
  await app.playSong('Harbor Lights');
  await say(app, 'play salt and seeder', 'plays alt and cedar');
  await app.expectSounding('Salt and Cedar');
  await say(app, 'undo');
  await app.expectSounding('Harbor Lights');
});

test('each error is explained, and the music comes back to its level', async ({ app }) => {
  await app.playSong('Harbor Lights');
  const level = async () => (await app.sounding())[0]?.volume;
  const usual = await level();
  for (const [error, message] of [
    ['no-speech', "Didn't catch that"],
    ['not-allowed', 'Voice needs the microphone'],
    ['network', 'Speech recognition needs a connection'],
    ['service-not-allowed', 'Speech recognition is not available'],
  ]) {
    await app.button('Voice').click();
    await untilListening(app.page);
    expect(await level()).toBeLessThan(usual / 2);
    await failToHear(app.page, error);
    await expect(app.page.getByText(message)).toBeVisible();
    await expect(app.button('Try again')).toBeVisible();
    await app.button('Close').click();
    await expect.poll(level).toBe(usual);
  }
});

test('"find" fills Search and leaves the words out of the address', async ({ app }) => {
  await app.page.keyboard.press('v');
  await hear(app.page, 'find blue');
  await expect(app.page.getByRole('searchbox')).toHaveValue('blue');
  await expect(app.button(/^Blue Hour,/)).toBeVisible();
  expect(
    await app.page.evaluate(() => location.href + JSON.stringify(history.state)),
  ).not.toContain('blue');
});

test('without a recogniser the overlay takes a typed command', async ({ app }) => {
  await app.page.addInitScript(
    'delete window.SpeechRecognition; delete window.webkitSpeechRecognition',
  );
  await app.open();
  await app.button('Voice').click();
  await app.page.getByRole('textbox', { name: 'Command' }).fill('play 7 bridges');
  await app.page.keyboard.press('Enter');
  await app.expectSounding('Seven Bridges');
});

test('when unsure it asks, and listens for the answer', async ({ app }, info) => {
  const song = (title, artist) => ({ path: `${artist}.flac`, title, artist, seconds: 32 });
  writeSongs(info.outputPath('more'), [
    song('Marigold Lane', 'Tin Owls'),
    song('Marigold Rain', 'Velvet Comet'),
  ]);
  await app.addFiles(info.outputPath('more'));
  await tab(app, 'Library');
  await app.button('Rescan library').click();
  await expect(app.page.getByText('21 songs', { exact: true })).toBeVisible();

  await say(app, 'play marigold');
  await expect(app.page.getByText('Did you mean…')).toBeVisible();
  await expectAccessible(app.page);
  await hear(app.page, 'velvet comet');
  await app.expectSounding('Velvet Comet');
});
