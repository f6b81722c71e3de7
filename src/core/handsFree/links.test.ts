import fc from 'fast-check';
import { parseLink } from './links';

test.each([
  ['voicemusic://listen', { type: 'listen' }],
  ['VoiceMusic:///Listen/', { type: 'listen' }],
  ['voicemusic://resume', { type: 'resume' }],
  ['voicemusic://play', { type: 'resume' }],
  ['voicemusic://play?name=Harbor+Lights', { type: 'play', name: 'Harbor Lights' }],
  ['voicemusic://play?name=Harbor Lights', { type: 'play', name: 'Harbor Lights' }],
  ['voicemusic://play?name=100%', { type: 'play', name: '100%' }],
  ['voicemusic://delete?name=Run', null],
  ['voicemusic://spotify?code=abc', null],
  ['https://example.test/listen', null],
])('%s', (url, action) => {
  expect(parseLink(url)).toEqual(action);
});

test('any encoded name comes through as it was', () => {
  fc.assert(
    fc.property(fc.string({ unit: 'grapheme', minLength: 1, maxLength: 20 }), (text) => {
      const name = text.trim();
      fc.pre(name !== '');
      const url = `voicemusic://play?name=${encodeURIComponent(name)}`;
      expect(parseLink(url)).toEqual({ type: 'play', name });
    }),
    { seed: 6 },
  );
});
