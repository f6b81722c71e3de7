import { wrap } from 'comlink';
import type { BlobWork } from './blobs.worker';

/** Chromium blocks a thread that makes or slices a Blob, during a scan for up to a second. */
export const blobs = wrap<BlobWork>(new Worker(new URL('./blobs.worker', window.location.href)));
