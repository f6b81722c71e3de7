import { periodicSave } from './testing/periodicSave';

test('the save every five seconds writes one page, however long the queue', async () => {
  const short = await periodicSave(2);

  expect(short.positionMs).toBe(20_000);
  expect(short.bytes).toBeLessThan(2 * 4096);
  expect(await periodicSave(50_000)).toEqual(short);
});
