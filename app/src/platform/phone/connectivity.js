import { addEventListener, configure } from '@react-native-community/netinfo';
import { api } from '../../services/api';

export function watchConnectivity(onChange) {
    // NetInfo's default probe calls Google and expects status 204.
    configure({
        reachabilityUrl: api.getUri({ url: '/health' }),
        reachabilityTest: async (response) => response.status === 200,
        useNativeReachability: false,
    });
    // Both fields are null until NetInfo has a result, which must not read as offline.
    return addEventListener((state) => onChange(state.isConnected !== false && state.isInternetReachable !== false));
}
