import type { Subscribe } from './emitter';

/** Whether the app is on screen. */
export interface Lifecycle {
  isVisible(): boolean;
  onVisibilityChange: Subscribe<boolean>;
}
