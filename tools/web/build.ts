import { parseArgs } from 'node:util';
import { buildWeb } from './buildWeb';

const { values } = parseArgs({ options: { 'stand-in': { type: 'boolean' } } });

void buildWeb(values['stand-in'] ? 'standIn' : 'release').then(console.log);
