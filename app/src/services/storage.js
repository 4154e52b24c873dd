import AsyncStorage from '@react-native-async-storage/async-storage';

const createStorage = (prefix) => ({
    /** Resolves to the stored value, or null. */
    load: async (key) => JSON.parse(await AsyncStorage.getItem(prefix + key)),
    save: (key, value) => AsyncStorage.setItem(prefix + key, JSON.stringify(value)),
    remove: (key) => AsyncStorage.removeItem(prefix + key),
    async clear() {
        const keys = await AsyncStorage.getAllKeys();
        await Promise.all(keys.filter((key) => key.startsWith(prefix)).map((key) => AsyncStorage.removeItem(key)));
    },
});

/** JSON values that belong to the signed-in member. Sign-out clears them. */
export const memberStorage = createStorage('member.');

/** JSON values that outlive a session, such as the theme. */
export const deviceStorage = createStorage('device.');
