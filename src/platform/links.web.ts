import type { Subscribe } from '../core/emitter';

/** The URL scheme belongs to the phone apps. */
export const onLink: Subscribe<string> = () => () => undefined;
