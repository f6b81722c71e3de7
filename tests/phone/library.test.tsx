import { act, fireEvent, screen } from '@testing-library/react-native';
import { Platform } from 'react-native';
import { launch } from './support/launch';
import { PHONE_SONGS, putMusic } from './support/music';

const press = async (role: 'button' | 'tab', name: string | RegExp) =>
  fireEvent.press(await screen.findByRole(role, { name }));
const songRows = () => screen.queryAllByLabelText(/^More for /);

test('acceptance 2: of 12 files, the 11 of 30 s or more are listed and grouped', async () => {
  const short = { path: 'Sound Check.mp3', title: 'Sound Check', artist: 'Roadie', seconds: 20 };
  const songs = PHONE_SONGS.filter(({ album }) => album === 'Tides' || album === 'Night Bus');
  putMusic([...songs, short], { granted: false });
  const app = await launch();
  await act(() => app.settings.update({ onboarded: true }));

  await press('tab', 'Library');
  // iOS needs no permission for the app's own folder.
  if (Platform.OS === 'android') await act(() => app.scanner.requestAccess());
  await screen.findByText('Walk by the Sea');
  expect(songRows()).toHaveLength(11);
  expect(screen.queryByText('Sound Check')).toBeNull();

  await press('tab', 'Artists');
  await screen.findByRole('button', { name: /^Neon Orchard.*3 songs/ });
  screen.getByRole('button', { name: /^The Paper Lanterns.*8 songs/ });
  expect(screen.queryByText('Roadie')).toBeNull();

  await press('tab', 'Albums');
  await screen.findByRole('button', { name: /^Night Bus,/ });
  await press('button', /^Tides,/);
  await screen.findByText('Harbor Lights');
  expect(songRows()).toHaveLength(8);
});
