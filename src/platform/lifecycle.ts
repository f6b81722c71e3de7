import { AppState } from 'react-native';
import type { Lifecycle } from '../core/lifecycle';

// iOS is "inactive" under a permission prompt or Control Centre, with the app still on screen.
const isVisible = () => AppState.currentState !== 'background';

export const lifecycle: Lifecycle = {
  isVisible,
  onVisibilityChange(listener) {
    let wasVisible = isVisible();
    const subscription = AppState.addEventListener('change', (state) => {
      if (wasVisible === (state !== 'background')) return;
      wasVisible = !wasVisible;
      listener(wasVisible);
    });
    return () => subscription.remove();
  },
};
