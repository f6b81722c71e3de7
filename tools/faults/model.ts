/** A song's number. It is part of the title, so that it can be recognised without a track id. */
export type SongKey = number;

export interface SongFile {
  path: string;
  /** How often it has been retagged. */
  edition: number;
  deleted: boolean;
  /** Moved or retagged since a scan last saw it. A song changed beyond recognition is a new one. */
  changed: boolean;
}

/** The listener's files and what they have made. Plain data, so that it can outlive a process. */
export interface Model {
  /** By song key. */
  files: SongFile[];
  cardEjected: boolean;
  talksExcluded: boolean;
  /** The songs in the library. */
  shown: SongKey[];
  playlists: Record<string, SongKey[]>;
  favorites: SongKey[];
  /** Newest first. */
  history: SongKey[];
  /** Makes each new name unique. */
  serial: number;
}

const CARD = 'Card';
export const TALKS = 'Talks';
export const FOLDERS = ['Music/A', 'Music/B', 'Música/夜', `${CARD}/A`, `${CARD}/C`, TALKS];

export const emptyModel = (): Model => ({
  files: [],
  cardEjected: false,
  talksExcluded: false,
  shown: [],
  playlists: {},
  favorites: [],
  history: [],
  serial: 0,
});

export const titleOf = (key: SongKey, edition: number) => `Song ${key} take ${edition}`;
export const keyOf = (title: string): SongKey => Number(title.split(' ')[1]);

export const isReachable = (model: Model, { path, deleted }: SongFile) =>
  !deleted && !(model.cardEjected && path.startsWith(CARD));

/** What a complete scan does. */
export function scanned(model: Model): void {
  model.shown = [];
  for (const [key, file] of model.files.entries()) {
    if (!isReachable(model, file) || (model.talksExcluded && file.path.startsWith(TALKS))) continue;
    file.changed = false;
    model.shown.push(key);
  }
}
