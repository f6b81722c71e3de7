import { createHash } from 'node:crypto';
import path from 'node:path';
import { MIGRATIONS } from '../migrations';

/** Where the database of a schema version is kept, and the checksum of its migration today. */
export function storedSchema(version: number) {
  const stem = path.join(__dirname, 'stored', `version-${version}`);
  const script = MIGRATIONS[version - 1] ?? '';
  return {
    database: `${stem}.sqlite`,
    checksumFile: `${stem}.sha256`,
    checksum: createHash('sha256').update(script).digest('hex'),
  };
}
