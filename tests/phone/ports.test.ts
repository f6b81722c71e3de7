import { LocalOutput } from '../../src/platform/audio/localOutput';
import { clock } from '../../src/platform/clock';
import { fileExchange } from '../../src/platform/fileExchange';
import { createCoverStore } from '../../src/platform/library/coverStore';
import { createMusicSource } from '../../src/platform/library/musicSource';
import { lifecycle } from '../../src/platform/lifecycle';
import { secrets } from '../../src/platform/spotify/secrets';
import { openSqlite } from '../../src/platform/sqlite';
import { recognizer } from '../../src/platform/voice/recognizer';
import { speaker } from '../../src/platform/voice/speaker';
import { systemVolume } from '../../src/platform/volume/systemVolume';
import { volumeKeys } from '../../src/platform/volume/volumeKeys';
import { audioOutputContract } from '../contracts/audioOutput';
import { recognizerContract, speakerContract } from '../contracts/speech';
import {
  coverStoreContract,
  fileExchangeContract,
  secretStoreContract,
  sqlConnectionContract,
} from '../contracts/storage';
import { clockContract, lifecycleContract } from '../contracts/system';
import { systemVolumeContract, volumeKeysContract } from '../contracts/volume';
import { documentPickerModel } from './models/expo-document-picker';
import { sharingModel } from './models/expo-sharing';
import { speechModel } from './models/expo-speech';
import { recognitionModel } from './models/expo-speech-recognition';
import { pathOf, readableFile } from './support/disk';
import { heard, startHeadless, TIDES } from './support/headless';
import { damageMusic } from './support/music';
import { phone } from './support/phone';
import { volume } from './support/volumeHardware';

const pass = phone.advance;
const browserRecognizer = jest.requireActual('../../src/platform/voice/recognizer.web').recognizer;

describe('AudioOutput', () =>
  audioOutputContract(async () => {
    const { tracks } = await startHeadless();
    damageMusic(TIDES[3].path);
    return {
      output: new LocalOutput({ clock, source: createMusicSource(), covers: createCoverStore() }),
      tracks: [tracks[0], tracks[1]],
      unplayable: tracks[3],
      finish: (command) => command,
      pass,
      heard,
    };
  }));

describe('ports that depend on time', () => {
  beforeEach(phone.stopTime);
  describe('Clock', () => clockContract(clock, pass));
  describe('SpeechRecognizer', () => recognizerContract(recognizer, recognitionModel, pass));
  describe('the browser’s SpeechRecognizer', () =>
    recognizerContract(browserRecognizer, recognitionModel, pass));
  describe('Speaker', () => speakerContract(speaker, speechModel, pass));
  describe.each([false, true])('VolumeKeys, under a modal: %s', (isUnderModal) => {
    beforeEach(() => void (volume.isUnderModal = isUnderModal));
    volumeKeysContract(volumeKeys!, volume, pass);
  });
});

describe('with the screen locked', () => {
  beforeEach(phone.lock);
  describe('Clock', () => clockContract(clock, pass));
  describe('SecretStore', () => secretStoreContract(secrets));
});

describe('Lifecycle', () => lifecycleContract(lifecycle, phone));
describe('SystemVolume', () => systemVolumeContract(systemVolume!));
describe('SqlConnection', () => sqlConnectionContract(openSqlite));
describe('CoverStore', () =>
  coverStoreContract(createCoverStore, async (url) => readableFile(url)!.bytes));

describe('FileExchange', () =>
  fileExchangeContract(fileExchange, {
    willPick: (name, bytes) => documentPickerModel.next.push({ name, bytes }),
    async received() {
      const { url, mimeType } = sharingModel.shared.at(-1)!;
      return { name: pathOf(url).split('/').at(-1)!, mimeType, bytes: readableFile(url)!.bytes };
    },
  }));
