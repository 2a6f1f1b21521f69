import { act, fireEvent, screen } from '@testing-library/react-native';
import { State, type GestureType } from 'react-native-gesture-handler';
import { fireGestureHandler, getByGestureTestId } from 'react-native-gesture-handler/jest-utils';

import { waitForTransitions } from './actions';
import { getButton, type Element, type Name } from './queries';

interface Position {
  x: number;
  y: number;
}

function findRowGesture(element: Element | null, handlerName: string): GestureType {
  if (!element) throw new Error(`No ancestor of the row has a ${handlerName}.`);
  const { gesture } = element.props;
  return gesture?.handlerName === handlerName
    ? gesture
    : findRowGesture(element.parent, handlerName);
}

/** While enabled, the tap-to-close gesture cancels a press on the row. */
export function isTapToCloseEnabled(name: Name): boolean {
  return findRowGesture(getButton(name), 'TapGestureHandler').config.enabled === true;
}

export async function swipeRowLeft(name: Name): Promise<void> {
  const drag = { translationX: -300, velocityX: -500 };
  act(() =>
    fireGestureHandler(findRowGesture(getButton(name), 'PanGestureHandler'), [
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
  fireEvent(screen.getByRole('adjustable'), 'accessibilityAction', { nativeEvent: { actionName } });
}
