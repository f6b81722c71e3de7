import { createCoverUrls } from './coverUrls';

function coversAt(addresses) {
  const urlOf = jest.fn(async (artwork) => addresses[artwork] ?? null);
  return { urlOf, covers: createCoverUrls({ urlOf }) };
}

test('a stored cover is looked up once, and known from then on', async () => {
  const { urlOf, covers } = coversAt({ 'a.jpg': 'file:///a.jpg' });
  expect(covers.known('a.jpg')).toBeUndefined();
  await Promise.all([covers.lookUp('a.jpg'), covers.lookUp('a.jpg')]);
  expect(await covers.lookUp('a.jpg')).toBe('file:///a.jpg');
  expect(covers.known('a.jpg')).toBe('file:///a.jpg');
  expect(urlOf).toHaveBeenCalledTimes(1);
});

test('a missing cover and a streaming one are asked for again', async () => {
  const remote = 'https://covers.example/b';
  const addresses = { [remote]: remote };
  const { covers } = coversAt(addresses);
  expect([await covers.lookUp('a.jpg'), await covers.lookUp(remote)]).toEqual([null, remote]);

  Object.assign(addresses, { 'a.jpg': 'file:///a.jpg', [remote]: null });
  expect(await covers.lookUp('a.jpg')).toBe('file:///a.jpg');
  expect(await covers.lookUp(remote)).toBeNull();
});
