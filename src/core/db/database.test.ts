import { openTestDatabase } from '../testing/testDatabase';

const insert = "INSERT INTO settings VALUES ('a', '1')";

test('a failed write leaves nothing behind and announces nothing', async () => {
  const db = await openTestDatabase();
  const changed = jest.fn();
  db.onChange(changed);

  const write = db.write(['library'], async (tx) => {
    await tx.run(insert);
    throw new Error('halfway');
  });
  const readMeanwhile = db.all('SELECT * FROM settings');

  await expect(write).rejects.toThrow('halfway');
  expect(await readMeanwhile).toEqual([]);
  expect(changed).not.toHaveBeenCalled();
});

test('overlapping writes take turns and are announced once stored', async () => {
  const db = await openTestDatabase();
  const changed = jest.fn();
  db.onChange(changed);

  await Promise.all([
    db.write(['library'], (tx) => tx.run(insert)),
    db.write(['history'], (tx) => tx.run('UPDATE settings SET value = value + 1')),
  ]);

  expect(await db.first('SELECT value FROM settings')).toEqual({ value: '2' });
  expect(changed.mock.calls).toEqual([[['library']], [['history']]]);
});
