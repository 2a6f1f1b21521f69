import type { Analytics } from '../analytics';

export const REQUEST_TIMEOUT_MS = 5_000;

async function postJson(url: string, body: object): Promise<void> {
  const controller = new AbortController();
  const timer = setTimeout(() => controller.abort(), REQUEST_TIMEOUT_MS);
  try {
    await fetch(url, {
      method: 'POST',
      headers: { 'Content-Type': 'application/json' },
      body: JSON.stringify(body),
      // A cookie would let the server link the events of one device.
      credentials: 'omit',
      signal: controller.signal,
    });
  } finally {
    clearTimeout(timer);
  }
}

/** Posts each event once as `{ event, props }` and drops failures. Sends nothing without `url`. */
export function createHttpAnalytics(url: string | undefined): Analytics {
  return {
    track(event, props) {
      if (url) postJson(url, { event, props }).catch(() => undefined);
    },
  };
}
