import { buildWeb } from './web/buildWeb';
import { runPlayer } from './web/runPlayer';

void runPlayer(() => buildWeb('release'));
