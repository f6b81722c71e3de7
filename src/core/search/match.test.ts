import fc from 'fast-check';
import { makeSongs } from '../../../bench/support/songs';
import type { Match, MatchOptions } from './match';
import { labelOf, searchOver } from './testing/testSearch';

const SONGS = [
  { title: 'Harbor Lights', artist: 'The Paper Lanterns', album: 'Tides', genres: ['Skiffle'] },
  { title: 'Seven Bridges', artist: 'Ann Reed', path: 'Kitchen/bridges.mp3' },
  { title: '9 Lanes', artist: 'Sw!m Team' },
  { title: 'Rain on Glass', artist: 'Ann Reed' },
  { title: 'Walk by the Sea', artist: 'Ann Reed' },
  { title: 'Go Back', artist: 'Ann Reed' },
  { title: 'Cedar Smoke - 2011 Remaster', artist: 'Neon Orchard' },
  { title: 'Cedar Smoke', artist: 'Bo Miller feat. Ann Reed' },
  { title: 'Marzipan Rhapsody', artist: 'Bo Miller' },
  { title: 'Зимний вечер', artist: 'Оля' },
  { title: '雪', artist: '小林' },
  { title: 'Copper Kettle', artist: 'Bo Miller', playable: false },
];

const played = (match: Match) => (match.verdict === 'sure' ? labelOf(match.target) : match.verdict);

describe.each([0, 2000])('among %i other songs', (count) => {
  let library: Awaited<ReturnType<typeof searchOver>>;
  const hear = async (phrases: string[], options?: MatchOptions) =>
    played(await library.search.match(phrases, options));
  beforeAll(async () => {
    library = await searchOver([...makeSongs(count), ...SONGS]);
    await library.change(
      "INSERT INTO playlists (name, name_key, created_at, updated_at) VALUES ('Long Drive', 'long drive', 0, 0)",
    );
    await library.search.updateIndex();
  }, 30_000);

  test.each([
    ['harbor lights', 'Harbor Lights / The Paper Lanterns'],
    ['harbour lites', 'Harbor Lights / The Paper Lanterns'],
    ['arbor likes by the paper lantern', 'Harbor Lights / The Paper Lanterns'],
    ['7 bridges', 'Seven Bridges / Ann Reed'],
    ['nine lanes by swim team', '9 Lanes / Sw!m Team'],
    ['rain on glass', 'Rain on Glass / Ann Reed'],
    ['walk by the sea', 'Walk by the Sea / Ann Reed'],
    ['walk by the sea by anne read', 'Walk by the Sea / Ann Reed'],
    ['go back', 'Go Back / Ann Reed'],
    ['cedar smoke by neon orchard', 'Cedar Smoke - 2011 Remaster / Neon Orchard'],
    ['see the smoke buy beau miller', 'Cedar Smoke / Bo Miller feat. Ann Reed'],
    ['marzipan', 'Marzipan Rhapsody / Bo Miller'],
    ['rhapsody', 'Marzipan Rhapsody / Bo Miller'],
    ['зимний вечер', 'Зимний вечер / Оля'],
    ['雪', '雪 / 小林'],
    ['neon orchard', 'artist Neon Orchard'],
    ['tides', 'album Tides'],
    ['skiffle', 'genre Skiffle'],
    ['kitchen', 'folder Kitchen'],
    ['long drive', 'playlist Long Drive'],
    ['zzqx', 'none'],
    ['copper kettle', 'none'],
    ['quarterly tax report', 'none'],
    ['', 'none'],
  ])('"play %s" gives %s', async (phrase, expected) => expect(await hear([phrase])).toBe(expected));

  test('a song that the artist does not have plays none of their others', async () => {
    expect(['none', 'unsure']).toContain(await hear(['yellow bicycle by ann reed']));
  });

  test('the right title by another artist is offered, not played', async () => {
    const match = await library.search.match(['rain on glass by victor quimby']);
    expect(match.verdict === 'unsure' && match.options.map(labelOf)).toContain(
      'Rain on Glass / Ann Reed',
    );
  });

  test('a later alternative can supply the name', async () => {
    expect(await hear(['reigning class', 'rain on class', 'rain on glass'])).toBe(
      'Rain on Glass / Ann Reed',
    );
  });

  test('a misheard "play" still finds the song, and other sentences find nothing', async () => {
    expect(await hear([], { garbled: ['place even bridges', 'plays seven bridges'] })).toBe(
      'Seven Bridges / Ann Reed',
    );
    expect(await hear([], { garbled: ['will it rain on monday'] })).toBe('none');
    expect(await hear([], { garbled: ['how far is the harbor'] })).toBe('none');
  });

  test('only the kinds asked for are considered', async () => {
    expect(await hear(['harbor lights'], { only: ['playlist'] })).toBe('none');
  });

  test('only a whole name is exact', async () => {
    expect(await library.search.match(['Go back.'])).toMatchObject({ exact: true });
    expect(await library.search.match(['marzipan'])).toMatchObject({ exact: false });
  });

  test('no transcripts make it fail or offer more than three', () =>
    fc.assert(
      fc.asyncProperty(
        fc.array(fc.string({ unit: 'binary' })),
        fc.array(fc.lorem()),
        async (phrases, garbled) => {
          const match = await library.search.match(phrases, { garbled });
          expect(match.verdict === 'unsure' ? match.options.length : 0).toBeLessThanOrEqual(3);
        },
      ),
      { seed: 1, numRuns: 40 },
    ));
});

