import fc from 'fast-check';
import { storeStreamingTrack } from '../../spotify/streamingTracks';
import { Refusal } from '../refusal';
import { dump, fileOf, openCollections, type Collections } from '../testing/collections';

const song = (path: string, title = path, durationMs = 200_000) => ({ path, title, durationMs });

const LIBRARY = [
  song('Music/Band/01.mp3', 'Opening'),
  song('Music/Other Band/01.mp3', 'Overture', 90_000),
  song('Music/Band/Live/07.mp3', 'Encore'),
  song('Music/Band/Harbor Lights.mp3', 'Harbor Lights'),
  song('Music/Zoë/Canción – “Olé”.flac', 'Canción'),
  song('Music/Ελλάδα/Песня.mp3', 'Песня'),
  song('Music/Odd/a%20b.mp3', 'Escaped'),
  song('Music/Odd/a b.mp3', 'Spaced'),
  song('Music/Odd/100% #1?.mp3', 'Symbols'),
];

let app: Collections;
beforeEach(async () => void (app = await openCollections(LIBRARY)));

async function titlesIn(content: string | Uint8Array) {
  const { trackIds } = await app.playlistFiles.preview(fileOf(content));
  return trackIds.map((id) => LIBRARY[app.ids.indexOf(id)]?.title);
}

test.each([
  ['\\Music\\Band\\01.mp3', 'Opening'],
  ['../Band/01.mp3', 'Opening'],
  ['..\\Other Band\\.\\Live\\..\\01.mp3', 'Overture'],
  ['D:\\Users\\ann\\MUSIC\\band\\01.MP3', 'Opening'],
  ['\\\\nas\\share\\Band\\01.mp3', 'Opening'],
  ['/storage/emulated/0/Music/Other%20Band/01.mp3', 'Overture'],
  [
    'file:///C:/Music/Zo%C3%AB/Canci%C3%B3n%20%E2%80%93%20%E2%80%9COl%C3%A9%E2%80%9D.flac',
    'Canción',
  ],
  ['"C:\\Music\\Band\\Harbor Lights.mp3"', 'Harbor Lights'],
  ['C:\\Downloads\\Harbor Lights.mp3', 'Harbor Lights'],
  ['ΕΛΛΆΔΑ/песня.mp3', 'Песня'],
  ['Odd/a%20b.mp3', 'Escaped'],
  ['file:///Odd/a%20b.mp3', 'Spaced'],
  ['file:///Odd/a%2520b.mp3', 'Escaped'],
  ['Odd/100% #1?.mp3', 'Symbols'],
  ['#EXTINF:-1,Other Band - Overture\n01.mp3', 'Overture'],
  ['#EXTINF:91,\n01.mp3', 'Overture'],
])('%j finds %s', async (line, title) => {
  expect(await titlesIn(line)).toEqual([title]);
});

test('lines that fit no song, or several, are reported and nothing is stored yet', async () => {
  const before = await dump(app.db);
  const lines = [
    '#EXTM3U',
    'Band/01.mp3',
    '',
    '01.mp3',
    'Gone/Away.mp3',
    'Another Album/07.mp3',
    '#EXTINF:500,Someone Else - Harbor Lights',
    'Someone Else/Harbor Lights.mp3',
    'https://radio.example/live',
  ];
  const { trackIds, skipped } = await app.playlistFiles.preview(fileOf(lines.join('\r\n')));

  expect(trackIds).toEqual([app.ids[0]]);
  expect(skipped).toEqual([
    { line: 4, location: '01.mp3', reason: 'ambiguous' },
    ...[5, 6, 8, 9].map((line) => ({ line, location: lines[line - 1], reason: 'notFound' })),
  ]);
  expect(await dump(app.db)).toEqual(before);
});

test('a Windows-1252 file imports, curly quotes and dashes included', async () => {
  const bytes = Buffer.from('Zo\xeb\\Canci\xf3n \x96 \x93Ol\xe9\x94.flac\r\n', 'latin1');
  expect(await titlesIn(bytes)).toEqual(['Canción']);
});

test.each([
  ['', { cause: 'noEntries' }],
  ['#EXTM3U\n# only a comment\n', { cause: 'noEntries' }],
  ['ID3\x04\0\0', { format: 'binary' }],
  ['[playlist]\nFile1=Band/01.mp3', { format: 'pls' }],
  ['<?xml version="1.0"?>\n<playlist/>', { format: 'markup' }],
  ['{\n "format": 1}', { format: 'json' }],
  ['#EXTM3U\n#EXT-X-TARGETDURATION:10\n01.ts', { format: 'stream' }],
])('%j is refused with its cause', async (content, reason) => {
  await expect(app.playlistFiles.preview(fileOf(content))).rejects.toMatchObject({ reason });
});

