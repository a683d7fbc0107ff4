import { format } from 'node:util';

let messages = [];

/** Records console warnings and errors in place of printing them. */
export function recordConsoleMessages() {
  const recordMessage = (...args) => messages.push(format(...args));
  jest.spyOn(console, 'warn').mockImplementation(recordMessage);
  jest.spyOn(console, 'error').mockImplementation(recordMessage);
}

/** Returns and forgets the recorded messages. A message that no test takes fails its test. */
export function takeConsoleMessages() {
  const takenMessages = messages;
  messages = [];
  return takenMessages;
}
