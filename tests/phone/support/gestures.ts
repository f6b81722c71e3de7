import { act, fireEvent, screen } from '@testing-library/react-native';
import {
  createGestureController,
  getByGestureTestId,
} from 'react-native-gesture-handler/jest-utils';
import { size } from '../../../src/ui/tokens';
import { pass } from './launch';

const grips = () => screen.getAllByLabelText(/^Move /);

const around = (view, handler: string) =>
  view.props[handler] ? view : around(view.parent, handler);

/** The titles in the playlist or queue that is open, from the top. */
export const order = () =>
  grips().map(({ props }) => (props['aria-label'] ?? props.accessibilityLabel).slice(5));

/** Drags a grip by a number of rows and `slip` points more, and waits for the row to settle. */
export async function dragRow(title: string, rows: number, slip = 5) {
  const grip = await screen.findByLabelText(`Move ${title}`);
  // Nothing is laid out under jest, so each row is told where it lies.
  for (const [index, each] of grips().entries()) {
    const layout = { x: 0, y: index * size.row, width: 390, height: size.row };
    await fireEvent(around(each, 'onLayout'), 'layout', { nativeEvent: { layout } });
  }
  const finger = createGestureController(getByGestureTestId('reorder'));
  const step = async (move: () => void) => {
    await act(move);
    await pass(20);
  };

  await step(() => finger.begin({ y: 400, translationY: 0 }));
  await fireEvent(around(grip, 'onTouchStart'), 'touchStart');
  await step(() => finger.activate({ translationY: 0 }));
  const steps = Math.abs(rows) * 4;
  for (let done = 0; done <= steps; done++) {
    await step(() => finger.update({ translationY: ((rows * size.row + slip) * done) / steps }));
  }
  await step(() => finger.end());
  await pass(600);
}

/** Swipes a view, or the nearest one around it that follows a finger. */
export async function swipe(inside, { x = 0, y = 0 }) {
  const view = around(inside, 'onStartShouldSetResponderCapture');
  const at = (pageX: number, pageY: number) => ({ nativeEvent: { pageX, pageY } });
  await act(() => {
    view.props.onStartShouldSetResponderCapture(at(200, 200));
    if (view.props.onMoveShouldSetResponderCapture(at(200 + x, 200 + y))) {
      view.props.onResponderRelease(at(200 + x, 200 + y));
    }
  });
}
