import { fireEvent, screen } from '@testing-library/react-native';

import { typeText, waitForTransitions } from '../support/actions';
import { isTapToCloseEnabled, swipeRowLeft } from '../support/gestures';
import { getButton, queryHeading } from '../support/queries';
import { renderApp } from '../support/renderApp';
import { buildHistory } from '../support/storedData';

it('keeps a row pressable after the list recycles it while swiped open', async () => {
  const histories = ['Anna', 'Bert'].flatMap((name) =>
    Array.from({ length: 30 }, (_, index) =>
      buildHistory({ id: `${name}-${index}`, label: `${name} ${index}` }, []),
    ),
  );
  await renderApp({ url: '/follow-up', histories });
  await swipeRowLeft(/^Anna 0 /);

  typeText('Search', 'Bert');
  await waitForTransitions();

  const rowNames = screen
    .getAllByRole('button', { name: /^Bert/ })
    .map(({ props }) => props.accessibilityLabel);
  expect(rowNames.filter(isTapToCloseEnabled)).toEqual([]);
});

it('offers deletion to screen readers without a swipe', async () => {
  await renderApp({ url: '/follow-up', histories: [buildHistory({}, [])] });

  fireEvent(getButton(/^Patient A/), 'accessibilityAction', {
    nativeEvent: { actionName: 'delete' },
  });

  expect(queryHeading('Delete Patient A?')).toBeOnTheScreen();
});
