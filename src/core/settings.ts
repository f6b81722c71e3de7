import * as z from 'zod/mini';
import { createStore, type StoreApi } from 'zustand/vanilla';
import type { Database, Reader, Transaction } from './db/database';

export const SORT_ORDERS = ['title', 'artist', 'year', 'added', 'plays'] as const;
export type SortOrder = (typeof SORT_ORDERS)[number];

export const PLAYBACK_SPEED = { min: 0.5, max: 2 };

export const settingsSchema = z.object({
  onboarded: z.boolean(),
  /** Null leaves it to the platform: on for Android, off for iOS. */
  volumeShortcut: z.nullable(z.boolean()),
  lockedPhoneVoice: z.boolean(),
  spokenReplies: z.boolean(),
  /** A BCP 47 tag; null follows the system. */
  voiceLanguage: z.nullable(z.string()),
  voiceUsesSpotify: z.boolean(),
  spotifyClientId: z.nullable(z.string()),
  evenLoudness: z.boolean(),
  playbackSpeed: z.number().check(z.gte(PLAYBACK_SPEED.min), z.lte(PLAYBACK_SPEED.max)),
  /** By list name. A list that is absent is alphabetical. */
  sortOrders: z.record(z.string(), z.enum(SORT_ORDERS)),
});

export type SettingValues = z.infer<typeof settingsSchema>;

const DEFAULT_SETTINGS: SettingValues = {
  onboarded: false,
  volumeShortcut: null,
  lockedPhoneVoice: false,
  spokenReplies: true,
  voiceLanguage: null,
  voiceUsesSpotify: true,
  spotifyClientId: null,
  evenLoudness: true,
  playbackSpeed: 1,
  sortOrders: {},
};

/** Only the settings that the listener has changed. */
export async function readChangedSettings(db: Reader): Promise<Partial<SettingValues>> {
  const rows = await db.all<{ name: string; value: string }>('SELECT name, value FROM settings');
  const stored = Object.fromEntries(rows.map(({ name, value }) => [name, JSON.parse(value)]));
  return z.partial(settingsSchema).parse(stored);
}

export async function writeSettings(tx: Transaction, changes: Partial<SettingValues>) {
  for (const [name, value] of Object.entries(z.partial(settingsSchema).parse(changes))) {
    await tx.run('INSERT OR REPLACE INTO settings VALUES (?, ?)', [name, JSON.stringify(value)]);
  }
}

export class Settings {
  readonly store: StoreApi<SettingValues> = createStore(() => DEFAULT_SETTINGS);

  constructor(private readonly db: Database) {}

  get values(): SettingValues {
    return this.store.getState();
  }

  /** Reads what is stored: at launch, and after a restore has written to it. */
  async load(): Promise<void> {
    this.store.setState(await readChangedSettings(this.db));
  }

  async update(changes: Partial<SettingValues>): Promise<void> {
    await this.db.write([], (tx) => writeSettings(tx, changes));
    this.store.setState(changes);
  }
}
