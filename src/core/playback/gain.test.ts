import fc from 'fast-check';
import { outputGain } from './gain';

const PLAIN = { loudness: null, byAlbum: false, ducked: false, muted: false, fade: 1, volume: 1 };
const UNTAGGED = { trackGainDb: null, trackPeak: null, albumGainDb: null, albumPeak: null };

test.each([
  ['no tags', {}, false, 0],
  ['a track by itself', { trackGainDb: -9, albumGainDb: -4 }, false, -9],
  ['an album in order', { trackGainDb: -9, albumGainDb: -4 }, true, -4],
  ['an album with only track tags', { trackGainDb: -9 }, true, -9],
  ['a track with only album tags', { albumGainDb: -4 }, false, -4],
  ['a quiet track', { trackGainDb: 7, trackPeak: 0.3 }, false, 0],
  ['a peak past full scale', { trackGainDb: -1, trackPeak: 2 }, false, -6],
])('%s', (_, tags, byAlbum, decibels) => {
  const gain = outputGain({ ...PLAIN, byAlbum, loudness: { ...UNTAGGED, ...tags } });
  expect(20 * Math.log10(gain)).toBeCloseTo(decibels, 1);
});

test('no mix clips, and ducking or fading only ever lowers the level', () => {
  const between = (min: number, max: number) => fc.double({ min, max, noNaN: true });
  const inputs = fc.record({
    loudness: fc.record({
      trackGainDb: fc.option(between(-60, 60)),
      trackPeak: fc.option(between(0.001, 8)),
      albumGainDb: fc.constant(null),
      albumPeak: fc.constant(null),
    }),
    byAlbum: fc.boolean(),
    ducked: fc.boolean(),
    muted: fc.boolean(),
    fade: between(0, 1),
    volume: between(0, 1),
  });
  const property = fc.property(inputs, (mix) => {
    const gain = outputGain(mix);
    expect(gain).toBeGreaterThanOrEqual(0);
    expect(gain * Math.max(1, mix.loudness.trackPeak ?? 1)).toBeLessThanOrEqual(1 + 1e-9);
    expect(gain).toBeLessThanOrEqual(outputGain({ ...PLAIN, loudness: mix.loudness }));
  });
  fc.assert(property, { seed: 9 });
});
