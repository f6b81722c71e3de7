import fc from 'fast-check';
import { searchOver } from '../testing/testSearch';

describe('in a small library', () => {
  let library: Awaited<ReturnType<typeof searchOver>>;
  beforeAll(async () => {
    library = await searchOver([
      { title: 'Lights over the Harbor Wall', artist: 'Ann' },
      { title: 'Harbor Lights', artist: 'The Paper Lanterns', album: 'Tides', genres: ['Folk'] },
      { title: 'Low Water', artist: 'Harbor Choir' },
      { title: 'Corazón de Niño', artist: 'Zoë & Léo' },
      { title: "Don't Look", artist: 'AC/DC' },
      { title: '100% Wool', artist: 'REM' },
      'snake_case',
      'Say "When"',
      'Белая ночь',
      '夜に駆ける',
    ]);
    await library.change(
      "INSERT INTO playlists (name, name_key, created_at, updated_at) VALUES ('Low Tides', 'low tides', 0, 0)",
    );
  });

  test.each([
    ['harbor lights', ['Harbor Lights', 'Lights over the Harbor Wall']],
    ['HARBOR', ['Harbor Lights', 'Lights over the Harbor Wall', 'Low Water']],
    ['lanterns tides lig', ['Harbor Lights']],
    ['corazon de nino', ['Corazón de Niño']],
    ['zoe and leo', ['Corazón de Niño']],
    ['dont', ["Don't Look"]],
    ['acdc', ["Don't Look"]],
    ['R.E.M.', ['100% Wool']],
    ['НОЧЬ', ['Белая ночь']],
    ['駆け', ['夜に駆ける']],
    ['%', ['100% Wool']],
    ['_', ['snake_case']],
    ['"', ['Say "When"']],
    ["' OR 1=1 --", []],
    ['   ', []],
    ['harbor zzqx', []],
  ])('%j finds %j', async (text, titles) => expect(await library.titlesFor(text)).toEqual(titles));

  test.each(['low watre', 'low wter', 'low waater', 'low qater', 'olw water', 'choor low'])(
    'the typo in %j is forgiven',
    async (text) => expect(await library.titlesFor(text)).toEqual(['Low Water']),
  );

  test('albums, artists, genres and playlists are found too', async () => {
    expect(await library.search.find('tides')).toMatchObject({
      albums: [{ title: 'Tides', trackCount: 1 }],
      playlists: [{ name: 'Low Tides' }],
      artists: [],
    });
    expect((await library.search.find('paper')).artists).toMatchObject([
      { name: 'The Paper Lanterns' },
    ]);
    expect((await library.search.find('folk')).genres).toMatchObject([{ name: 'Folk' }]);
  });

  test('no text makes it fail', () =>
    fc.assert(
      fc.asyncProperty(fc.string({ unit: 'binary' }), async (text) => {
        expect((await library.titlesFor(text)).length).toBeLessThanOrEqual(library.ids.length);
      }),
      { seed: 1 },
    ));
});

test('an exact title comes first among many that contain it', async () => {
  const others = Array.from({ length: 200 }, (_, n) => `Blue Number ${n}`);
  const { titlesFor } = await searchOver([...others, 'Bluebird', 'Blue']);
  expect((await titlesFor('blue'))[0]).toBe('Blue');
});

test('it finds just the songs in which every typed word begins a word', () => {
  const words = fc.array(fc.stringMatching(/^[abc]{1,2}$/), { minLength: 1, maxLength: 3 });
  return fc.assert(
    fc.asyncProperty(fc.array(words, { maxLength: 20 }), fc.array(words), async (titles, texts) => {
      const { titlesFor } = await searchOver(
        titles.map((title) => ({ title: title.join(' '), artist: 'x' })),
      );
      for (const typed of texts) {
        const expected = titles.filter((title) =>
          typed.every((t) => title.some((w) => w.startsWith(t))),
        );
        expect((await titlesFor(typed.join(' '))).sort()).toEqual(
          expected.map((t) => t.join(' ')).sort(),
        );
      }
    }),
    { seed: 1, numRuns: 20 },
  );
});
