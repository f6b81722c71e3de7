/** Why a change or a file was turned down. */
export type RefusalReason =
  | { cause: 'playlistFull' }
  | { cause: 'playlistGone' }
  | { cause: 'fileTooLarge'; maxBytes: number }
  | { cause: 'notPlaylist'; format: 'binary' | 'pls' | 'markup' | 'json' | 'stream' }
  | { cause: 'noEntries' }
  | { cause: 'notBackup' }
  | { cause: 'backupCutOff' }
  | { cause: 'backupNewer' }
  | { cause: 'backupInvalid'; field: string };

/** Nothing was changed. */
export class Refusal extends Error {
  constructor(readonly reason: RefusalReason) {
    super(`Refused: ${reason.cause}`);
  }
}
