import fc from 'fast-check';
import { readFileSync } from 'node:fs';
import { examplesFor } from './examples';
import { parse } from './parse';

const examples = (language) => examplesFor(language).flatMap((topic) => topic.examples);

test.each([
  ['en', 'could you please pause the music', { intent: 'pause' }],
  ['en', 'stop', { intent: 'pause' }],
  ['en', 'go back', { intent: 'previous' }],
  ['en', 'skip ahead thirty seconds', { intent: 'seek', byMs: 30_000 }],
  ['en', 'stop in twenty minutes', { intent: 'sleep', after: 20 }],
  ['en', 'cancel the timer', { intent: 'sleep', after: 'never' }],
  ['en', 'turn off even loudness', { intent: 'evenLoudness', on: false }],
  ['en', 'turn replay gain on', { intent: 'evenLoudness', on: true }],
  ['en', 'find blue', { intent: 'find', query: 'blue' }],
  ['en', 'what is this', { intent: 'whatsPlaying' }],
  ['en', 'set the volume to fifty-five percent', { intent: 'setVolume', toPercent: 55 }],
  ['en', 'volume 5%', { intent: 'setVolume', toPercent: 5 }],
  ['en', 'volume five', { intent: 'setVolume', toPercent: 50 }],
  ['en', 'turn it down to 30', { intent: 'volumeDown', toPercent: 30 }],
  ['en', 'max volume', { intent: 'volumeUp', toPercent: 100 }],
  ['en', 'volume zero', { intent: 'mute' }],
  ['en', 'play the rest of this album', { intent: 'play', list: 'thisAlbum' }],
  ['en', 'more from this band', { intent: 'play', list: 'thisArtist' }],
  ['es-ES', 'sube el volumen', { intent: 'volumeUp' }],
  ['fr-FR', 'chanson suivante', { intent: 'next' }],
  ['de-DE', 'nächstes Lied', { intent: 'next' }],
  ['pt-BR', 'pausar', { intent: 'pause' }],
  ['de-DE', 'next song', { intent: 'next' }],
])('%s: %s', (language, said, command) => {
  expect(parse([said], language)).toMatchObject({ command, tentative: false });
});

test.each(['turn down the lights', 'turn up the heating to 20', 'what is this week like'])(
  '"%s" is no command',
  (said) => {
    expect(parse([said], 'en').tentative).toBe(true);
  },
);

test('the manual lists every example', () => {
  const manual = readFileSync(require.resolve('../../../../docs/voice.md'), 'utf8');
  for (const example of examples('en')) expect(manual).toContain(example);
});

test('an invented name comes through "play" whole, in any language', () => {
  const name = fc.stringMatching(/^zq[a-z]{3,8}( zq[a-z]{3,8}){0,3}$/);
  fc.assert(
    fc.property(name, fc.constantFrom('en', 'es', 'fr', 'de', 'pt', 'ja'), (title, language) => {
      expect(parse([`play ${title}`], language).command).toMatchObject({
        intent: 'play',
        phrases: expect.arrayContaining([title]),
      });
    }),
    { seed: 4 },
  );
});
