import { resolveObjectURL } from 'node:buffer';
import { secrets } from '../../src/platform/spotify/secrets.web';
import {
  coverStoreContract,
  fileExchangeContract,
  secretStoreContract,
} from '../contracts/storage';
import { clockContract } from '../contracts/system';
import { runFileWorkerHere } from './sameThreadWorker';

// The browser tests use these adapters in Chromium. Here the few calls that Node lacks are faked.
const pictures = new Map();
const tab = new Map();
const toPick: File[] = [];
const link = { download: '', href: '', click: jest.fn() };
const channel = new MessageChannel();

jest.doMock('idb-keyval', () => ({
  createStore: () => undefined,
  get: async (name) => pictures.get(name),
  set: async (name, picture) => void pictures.set(name, picture),
}));
beforeEach(() => pictures.clear());
runFileWorkerHere();
jest.doMock('browser-fs-access', () => ({
  fileOpen: async () => toPick.shift() ?? Promise.reject(new DOMException('', 'AbortError')),
}));
Object.defineProperties(globalThis, {
  document: { value: { createElement: () => link } },
  sessionStorage: {
    value: {
      getItem: (key) => tab.get(key) ?? null,
      setItem: (key, value) => tab.set(key, value),
      removeItem: (key) => tab.delete(key),
    },
  },
});
// An open channel would keep Node running.
jest.spyOn(globalThis, 'MessageChannel').mockReturnValue(channel);
afterAll(() => channel.port1.close());

const { clock } = jest.requireActual('../../src/platform/clock.web');
const { fileExchange } = jest.requireActual('../../src/platform/fileExchange.web');
const { createCoverStore } = jest.requireActual('../../src/platform/library/coverStore.web');

const bytesAt = async (url: string) => new Uint8Array(await resolveObjectURL(url)!.arrayBuffer());

describe('Clock', () => clockContract(clock, async () => undefined));
describe('SecretStore', () => secretStoreContract(secrets));
describe('CoverStore', () => coverStoreContract(createCoverStore, bytesAt));

describe('FileExchange', () => {
  beforeEach(() => void jest.useFakeTimers({ doNotFake: ['nextTick', 'queueMicrotask'] }));
  afterEach(() => void jest.useRealTimers());
  fileExchangeContract(fileExchange, {
    willPick: (name, bytes) => toPick.push(new File([bytes], name)),
    async received() {
      expect(link.click).toHaveBeenCalled();
      const { type } = resolveObjectURL(link.href)!;
      return { name: link.download, mimeType: type, bytes: await bytesAt(link.href) };
    },
  });
});
