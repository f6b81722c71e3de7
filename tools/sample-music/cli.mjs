import path from 'node:path';
import { SAMPLE_SONGS, writeSongs } from './index.mjs';

const [folder, ...extra] = process.argv.slice(2);
if (!folder || folder.startsWith('-') || extra.length > 0) {
  console.error('Usage: npm run sample-music -- DIR');
  process.exit(2);
}

// npm runs scripts from the project's root; INIT_CWD is where the command was typed.
const directory = path.resolve(process.env.INIT_CWD ?? '', folder);
try {
  writeSongs(directory, SAMPLE_SONGS);
  console.log(`Wrote ${SAMPLE_SONGS.length} files to ${directory}`);
} catch (error) {
  console.error(`Cannot write to ${directory}: ${error.message}`);
  process.exit(1);
}
