import { wrap } from 'comlink';
import type { FileWork } from './files.worker';

/**
 * Chromium blocks a thread that makes or slices a Blob, and one that collects a scan's file
 * handles, for up to a second.
 */
export const fileWorker = wrap<FileWork>(
  new Worker(new URL('./files.worker', window.location.href)),
);
