import { createHttpAnalytics, REQUEST_TIMEOUT_MS } from './httpAnalytics';

const ANALYTICS_URL = 'https://analytics.invalid/events';

const fetchMock = jest.spyOn(globalThis, 'fetch');

function getRequestInit(): RequestInit | undefined {
  return fetchMock.mock.calls[0]?.[1];
}

beforeEach(() => {
  jest.useFakeTimers();
  fetchMock.mockReset().mockResolvedValue(new Response(null, { status: 204 }));
});

afterEach(() => {
  jest.useRealTimers();
});

it('posts the event and its props as JSON', () => {
  createHttpAnalytics(ANALYTICS_URL).track('saved', { module: 'mdrd' });

  expect(fetchMock).toHaveBeenCalledWith(
    ANALYTICS_URL,
    expect.objectContaining({
      method: 'POST',
      headers: { 'Content-Type': 'application/json' },
      body: '{"event":"saved","props":{"module":"mdrd"}}',
    }),
  );
});

it('sends no cookies', () => {
  createHttpAnalytics(ANALYTICS_URL).track('shared', { kind: 'graph' });

  expect(getRequestInit()?.credentials).toBe('omit');
});

it.each([undefined, ''])('sends nothing when the URL is %p', (url) => {
  createHttpAnalytics(url).track('shared', { kind: 'graph' });

  expect(fetchMock).not.toHaveBeenCalled();
});

it('aborts a request at the timeout', () => {
  fetchMock.mockReturnValue(new Promise(() => undefined));
  createHttpAnalytics(ANALYTICS_URL).track('shared', { kind: 'graph' });

  jest.advanceTimersByTime(REQUEST_TIMEOUT_MS - 1);
  expect(getRequestInit()?.signal?.aborted).toBe(false);
  jest.advanceTimersByTime(1);
  expect(getRequestInit()?.signal?.aborted).toBe(true);
});

it.each([
  ['a network error', () => Promise.reject(new TypeError('Network request failed'))],
  ['a server error', () => Promise.resolve(new Response(null, { status: 503 }))],
])('drops the event after %s, without a retry', async (_description, respond) => {
  fetchMock.mockImplementation(respond);
  createHttpAnalytics(ANALYTICS_URL).track('shared', { kind: 'graph' });

  await jest.runAllTimersAsync();

  expect(fetchMock).toHaveBeenCalledTimes(1);
});
