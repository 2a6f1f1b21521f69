import { act, fireEvent, screen } from '@testing-library/react-native';
import { State } from 'react-native-gesture-handler';
import { fireGestureHandler, getByGestureTestId } from 'react-native-gesture-handler/jest-utils';

import { waitForTransitions } from './actions';
import { getButton, type Element, type Name } from './queries';

interface Position {
  x: number;
  y: number;
}

function findPanAncestor(element: Element | null): Element {
  if (!element) throw new Error('No ancestor of the row has a pan gesture.');
  const isPanDetector = element.props.gesture?.handlerName === 'PanGestureHandler';
  return isPanDetector ? element : findPanAncestor(element.parent);
}

export async function swipeRowLeft(name: Name): Promise<void> {
  const drag = { translationX: -300, velocityX: -500 };
  act(() =>
    fireGestureHandler(findPanAncestor(getButton(name)).props.gesture, [
      { state: State.BEGAN },
      { state: State.ACTIVE, ...drag },
      drag,
      { state: State.END, ...drag },
    ]),
  );
  await waitForTransitions();
}

export function tapGraph(position: Position): void {
  act(() =>
    fireGestureHandler(getByGestureTestId('graph-tap'), [
      { state: State.BEGAN, ...position },
      { state: State.ACTIVE, ...position },
      { state: State.END, ...position },
    ]),
  );
}

export function dragGraph(start: Position, end: Position): void {
  act(() =>
    fireGestureHandler(getByGestureTestId('graph-drag'), [
      { state: State.BEGAN, ...start },
      { state: State.ACTIVE, ...start },
      end,
      { state: State.END, ...end },
    ]),
  );
}

/** A screen reader's swipe up or down on the graph. */
export function adjustGraph(actionName: 'increment' | 'decrement'): void {
  fireEvent(screen.getByRole('slider'), 'accessibilityAction', { nativeEvent: { actionName } });
}
