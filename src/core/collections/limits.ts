const MEGABYTE = 1_000_000;

export const LIMITS = {
  playlistNameLength: 60,
  playlistEntries: 100_000,
  playlistFileBytes: 25 * MEGABYTE,
  backupFileBytes: 50 * MEGABYTE,
  historyKept: 200,
  historyShown: 20,
};
