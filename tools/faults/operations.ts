import { pick } from '../../bench/support/random';
import { playlistIdNamed } from '../../src/core/collections/playlistRows';
import { setExcluded } from '../../src/core/library/store/folders';
import type { PlaybackContext } from '../../src/core/playback/context';
import type { Stored } from './compare';
import type { Device } from './device';
import { FOLDERS, isReachable, scanned, TALKS, type Model, type SongKey } from './model';

export interface Situation {
  /** A copy, which the operation changes to what it should become. */
  model: Model;
  device: Device;
  stored: Stored;
  random: () => number;
}

/** Changes the model and returns the same change for the app; null when it does not apply. */
export type Operation = (situation: Situation) => (() => Promise<unknown>) | null;

const MOST_SONGS = 24;
const MOST_PLAYLISTS = 5;
const MOST_ENTRIES = 16;
const FROM_SONGS: PlaybackContext = { type: 'songs', refId: null, label: '' };

/** Files change without the app knowing. */
const unnoticed = async () => undefined;

const maybe = <Item>(items: Item[], random: () => number) =>
  items.length > 0 ? pick(items, random) : undefined;

function onSong(
  change: (s: Situation, key: SongKey, id: number) => ReturnType<Operation>,
): Operation {
  return (situation) => {
    const song = maybe([...situation.stored.trackIds], situation.random);
    return song ? change(situation, ...song) : null;
  };
}

interface Chosen {
  name: string;
  keys: SongKey[];
  /** The indices in `keys` of the entries that are shown. */
  places: number[];
  id: () => Promise<number>;
  entryId: (index: number) => Promise<number>;
}

function onPlaylist(change: (s: Situation, playlist: Chosen) => ReturnType<Operation>): Operation {
  return (situation) => {
    const { model, device, random } = situation;
    const [name, keys] = maybe(Object.entries(model.playlists), random) ?? [];
    if (!name || !keys) return null;
    const id = async () => (await playlistIdNamed(device.db, name)) ?? -1;
    return change(situation, {
      name,
      keys,
      places: keys.flatMap((key, index) => (model.shown.includes(key) ? index : [])),
      id,
      entryId: async (index) => (await device.playlists.entries(await id()))[index]?.entryId ?? -1,
    });
  };
}

function onFile(change: (s: Situation, file: Model['files'][number]) => void): Operation {
  return (situation) => {
    const { model, random } = situation;
    const file = maybe(
      model.files.filter((f) => !f.changed && isReachable(model, f)),
      random,
    );
    if (file) change(situation, file);
    return file ? unnoticed : null;
  };
}

const withoutPlaylist = (model: Model, name: string) =>
  Object.fromEntries(Object.entries(model.playlists).filter(([other]) => other !== name));

/** What the listener does in the app. Each is one write, so it happens whole or not at all. */
export const EDITS: Record<string, Operation> = {
  createPlaylist({ model, device, stored, random }) {
    if (Object.keys(model.playlists).length >= MOST_PLAYLISTS) return null;
    const name = `List ${model.serial++}`;
    const songs = [...stored.trackIds].filter(() => random() < 0.4);
    model.playlists[name] = songs.map(([key]) => key);
    return () =>
      device.playlists.create(
        name,
        songs.map(([, id]) => id),
      );
  },
  renamePlaylist: onPlaylist(({ model, device }, { name, keys, id }) => {
    const newName = `List ${model.serial++}`;
    model.playlists = { ...withoutPlaylist(model, name), [newName]: keys };
    return async () => device.playlists.rename(await id(), newName);
  }),
  deletePlaylist: onPlaylist(({ model, device, random }, { name, id }) => {
    if (random() < 0.7) return null;
    model.playlists = withoutPlaylist(model, name);
    return async () => device.playlists.delete(await id());
  }),
  addEntry: onPlaylist((situation, { keys, id }) =>
    onSong(({ device }, key, trackId) => {
      if (keys.push(key) > MOST_ENTRIES) return null;
      return async () => device.playlists.add(await id(), [trackId]);
    })(situation),
  ),
  moveEntry: onPlaylist(({ device, random }, { keys, places, id, entryId }) => {
    if (places.length < 2) return null;
    const [from, to] = [pick(places, random), pick(places, random)];
    keys.splice(to, 0, ...keys.splice(from, 1));
    return async () =>
      device.playlists.move(await id(), await entryId(places.indexOf(from)), places.indexOf(to));
  }),
  removeEntry: onPlaylist(({ device, random }, { keys, places, id, entryId }) => {
    const place = maybe(places, random);
    if (place === undefined) return null;
    keys.splice(place, 1);
    return async () => device.playlists.remove(await id(), await entryId(places.indexOf(place)));
  }),
  toggleFavorite: onSong(({ model, device }, key, id) => {
    const on = !model.favorites.includes(key);
    model.favorites = on ? [...model.favorites, key] : model.favorites.filter((k) => k !== key);
    return () => device.favorites.set(id, on);
  }),
  play: onSong(({ model, device }, key, id) => {
    model.history = [key, ...model.history.filter((other) => other !== key)];
    return () => device.history.record({ id }, FROM_SONGS, 10_000);
  }),
};

/** Those that offer Undo. */
export const UNDOABLE = ['deletePlaylist', 'addEntry', 'removeEntry'];

export const FILE_CHANGES: Record<string, Operation> = {
  addFile({ model, random }) {
    if (model.files.length >= MOST_SONGS) return null;
    const path = `${pick(FOLDERS, random)}/file ${model.serial++}.mp3`;
    model.files.push({ path, edition: 0, deleted: false, changed: false });
    return unnoticed;
  },
  moveFile: onFile(({ random }, file) => {
    file.path = file.path.replace(/.*\//, `${pick(FOLDERS, random)}/`);
    file.changed = true;
  }),
  renameFile: onFile(({ model }, file) => {
    file.path = file.path.replace(/\d+\.mp3$/, `${model.serial++}.mp3`);
    file.changed = true;
  }),
  retagFile: onFile((_, file) => {
    file.edition++;
    file.changed = true;
  }),
  deleteOrPutBack({ model, random }) {
    const file = maybe(
      model.files.filter(({ deleted }) => deleted || random() < 0.1),
      random,
    );
    if (file) file.deleted = !file.deleted;
    return file ? unnoticed : null;
  },
  ejectOrInsertCard({ model }) {
    model.cardEjected = !model.cardEjected;
    return unnoticed;
  },
};

export const scan: Operation = ({ model, device }) => {
  scanned(model);
  return () => device.scanner.rescan();
};

export const restoreOwnBackup: Operation =
  ({ device }) =>
  async () =>
    device.backup.restore(await device.backupFile());

export const excludeOrIncludeTalks: Operation = ({ model, device }) => {
  model.talksExcluded = !model.talksExcluded;
  scanned(model);
  return async () => {
    await device.db.write(['library'], (tx) => setExcluded(tx, TALKS, model.talksExcluded));
    await device.scanner.rescan();
  };
};
