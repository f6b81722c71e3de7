import { Screen } from '../../ui/Screen';
import { strings } from '../../ui/strings';

export function LibraryScreen() {
  return <Screen title={strings.pages.Library}>{null}</Screen>;
}
