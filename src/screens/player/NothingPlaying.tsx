import Radio from 'lucide-react-native/icons/radio';
import { Button } from '../../ui/Button';
import { EmptyState } from '../../ui/EmptyState';
import { Screen } from '../../ui/Screen';
import { strings } from '../../ui/strings';
import { useGo } from '../shell/useGo';

export function NothingPlaying() {
  const go = useGo();
  return (
    <Screen title={strings.common.nowPlaying} onBack={go.back}>
      <EmptyState icon={Radio} title={strings.player.nothing}>
        <Button label={strings.browse.openLibrary} onPress={() => go.tab('Library')} />
      </EmptyState>
    </Screen>
  );
}
