import { screen } from '@testing-library/react-native';
import { pass } from './support/launch';
import { answer, expectSounding, launchWithMusic, press } from './support/steps';

test('no transcript reaches the database, a log or a context', async () => {
  const logs = ['log', 'info', 'debug', 'warn', 'error'].map((level) => jest.spyOn(console, level));
  const app = await launchWithMusic();

  await press('button', 'Voice');
  await answer('play salt and seeder');
  await expectSounding('Salt and Cedar');
  for (const transcript of ['find seeder', 'play zzqx']) {
    await pass(16_000);
    await press('button', 'Voice');
    await answer(transcript);
  }
  await screen.findByText('No match for zzqx');
  await pass(16_000);

  const tables = await app.db.all("SELECT name FROM sqlite_schema WHERE type = 'table'");
  const rows = await Promise.all(tables.map(({ name }) => app.db.all(`SELECT * FROM "${name}"`)));
  const states = [app.player.store, app.voice.store, app.voice.pendingSearch].map((store) =>
    store.getState(),
  );
  const kept = JSON.stringify([rows, states, logs.map(({ mock }) => mock.calls.map(String))]);
  expect(kept).toContain('Salt and Cedar');
  expect(kept).not.toMatch(/seeder|zzqx/);
});
