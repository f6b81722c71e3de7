import path from 'node:path';

export const ROOT = path.resolve(__dirname, '../..');
export const SAMPLE_MUSIC = path.join(ROOT, 'node_modules/.cache/sample-music');
