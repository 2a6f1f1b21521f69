import { act, screen } from '@testing-library/react-native';

import type { Element } from './queries';

const LAYOUT_EVENT = { nativeEvent: { layout: { x: 0, y: 0, width: 390, height: 400 } } };

const reportedViews = new WeakSet<Element>();

/**
 * Calls `onLayout` once on each new native view. Jest has no layout engine, and a bottom sheet
 * neither opens nor closes until its container, handle and content have a size.
 */
export function reportLayouts(): void {
  const newViews = screen.UNSAFE_root.findAll(
    (view) => typeof view.type === 'string' && view.props.onLayout && !reportedViews.has(view),
  );
  act(() => {
    for (const view of newViews) {
      reportedViews.add(view);
      view.props.onLayout(LAYOUT_EVENT);
    }
  });
}
