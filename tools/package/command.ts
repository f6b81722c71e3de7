import { fileURLToPath } from 'node:url';
import { runPlayer } from '../web/runPlayer';

// Bundled into bin/, beside the built app.
void runPlayer(async () => fileURLToPath(new URL('../dist', import.meta.url)));
