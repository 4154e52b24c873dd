import { Accuracy, getCurrentPositionAsync, requestForegroundPermissionsAsync } from 'expo-location';

export async function requestLocationPermission() {
    const { granted } = await requestForegroundPermissionsAsync();
    if (!granted) {
        throw new Error('Allow Sevenish to use your location in your settings, then try again.');
    }
}

export async function getPrecisePoint() {
    // Without maximumAge, a browser returns its first position for ever.
    const { coords } = await getCurrentPositionAsync({ accuracy: Accuracy.High, maximumAge: 0 });
    return { lat: coords.latitude, lng: coords.longitude };
}
