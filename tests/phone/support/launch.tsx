import { act, render, screen } from '@testing-library/react-native';
import { launchApp } from '../../../src/App';
import { phone } from './phone';

/** Starts the whole app as the phone would, and gives its core for set-up and checks. */
export async function launch() {
  const { Root, started } = launchApp();
  const app = await started;
  await render(<Root />);
  return app;
}

export async function forceQuit() {
  await screen.unmount();
  phone.killProcess();
}

/** Lets time pass with the screens mounted. */
export const pass = (ms: number) => act(() => phone.advance(ms));
