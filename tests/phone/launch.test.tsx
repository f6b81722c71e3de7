import { forceQuit, launch } from './support/launch';

test('a setting survives a force-quit', async () => {
  const first = await launch();
  await first.settings.update({ spokenReplies: false });

  await forceQuit();

  const second = await launch();
  expect(second.settings.values.spokenReplies).toBe(false);
});
