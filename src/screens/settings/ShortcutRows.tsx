import ChevronsUp from 'lucide-react-native/icons/chevrons-up';
import LockKeyhole from 'lucide-react-native/icons/lock-keyhole';
import { useStore } from 'zustand';
import { SwitchRow } from '../../ui/OptionRow';
import { strings } from '../../ui/strings';
import { useApp } from '../appContext';

export function ShortcutRows() {
  const { notices, settings, shortcut } = useApp();
  const on = useStore(settings.store, (values) => shortcut.isOn(values.volumeShortcut));
  const lockedPhoneVoice = useStore(settings.store, (values) => values.lockedPhoneVoice);
  const words = strings.shortcut;
  if (!shortcut.available) return null;

  return (
    <>
      <SwitchRow
        icon={ChevronsUp}
        title={words.title}
        description={shortcut.worksOnLockedPhone ? words.anywhere : words.onScreenOnly}
        value={on}
        onChange={(volumeShortcut) => notices.watch(settings.update({ volumeShortcut }))}
      />
      {on && shortcut.worksOnLockedPhone && (
        <SwitchRow
          icon={LockKeyhole}
          title={words.lockedPhone}
          description={words.lockedPhoneDetail}
          value={lockedPhoneVoice}
          onChange={(wanted) => notices.watch(shortcut.setLockedPhoneVoice(wanted))}
        />
      )}
    </>
  );
}
