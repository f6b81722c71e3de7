import { showToast, toastStore } from './toasts';

const undo = { label: 'Undo', onPress() {} };
const shown = () => toastStore.getState().toasts.map(({ text }) => text);

beforeEach(() => toastStore.setState({ toasts: [] }));

test('a plain message does not take away the chance to undo', () => {
  showToast({ text: 'Queue replaced', action: undo });
  showToast({ text: 'Skipped a song' });
  showToast({ text: 'Skipped another' });
  expect(shown()).toEqual(['Queue replaced', 'Skipped another']);
});

test('only the newest change offers its undo', () => {
  showToast({ text: 'Removed one', action: undo });
  showToast({ text: 'Removed two', action: undo });
  expect(shown()).toEqual(['Removed two']);
});