test('a clearly heard title wins over one that sounds like it, or contains it', async () => {
  const { search } = await searchOver([
    'Night Train',
    'Knight Train',
    'Night Rain',
    'The Night Train Home',
  ]);
  for (const title of ['Night Train', 'Knight Train', 'Night Rain']) {
    expect(played(await search.match([title]))).toBe(`${title} / Unknown artist`);
  }
});

test('words that several titles share make it ask', async () => {
  const titles = ['Winter Harbor', 'Harbor Lights', 'Harbor Master'];
  const { search } = await searchOver([...titles, 'Low Water']);
  const match = await search.match(['harbor']);
  expect(match.verdict === 'unsure' && match.options.map(labelOf).sort()).toEqual(
    titles.map((title) => `${title} / Unknown artist`).sort(),
  );
});

test('among equals it prefers a favorite, then the most played, then the plain version', async () => {
  const { search, ids, change } = await searchOver([
    { title: 'Low Water (Live)', artist: 'Ann' },
    { title: 'Low Water - 2011 Remaster', artist: 'Bo' },
    { title: 'Low Water [Demo]', artist: 'Cy' },
  ]);
  const choice = async (phrase = 'low water') => played(await search.match([phrase]));
  expect(await choice()).toBe('Low Water - 2011 Remaster / Bo');
  expect(await choice('low water live')).toBe('Low Water (Live) / Ann');
  await change('INSERT INTO play_counts VALUES (?, 4)', ids[2]!);
  expect(await choice()).toBe('Low Water [Demo] / Cy');
  await change('INSERT INTO favorites VALUES (?, 0)', ids[0]!);
  expect(await choice()).toBe('Low Water (Live) / Ann');
});

test('a list from elsewhere is judged in the same way, and its order settles ties', async () => {
  const { search } = await searchOver([]);
  const results = [
    { title: 'Blue Hour', artist: 'Ann' },
    { title: 'Low Water - Remastered', artist: 'Bo' },
    { title: 'Low Water', artist: 'Cy' },
  ];
  expect(search.matchAmong(['low water'], results)).toMatchObject({
    verdict: 'sure',
    exact: true,
    ranked: [results[1]],
  });
  expect(search.matchAmong(['zzqx'], results)).toMatchObject({ verdict: 'none', ranked: [] });
  expect(search.matchAmong(['low water'], [])).toMatchObject({ verdict: 'none' });
});

test('hints start with what the listener likes, and leave out what cannot play', async () => {
  const { search, ids, change } = await searchOver(SONGS);
  await change('INSERT INTO favorites VALUES (?, 0), (?, 0)', ids[6]!, ids[11]!);
  expect(await search.hints(2)).toEqual(['Cedar Smoke', 'Neon Orchard']);
  expect(await search.hints(100)).not.toContain('Copper Kettle');
});
