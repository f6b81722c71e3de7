/** Node has no web workers, so the file worker's code runs on the test's own thread. */
export function runFileWorkerHere() {
  jest.doMock('../../src/platform/library/fileWorker', () => {
    const expose = jest.fn();
    jest.doMock('comlink', () => ({ ...jest.requireActual('comlink'), expose }));
    jest.requireActual('../../src/platform/library/files.worker');
    return { fileWorker: expose.mock.lastCall[0] };
  });
}
