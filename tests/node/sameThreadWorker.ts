/** Node has no web workers, so the Blob worker's code runs on the test's own thread. */
export function runBlobWorkerHere() {
  jest.doMock('../../src/platform/library/blobs', () => {
    const expose = jest.fn();
    jest.doMock('comlink', () => ({ expose, transfer: (value) => value }));
    jest.requireActual('../../src/platform/library/blobs.worker');
    return { blobs: expose.mock.lastCall[0] };
  });
}
