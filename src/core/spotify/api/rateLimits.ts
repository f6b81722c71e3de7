import type { Database } from '../../db/database';

/** Spotify counts its quota by groups of endpoints, so a spent search quota leaves pause working. */
export type Bucket = 'accounts' | 'profile' | 'search' | 'player';

/** The `Retry-After` deadlines, which can be many hours away and so outlast the app. */
export class RateLimits {
  private deadlines: Promise<Map<string, number>> | null = null;

  constructor(private readonly db: Database) {}

  async blockedUntil(bucket: Bucket): Promise<number> {
    const deadlines = await this.load();
    return Math.max(deadlines.get(bucket) ?? 0, deadlines.get('all') ?? 0);
  }

  async block(bucket: Bucket | 'all', until: number): Promise<void> {
    const deadlines = await this.load();
    if (until <= (deadlines.get(bucket) ?? 0)) return;
    deadlines.set(bucket, until);
    await this.db.write([], (tx) =>
      tx.run('INSERT OR REPLACE INTO spotify_waits VALUES (?, ?)', [bucket, until]),
    );
  }

  async clear(): Promise<void> {
    await this.db.write([], (tx) => tx.run('DELETE FROM spotify_waits'));
    this.deadlines = null;
  }

  private load() {
    this.deadlines ??= this.db
      .all<{ bucket: string; until: number }>('SELECT bucket, until FROM spotify_waits')
      .then((rows) => new Map(rows.map(({ bucket, until }) => [bucket, until])));
    return this.deadlines;
  }
}