test('an import never replaces a playlist, and shortens a name that is too long', async () => {
  const names = ['Run.m3u8', 'RUN.M3U', `${'x'.repeat(80)}.m3u`, `${'x'.repeat(80)}.m3u`];
  for (const name of names) {
    await app.playlistFiles.import(await app.playlistFiles.preview(fileOf('Band/01.mp3', name)));
  }
  expect((await app.playlists.all()).map(({ name }) => name)).toEqual([
    'Run',
    'RUN (2)',
    `${'x'.repeat(56)} (2)`,
    'x'.repeat(60),
  ]);
});

test('Greek, Cyrillic, missing and streamed songs are exported and imported intact', async () => {
  const details = { artist: 'Ann', album: null, durationMs: null, artwork: null, link: null };
  const streamed = await app.db.write([], (tx) =>
    storeStreamingTrack(tx, { uri: 'spotify:track:4abc', title: 'Far', ...details }, 0),
  );
  const trackIds = [app.ids[5]!, streamed.id, app.ids[0]!];
  await app.setVisible(app.ids[0]!, false);
  await app.playlistFiles.export((await app.playlists.create('Up/Down?', trackIds)).id);

  const [{ name, text }] = app.offered as [{ name: string; text: string }];
  expect(name).toBe('Up_Down_.m3u8');
  expect(text).toContain('#EXTINF:200,Unknown artist - Песня\nMusic/Ελλάδα/Песня.mp3\n');
  expect(await app.playlistFiles.preview(fileOf(text, name))).toEqual({
    name: 'Up/Down?',
    trackIds,
    skipped: [],
  });
});

test('ordinary variations of a file give the same playlist', async () => {
  const asIs = (text: string) => text;
  const oneOf = (...styles: ((text: string) => string)[]) => fc.constantFrom(asIs, ...styles);
  const entry = fc.record({
    wanted: fc.constantFrom(...LIBRARY.filter(({ title }) => title !== 'Spaced')),
    spell: oneOf(
      (path) => path.toUpperCase(),
      (path) => path.toLowerCase(),
      (path) => path.normalize('NFD'),
    ),
    place: oneOf(
      (path) => `C:\\Users\\ann\\${path.replaceAll('/', '\\')}`,
      (path) => `/storage/emulated/0/${path}`,
      (path) => `..${path.slice('Music'.length)}`,
      (path) => `  ./${path}\t`,
      (path) => `file://localhost/home/${path.split('/').map(encodeURIComponent).join('/')}`,
    ),
    above: fc.subarray(['', '  ', '# a comment', '#EXTGRP:Rock', '#EXTINF:-1 id="a",Some - Title']),
  });
  const encode = fc.constantFrom(
    (text: string) => Buffer.from(text),
    (text: string) => Buffer.from(`\ufeff${text}`),
    (text: string) => Buffer.from(`\ufeff${text}`, 'utf16le'),
    (text: string) => Buffer.from(`\ufeff${text}`, 'utf16le').swap16(),
  );
  const file = fc.record({
    entries: fc.array(entry, { minLength: 1 }),
    header: fc.subarray(['#EXTM3U']),
    lineEnd: fc.constantFrom('\n', '\r\n', '\r'),
    encode,
  });

  await fc.assert(
    fc.asyncProperty(file, async ({ entries, header, lineEnd, encode }) => {
      const lines = entries.flatMap((e) => [...e.above, e.place(e.spell(e.wanted.path))]);
      const titles = await titlesIn(encode([...header, ...lines].join(lineEnd)));
      expect(titles).toEqual(entries.map(({ wanted }) => wanted.title));
    }),
    { seed: 3, numRuns: 200 },
  );
});

test('no title or file name adds, drops or changes an entry of an export', async () => {
  const awkward = fc.string({
    unit: fc.constantFrom(...'\n\r\u2028\u0085#%",. aAé\\', '%0A', '#EXTINF:1,', 'Band/01.mp3'),
  });
  const songs = fc.array(fc.record({ title: awkward, artist: awkward, name: awkward }), {
    minLength: 1,
  });
  await fc.assert(
    fc.asyncProperty(songs, async (described) => {
      const { playlists, playlistFiles, offered, ids } = await openCollections(
        described.map(({ name, ...tags }, n) => ({ ...tags, path: `${name}-${n}.mp3` })),
      );
      await playlistFiles.export((await playlists.create('#1', ids)).id);

      expect(offered[0]!.text.split(/[\n\r\u2028\u0085]/)).toHaveLength(3 + 2 * ids.length);
      expect((await playlistFiles.preview(fileOf(offered[0]!.text))).trackIds).toEqual(ids);
    }),
    { seed: 5, numRuns: 40 },
  );
});

test('arbitrary bytes are refused or reported, and never crash the reader', async () => {
  await fc.assert(
    fc.asyncProperty(fc.uint8Array({ maxLength: 200 }), async (bytes) => {
      const outcome = await app.playlistFiles.preview(fileOf(bytes)).catch((error) => error);
      expect(outcome instanceof Refusal || outcome.skipped.length > 0).toBe(true);
    }),
    { seed: 9, numRuns: 300 },
  );
});
