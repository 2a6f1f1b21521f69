import { format } from 'node:util';

let messages: string[] = [];

/** Fails each test that logs an error or a warning without `consumeConsoleMessages`. */
export function failOnConsoleOutput(): void {
  const recordMessage = (...parts: unknown[]): void => void messages.push(format(...parts));

  beforeEach(() => {
    jest.spyOn(console, 'error').mockImplementation(recordMessage);
    jest.spyOn(console, 'warn').mockImplementation(recordMessage);
  });

  afterEach(() => {
    const unexpectedMessages = messages.splice(0);
    if (unexpectedMessages.length > 0) {
      throw new Error(`Unexpected console output:\n${unexpectedMessages.join('\n')}`);
    }
  });
}

/** Marks the messages logged so far that contain `expectedText` as expected. */
export function consumeConsoleMessages(expectedText: string): void {
  messages = messages.filter((message) => !message.includes(expectedText));
}
