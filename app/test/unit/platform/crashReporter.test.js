const MEMBER_TEXT = 'Meet me\n    at 12 Acacia Road';

const mockRecordError = jest.fn();
const crashlyticsHandler = jest.fn();
let globalHandler = crashlyticsHandler;

jest.mock('expo-constants', () => ({ expoConfig: { extra: { hasFirebase: true } } }));
jest.mock('@react-native-firebase/crashlytics', () => ({ getCrashlytics: () => ({}), recordError: mockRecordError }));
global.ErrorUtils = {
    getGlobalHandler: () => globalHandler,
    setGlobalHandler(handler) {
        globalHandler = handler;
    },
};

const { crashReporter } = require('../../../src/platform/phone/crashReporter');

function getRecordedError(thrownValue) {
    crashReporter.reportError(thrownValue);
    return mockRecordError.mock.lastCall[1];
}

const serializeError = (error) => JSON.stringify(error, Object.getOwnPropertyNames(error));

test("a report holds nothing of an error's message, cause or properties", () => {
    const error = Object.assign(new Error(MEMBER_TEXT, { cause: MEMBER_TEXT }), { body: MEMBER_TEXT });

    expect(serializeError(getRecordedError(error))).not.toContain('Acacia');
});

test("a report keeps the error's type and stack frames", () => {
    const createParseError = () => new SyntaxError(MEMBER_TEXT);

    expect(getRecordedError(createParseError()).stack).toMatch(/^SyntaxError\n +at createParseError/);
});

test('a thrown string is reported by its type', () => {
    expect(getRecordedError(MEMBER_TEXT).message).toBe('Thrown value of type string');
});

test("an uncaught error reaches Crashlytics' handler without its message", () => {
    globalHandler(new TypeError(MEMBER_TEXT), true);

    const [error, isFatal] = crashlyticsHandler.mock.lastCall;
    expect(serializeError(error)).not.toContain('Acacia');
    expect(isFatal).toBe(true);
});
