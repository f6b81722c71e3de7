import { cleanup, configure } from '@testing-library/react-native';
import { switchPhoneOff, switchPhoneOn } from './support/phone';

configure({ asyncUtilTimeout: 15_000 });

beforeEach(switchPhoneOn);

afterEach(async () => {
  await cleanup();
  switchPhoneOff();
});
