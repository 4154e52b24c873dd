import Constants, { ExecutionEnvironment } from 'expo-constants';
import { Platform } from 'react-native';
import { SCHEMATIC_PROVIDER } from '../../../components/map/SchematicCanvas';
import { NativeCanvas } from './NativeCanvas';

const NATIVE_PROVIDER = { Canvas: NativeCanvas, hasBasemap: true, attribution: null };

/** Google Maps crashes an Android build that has no API key. Expo Go has its own key, and iOS needs none. */
export const hasMapLibrary =
    Platform.OS === 'ios' ||
    Constants.executionEnvironment === ExecutionEnvironment.StoreClient ||
    Constants.expoConfig.extra.hasGoogleMapsKey;

export const MapProvider = ({ children }) => children(hasMapLibrary ? NATIVE_PROVIDER : SCHEMATIC_PROVIDER);
