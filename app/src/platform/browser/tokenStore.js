import { deviceStorage } from '../../services/storage';

const TOKEN_KEY = 'sessionToken';

export const tokenStore = {
    load: () => deviceStorage.load(TOKEN_KEY),
    save: (token) => deviceStorage.save(TOKEN_KEY, token),
    clear: () => deviceStorage.remove(TOKEN_KEY),
};
