import { pick, randomFrom } from './random.mjs';

export const SAMPLE_RATE = 11025;

const MAJOR_SCALE = [0, 2, 4, 5, 7, 9, 11];
const PROGRESSIONS = [
  [0, 4, 5, 3],
  [5, 3, 0, 4],
  [0, 5, 3, 4],
  [0, 2, 3, 4],
  [3, 4, 0, 5],
];
/** Which eighths of a bar the melody sounds on. */
const RHYTHMS = ['x..x..x.', 'x.x.x...', 'x...x.xx', 'x..xx.x.', 'x.....x.'];
const ARPEGGIO = [0, 4, 7, 9, 7, 4, 2, 4];

/** Adds a plucked note: a fading sine wave and its octave, each drawn by a two-term recurrence. */
function pluck(samples, start, hertz, volume, seconds) {
  const first = Math.round(start * SAMPLE_RATE);
  const end = Math.min(samples.length, first + Math.round(seconds * SAMPLE_RATE));
  for (const harmonic of [1, 2]) {
    const angle = (2 * Math.PI * hertz * harmonic) / SAMPLE_RATE;
    const fade = 0.004 ** (harmonic / (seconds * SAMPLE_RATE));
    const pull = 2 * fade * Math.cos(angle);
    let previous = 0;
    let current = (volume * Math.sin(angle)) / harmonic ** 2.5;
    for (let i = first; i < end; i++) {
      samples[i] += i - first < 60 ? (current * (i - first)) / 60 : current;
      const next = pull * current - fade * fade * previous;
      previous = current;
      current = next;
    }
  }
}

/** A music-box tune of bass, broken chords and a melody, as samples from -1 to 1. */
export function compose(name, seconds) {
  const random = randomFrom(name);
  const tonic = 45 + Math.floor(random() * 8);
  const eighth = 0.26 + random() * 0.1;
  const chords = pick(random, PROGRESSIONS);
  const phrases = Array.from({ length: 8 }, () =>
    [...pick(random, RHYTHMS)].map((beat) => (beat === 'x' ? pick(random, [0, 2, 4, 7]) : null)),
  );
  const hertz = (step) =>
    440 * 2 ** ((tonic + 12 * Math.floor(step / 7) + MAJOR_SCALE[step % 7] - 69) / 12);

  const samples = new Float32Array(Math.round(seconds * SAMPLE_RATE));
  for (let tick = 0; tick * eighth < seconds - 1; tick++) {
    const [bar, beat, time] = [Math.floor(tick / 8), tick % 8, tick * eighth];
    const root = chords[bar % chords.length];
    const melody = phrases[bar % phrases.length][beat];
    if (beat % 4 === 0) pluck(samples, time, hertz(root), 0.24, 2.4);
    pluck(samples, time, hertz(root + 7 + ARPEGGIO[beat] - (beat % 4 === 3 ? 7 : 0)), 0.11, 1.2);
    if (melody !== null) pluck(samples, time, hertz(14 + ((root + melody) % 7)), 0.22, 1.8);
  }
  const fadeOut = Math.min(samples.length, SAMPLE_RATE / 2);
  for (let i = 0; i < fadeOut; i++) samples[samples.length - 1 - i] *= i / fadeOut;
  return samples;
}
