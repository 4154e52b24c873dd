import { useNavigation } from '@react-navigation/native';

/** Returns a function that opens the detail screen of a map item. */
export function useOpenMapItem() {
    const navigation = useNavigation();
    return ({ kind, id }) =>
        kind === 'group'
            ? navigation.navigate('Group', { groupId: id })
            : navigation.navigate('Event', { eventId: id });
}
