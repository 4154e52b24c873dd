import { format } from 'node:util';

// React's development build captures a stack for each element, which is slow at Jest's limit of 100 frames.
Error.stackTraceLimit = 8;

let consoleMessages;

beforeEach(() => {
    // Responses and socket frames from the real server arrive outside any `act` scope, as they do on a phone.
    globalThis.IS_REACT_ACT_ENVIRONMENT = false;

    consoleMessages = [];
    for (const method of ['error', 'warn']) {
        jest.spyOn(console, method).mockImplementation((...args) => consoleMessages.push(format(...args)));
    }
});

// React reports faults such as duplicate keys only on the console.
afterEach(() => expect(consoleMessages).toEqual([]));
