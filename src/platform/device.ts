import { setStringAsync } from 'expo-clipboard';
import { activateKeepAwakeAsync, deactivateKeepAwake } from 'expo-keep-awake';
import { Linking, Platform } from 'react-native';
import type { Device } from '../core/device';
import { lifecycle } from './lifecycle';

const platform = Platform.OS === 'android' || Platform.OS === 'ios' ? Platform.OS : 'web';

export const device: Device = {
  platform,
  async openSystemSettings() {
    if (platform !== 'web') await Linking.openSettings();
  },
  openUrl: (url) => Linking.openURL(url),
  async copyText(text) {
    await setStringAsync(text);
  },
  keepScreenOn() {
    // A browser may refuse, as on low battery; the screen then dims as usual.
    const activate = () => activateKeepAwakeAsync().catch(() => undefined);
    let active = activate();
    // A browser also drops the lock whenever the page is hidden.
    const stopWatching = lifecycle.onVisibilityChange((visible) => {
      if (visible) active = activate();
    });
    return () => {
      stopWatching();
      active.then(() => deactivateKeepAwake()).catch(() => undefined);
    };
  },
};
