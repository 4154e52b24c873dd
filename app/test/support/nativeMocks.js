import 'react-native-gesture-handler/jestSetup';
import { timeoutManager } from '@tanstack/react-query';
import { configure } from '@testing-library/react-native';

configure({ asyncUtilTimeout: 20_000 });

// The query cache's day-long garbage collection timers would keep Jest from exiting.
timeoutManager.setTimeoutProvider({
    setTimeout: (callback, delayMs) => setTimeout(callback, delayMs).unref(),
    setInterval: (callback, delayMs) => setInterval(callback, delayMs).unref(),
    clearTimeout,
    clearInterval,
});

jest.mock('@react-native-async-storage/async-storage', () =>
    require('@react-native-async-storage/async-storage/jest/async-storage-mock'),
);
jest.mock('@react-native-community/netinfo', () => require('@react-native-community/netinfo/jest/netinfo-mock'));
jest.mock('react-native-keyboard-controller', () => require('react-native-keyboard-controller/jest'));
jest.mock('react-native-maps', () => require('./reactNativeMapsMock'));
jest.mock('react-native-safe-area-context', () => require('react-native-safe-area-context/jest/mock').default);

jest.mock('@react-native-community/datetimepicker', () => ({
    __esModule: true,
    default: 'DateTimePicker',
    DateTimePickerAndroid: { open: jest.fn() },
}));

jest.mock('expo-crypto', () => ({ randomUUID: require('node:crypto').randomUUID }));

jest.mock('expo-notifications', () => ({
    AndroidImportance: { HIGH: 6 },
    setNotificationHandler: jest.fn(),
    setNotificationChannelAsync: jest.fn(async () => null),
    getPermissionsAsync: jest.fn(async () => ({ granted: false, canAskAgain: true })),
    requestPermissionsAsync: jest.fn(async () => ({ granted: true, canAskAgain: true })),
    scheduleNotificationAsync: jest.fn(async ({ identifier }) => identifier),
    dismissAllNotificationsAsync: jest.fn(async () => {}),
    getLastNotificationResponse: jest.fn(() => null),
    clearLastNotificationResponse: jest.fn(),
    addNotificationResponseReceivedListener: jest.fn(() => ({ remove: jest.fn() })),
}));

jest.mock('expo-constants', () => {
    const actual = jest.requireActual('expo-constants');
    const constants = { executionEnvironment: 'bare', expoConfig: require('../../app.config') };
    return { ...actual, __esModule: true, default: constants };
});

// There is no layout engine here, and FlashList renders no rows into a list of zero height.
jest.mock('@shopify/flash-list/dist/recyclerview/utils/measureLayout', () => {
    const measureList = () => ({ x: 0, y: 0, width: 390, height: 844 });
    return {
        ...jest.requireActual('@shopify/flash-list/dist/recyclerview/utils/measureLayout'),
        measureParentSize: measureList,
        measureFirstChildLayout: measureList,
        measureItemLayout: () => ({ x: 0, y: 0, width: 390, height: 100 }),
    };
});
