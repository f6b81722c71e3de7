import { act, screen, waitFor } from '@testing-library/react-native';
import { Linking } from 'react-native';
import { disk } from './support/disk';
import { TIDES } from './support/headless';
import { forceQuit, launch } from './support/launch';
import { putMusic } from './support/music';
import { phone } from './support/phone';
import { press } from './support/steps';

async function onboard(answer: boolean) {
  putMusic(TIDES, { granted: false });
  disk.audioPermission.answer = answer;
  await launch();
  await press('button', 'Allow access to music');
  await press('button', 'Allow the microphone');
}

async function changeInSystemSettings(granted: boolean) {
  await act(() => phone.lock());
  disk.audioPermission.granted = granted;
  await act(() => phone.unlock());
}

test('granted: the scan runs, Home follows, and onboarding never returns', async () => {
  await onboard(true);
  await screen.findByText('8 songs to play');
  expect(screen.queryByText('Grant access')).toBeNull();

  await forceQuit();
  await launch();
  await screen.findByText('8 songs to play');
  expect(disk.audioPermission.prompts).toBe(1);
});

test('denied: every tab shows the banner, and a grant in system settings is noticed', async () => {
  const openSettings = jest.spyOn(Linking, 'openSettings').mockResolvedValue();
  await onboard(false);
  for (const tab of ['Search', 'Library', 'Home']) {
    await press('tab', tab);
    await screen.findByRole('button', { name: 'Grant access' });
  }
  await press('button', 'Grant access');
  await waitFor(() => expect(openSettings).toHaveBeenCalledTimes(1));

  await changeInSystemSettings(true);
  await screen.findByText('8 songs to play');
  expect(screen.queryByText('Grant access')).toBeNull();
});

test('taken away later: the banner returns and no song is lost', async () => {
  await onboard(true);
  await screen.findByText('8 songs to play');
  await changeInSystemSettings(false);
  await screen.findByText('Grant access');
  screen.getByText('8 songs to play');
});
