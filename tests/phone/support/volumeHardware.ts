import { Platform } from 'react-native';
import { Emitter } from '../../../src/core/emitter';
import { onReset, phone } from './phone';

const initial = () => ({ maxStep: Platform.OS === 'ios' ? 16 : 15, step: 6, isUnderModal: false });

export const levelChanges = new Emitter<{ previous: number; value: number }>();
export const keyEvents = new Emitter<{ down: boolean; repeatCount: number; downTimeMs: number }>();

let downTimeMs = 0;

function keyDown(repeatCount: number) {
  if (repeatCount === 0) downTimeMs = performance.now();
  // An app gets key events only on screen, and a modal passes on only the release
  // (react-native, ReactModalHostView.kt:307-331).
  if (!phone.isLocked() && !volume.isUnderModal)
    keyEvents.emit({ down: true, repeatCount, downTimeMs });
  volume.set(Math.floor(volume.step) + 1);
}

function keyUp() {
  if (!phone.isLocked()) keyEvents.emit({ down: false, repeatCount: 0, downTimeMs });
}

/** The phone's media volume and its Volume Up button. */
export const volume = {
  ...initial(),
  set(step: number) {
    const previous = volume.step;
    volume.step = Math.max(0, Math.min(volume.maxStep, step));
    // Nothing is announced at the maximum.
    if (volume.step !== previous) levelChanges.emit({ previous, value: volume.step });
  },
  async press() {
    keyDown(0);
    await phone.advance(50);
    keyUp();
  },
  async doublePress() {
    await volume.press();
    await phone.advance(100);
    await volume.press();
    await phone.advance(700);
  },
  async hold() {
    keyDown(0);
    await phone.advance(400);
    for (let repeatCount = 1; repeatCount < 6; repeatCount++) {
      keyDown(repeatCount);
      await phone.advance(50);
    }
    keyUp();
    await phone.advance(700);
  },
};

onReset(() => Object.assign(volume, initial()));
