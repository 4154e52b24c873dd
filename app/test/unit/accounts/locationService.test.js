import { snapToHomeCell } from '@sevenish/core/places/homeCell';
import { getCurrentPositionAsync, requestForegroundPermissionsAsync } from 'expo-location';
import { api } from '../../../src/services/api';
import { locateHome } from '../../../src/services/locationService';

jest.mock('expo-location', () => ({
    Accuracy: {},
    requestForegroundPermissionsAsync: jest.fn(),
    getLastKnownPositionAsync: async () => null,
    getCurrentPositionAsync: jest.fn(),
}));
jest.mock('../../../src/services/api', () => ({ api: { get: jest.fn() } }));

beforeEach(() => {
    requestForegroundPermissionsAsync.mockResolvedValue({ granted: true });
    getCurrentPositionAsync.mockResolvedValue({ coords: { latitude: 51.4545, longitude: -2.5879 } });
    api.get.mockResolvedValue({ name: 'Bristol' });
});

test("the device's position is snapped to its cell on the device", async () => {
    const homePoint = snapToHomeCell({ lat: 51.4545, lng: -2.5879 });
    await expect(locateHome()).resolves.toEqual({ homePoint, cityLabel: 'Bristol' });
});

test('a refused permission points to the city search', async () => {
    requestForegroundPermissionsAsync.mockResolvedValue({ granted: false });
    await expect(locateHome()).rejects.toThrow('Location is off for Sevenish. Search for your city instead.');
});

test('an unavailable position points to the city search', async () => {
    getCurrentPositionAsync.mockRejectedValue(new Error('Location services are disabled'));
    await expect(locateHome()).rejects.toThrow("We couldn't find your location. Search for your city instead.");
});
