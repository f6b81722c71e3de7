import { screen } from '@testing-library/react-native';
import { pass } from './support/launch';
import { launchWithMusic, playHarborLights, press } from './support/steps';

function childrenOf(fiber) {
  const children = [];
  for (let child = fiber.child; child; child = child.sibling) children.push(child);
  return children;
}

function currentTree() {
  let fiber = screen.root!.unstable_fiber!;
  while (fiber.return) fiber = fiber.return;
  return fiber.stateNode.current;
}

/** A component that is drawn again gets new props or a new list of hooks. */
const marksOf = (fiber) =>
  typeof fiber.type === 'string' || !fiber.type ? [] : [fiber.memoizedProps, fiber.memoizedState];
const allMarks = (fiber) => [...marksOf(fiber), ...childrenOf(fiber).flatMap(allMarks)];

/** The names of the outermost components that `action` has drawn again. */
async function redrawnBy(action) {
  const before = new Set(allMarks(currentTree()));
  await action();
  const outermost = (fiber) =>
    marksOf(fiber).every((mark) => before.has(mark))
      ? childrenOf(fiber).flatMap(outermost)
      : [fiber.type.name];
  return outermost(currentTree()).sort();
}

test('a position tick redraws only the progress displays, also when it is saved', async () => {
  await launchWithMusic();
  await playHarborLights();
  await press('button', /^Open player/);
  await screen.findByRole('button', { name: 'Close player' });
  // Past the moment at which the song enters the history.
  await pass(12_000);
  await pass(1000);

  for (let second = 0; second < 6; second++) {
    expect(await redrawnBy(() => pass(1000))).toEqual(['Position', 'ProgressLine', 'SeekBar']);
  }
});
