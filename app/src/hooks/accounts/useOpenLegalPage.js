import { Linking } from 'react-native';
import { usePlatform } from '../../contexts/PlatformContext';

/** Returns a function that opens "terms", "privacy", "child-safety" or "contact" in the browser. */
export function useOpenLegalPage() {
    const { apiUrl } = usePlatform();
    return (pageName) => Linking.openURL(`${apiUrl}/legal/${pageName}`);
}
