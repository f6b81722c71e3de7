import { Screen } from '../../ui/Screen';
import { strings } from '../../ui/strings';

export function HomeScreen() {
  return <Screen title={strings.pages.Home}>{null}</Screen>;
}
