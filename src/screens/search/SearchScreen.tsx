import { Screen } from '../../ui/Screen';
import { strings } from '../../ui/strings';

export function SearchScreen() {
  return <Screen title={strings.pages.Search}>{null}</Screen>;
}
