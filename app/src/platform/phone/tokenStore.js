import { deleteItemAsync, getItemAsync, setItemAsync } from 'expo-secure-store';
import { deviceStorage } from '../../services/storage';

const TOKEN_KEY = 'session_token';
const INSTALL_MARKER_KEY = 'hasLaunched';

export const tokenStore = {
    async load() {
        // The iOS keychain survives an uninstall and AsyncStorage does not, which identifies a fresh install.
        if (!(await deviceStorage.load(INSTALL_MARKER_KEY))) {
            await deleteItemAsync(TOKEN_KEY);
            await deviceStorage.save(INSTALL_MARKER_KEY, true);
        }
        return getItemAsync(TOKEN_KEY);
    },
    save: (token) => setItemAsync(TOKEN_KEY, token),
    clear: () => deleteItemAsync(TOKEN_KEY),
};
