import { useNavigation } from '@react-navigation/native';
import { useCallback } from 'react';

export function useOpenProfile() {
    const navigation = useNavigation();
    return useCallback((userId) => navigation.navigate('Member', { userId }), [navigation]);
}
