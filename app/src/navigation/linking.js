import { createURL } from 'expo-linking';
import { TAB_ROUTES } from './routes';

const mapPathsByName = (routes) => Object.fromEntries(routes.map(({ name, path }) => [name, path]));

/** Maps URLs under /app to `routes`. With `hasHome`, a deep link opens above the tabs, so Back leads to them. */
export function createLinking(apiUrl, routes, hasHome) {
    const homeScreens = hasHome ? { Home: { screens: mapPathsByName(TAB_ROUTES) } } : {};
    return {
        prefixes: [createURL('/'), apiUrl],
        config: {
            path: 'app',
            initialRouteName: hasHome ? 'Home' : routes[0].name,
            screens: { ...homeScreens, ...mapPathsByName(routes) },
        },
    };
}
