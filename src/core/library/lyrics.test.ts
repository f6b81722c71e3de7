import fc from 'fast-check';
import { readFileSync } from 'node:fs';
import path from 'node:path';
import { parseLyrics } from './lyrics';
import { scannedFolder } from './testing/scannedFolder';

const timed = (...lines: [number | null, string][]) => ({
  lines: lines.map(([atMs, text]) => ({ text, atMs })),
});

describe('LRC', () => {
  test('repeats a line with several times, keeps pauses, and drops headers and word times', () => {
    const lrc =
      '[ar:Ash]\n[00:09.5][00:01]<00:01.00>La <00:01.40>la\n[0:05,250] [Verse] Hey\n[00:07:00]';
    expect(parseLyrics(lrc)).toEqual(
      timed([1000, 'La la'], [5250, '[Verse] Hey'], [7000, ''], [9500, 'La la']),
    );
  });

  test('a positive offset shows the lines sooner', () => {
    expect(parseLyrics('[00:00.20]A\n[01:00.00]B\n[offset:+500]')).toEqual(
      timed([0, 'A'], [59_500, 'B']),
    );
  });

  test('plain text keeps its verses, and no words are no lyrics', () => {
    expect(parseLyrics('\nOne\r\n\r\nTwo\0\n')).toEqual(
      timed([null, 'One'], [null, ''], [null, 'Two']),
    );
    expect(parseLyrics('[ti:Instrumental]\n[00:01.00]\n ')).toBeNull();
  });

  test('reads back whatever is written, in any order and with any line ending', () => {
    const line = fc.record({
      hundredths: fc.nat(900_000),
      text: fc.stringMatching(/^[a-zé夜]{1,9}$/),
    });
    const lines = fc.uniqueArray(line, { minLength: 1, selector: ({ hundredths }) => hundredths });
    fc.assert(
      fc.property(lines, fc.constantFrom('\n', '\r\n', '\r', ' \n\n'), (written, ending) => {
        const lrc = written.map(({ hundredths, text }) => {
          const seconds = ((hundredths % 6000) / 100).toFixed(2).padStart(5, '0');
          return `[${Math.floor(hundredths / 6000)}:${seconds}]${text}`;
        });
        const expected = written
          .map(({ hundredths, text }) => ({ text, atMs: hundredths * 10 }))
          .sort((a, b) => a.atMs - b.atMs);
        expect(parseLyrics(lrc.join(ending))).toEqual({ lines: expected });
      }),
      { seed: 3 },
    );
  });

  test('any text gives lines that are all untimed, or all in order', () => {
    const piece = fc.oneof(
      fc.constantFrom('[', ']', '00:', '7', '\n', '[1:02]', '[offset:'),
      fc.string(),
    );
    fc.assert(
      fc.property(fc.array(piece, { maxLength: 30 }), (pieces) => {
        const times = parseLyrics(pieces.join(''))?.lines.map(({ atMs }) => atMs) ?? [];
        const inOrder = times.every((at, index) => at !== null && at >= (times[index - 1] ?? 0));
        expect(inOrder || times.every((at) => at === null)).toBe(true);
      }),
      { seed: 4 },
    );
  });
});

describe("a song's lyrics", () => {
  async function lyricsOf(
    file: string,
    lyrics: string | undefined,
    lrc?: string | Uint8Array,
    extension = 'lrc',
  ) {
    const folder = await scannedFolder([{ path: file, lyrics, seconds: 1 }], 0);
    const [song] = await folder.scan();
    if (lrc) folder.put(file.replace(/\w+$/, extension), lrc);
    return folder.library.lyricsOf(song!.id);
  }

  test.each(['a.mp3', 'a.flac'])('come from the tags of %s, timed or plain', async (file) => {
    expect(await lyricsOf(file, '[00:03.00][00:01.00]La')).toEqual(
      timed([1000, 'La'], [3000, 'La']),
    );
    expect(await lyricsOf(file, 'La')).toEqual(timed([null, 'La']));
    expect(await lyricsOf(file, undefined)).toBeNull();
  });

  test('come from the tags of an M4A', async () => {
    const folder = await scannedFolder([], 0);
    folder.put('a.m4a', readFileSync(path.join(__dirname, 'testing/files/song.m4a')));
    const [song] = await folder.scan();
    expect(await folder.library.lyricsOf(song!.id)).toEqual(timed([null, 'Sung words']));
  });

  test.each(['utf8', 'utf16le', 'latin1'] as const)(
    'come from an .lrc file in %s',
    async (encoding) => {
      const lrc = Buffer.from(`${encoding === 'latin1' ? '' : '\ufeff'}[00:02.00]Café`, encoding);
      expect(await lyricsOf('v1.2.mp3', '[00:01.00]Tagged', lrc)).toEqual(timed([2000, 'Café']));
    },
  );

  test('come from an .LRC file', async () => {
    expect(await lyricsOf('A.MP3', undefined, '[00:02.00]La', 'LRC')).toEqual(timed([2000, 'La']));
  });

  test('are the timed ones where only the tags have times', async () => {
    expect(await lyricsOf('a.mp3', '[00:01.00]Tagged', 'Plain')).toEqual(timed([1000, 'Tagged']));
  });
});
