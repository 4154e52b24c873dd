import { useNavigation } from '@react-navigation/native';

/** Returns `openScreen(routeName, params)` for the screens of one tournament. */
export function useOpenTournamentScreen({ eventId }) {
    const navigation = useNavigation();
    return (routeName, params) => navigation.navigate(routeName, { eventId, ...params });
}
