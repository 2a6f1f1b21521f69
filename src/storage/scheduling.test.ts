import { forEachInTimeSlices } from './scheduling';

const ITEMS = ['a', 'b', 'c', 'd'];

/** Takes 30 ms of fake time, so that two calls exhaust a time slice. */
const visitSlowly = jest.fn(() => jest.setSystemTime(Date.now() + 30));

beforeEach(() => {
  jest.useFakeTimers();
  visitSlowly.mockClear();
});
afterEach(() => jest.useRealTimers());

it('visits every item in order', async () => {
  await Promise.all([forEachInTimeSlices(ITEMS, visitSlowly), jest.runAllTimersAsync()]);
  expect(visitSlowly.mock.calls).toEqual(ITEMS.map((item, index) => [item, index]));
});

it('reports progress after each time slice and at the end', async () => {
  const onProgress = jest.fn();
  await Promise.all([
    forEachInTimeSlices([...ITEMS, 'e'], visitSlowly, onProgress),
    jest.runAllTimersAsync(),
  ]);
  expect(onProgress.mock.calls.flat()).toEqual([0.4, 0.8, 1]);
});

it('lets a timer run between time slices', async () => {
  let visitCountAtTimer = 0;
  setTimeout(() => {
    visitCountAtTimer = visitSlowly.mock.calls.length;
  }, 0);
  await Promise.all([forEachInTimeSlices(ITEMS, visitSlowly), jest.runAllTimersAsync()]);
  expect(visitCountAtTimer).toBe(2);
});
