/**
 * @typedef {object} SampleSong
 * @property {string} path Below the folder. A `.flac` file holds a tune; an `.mp3` is silent, and tiny.
 * @property {string} [title]
 * @property {string} [artist]
 * @property {string} [album]
 * @property {string} [albumArtist]
 * @property {string} [genre]
 * @property {number} [year]
 * @property {number} [track]
 * @property {number} [disc]
 * @property {number} [seconds] 32 unless given.
 * @property {string} [lyrics] Plain or LRC, written into the tags.
 * @property {Uint8Array | null} [cover] Drawn from the album's name unless given; null for none.
 * @property {Record<string, string>} [tags] Further tags, such as REPLAYGAIN_TRACK_GAIN.
 */

const HARBOR_LIGHTS_LYRICS = `[00:02.00]The tide comes in without a sound
[00:08.00]And turns the little boats around
[00:14.00]A lantern swings, a bell replies
[00:20.00]The gulls are folding up the skies
[00:28.00]Harbor lights, one by one
[00:34.00]Keep the watch till night is done
[00:42.00]
[01:04.00]The nets are dry, the ropes are tied
[01:10.00]There is a warm stove on this side
[01:18.00]Harbor lights, one by one
[01:24.00]Keep the watch till night is done`;

/** @returns {SampleSong[]} */
function album(artist, name, year, genre, songs) {
  return songs.map((entry, index) => {
    const song = typeof entry === 'string' ? { title: entry } : entry;
    const path = `${artist}/${name}/0${index + 1} ${song.title}.flac`;
    return { path, artist, album: name, year, genre, track: index + 1, ...song };
  });
}

/** @type {SampleSong[]} */
export const SAMPLE_SONGS = [
  ...album('The Paper Lanterns', 'Tides', 2021, 'Folk', [
    'First Ferry',
    'Salt and Cedar',
    { title: 'Harbor Lights', seconds: 125, lyrics: HARBOR_LIGHTS_LYRICS },
    'Low Water',
    'Seven Bridges',
    'Rain on Glass',
    'Walk by the Sea',
    'Last Buoy',
  ]),
  ...album('Neon Orchard', 'Night Bus', 2024, 'Electronic', [
    'Blue Hour',
    'Window Seat',
    'Terminus',
  ]),
  ...album('Neon Orchard', 'Greenhouse', 2019, 'Electronic', ['Fern Static', 'Open Skylight']),
  ...album('Cobalt Meridian', 'High Country', 2018, 'Ambient', ['Above the Pines', 'Snowmelt']),
  ...album('Las Cometas de Cobre', 'Mediodía', 2022, 'Latin', ['Canción del Faro', 'Naranjos']),
  ...album('Velvet Almanac', 'Small Hours', 2016, 'Jazz', ['Kettle On', 'Quarter Past Three']),
  // Too short to count as a song.
  { path: 'Sound Check.flac', title: 'Sound Check', artist: 'The Paper Lanterns', seconds: 20 },
];
