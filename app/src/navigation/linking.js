import { getStateFromPath } from '@react-navigation/native';
import { findLinkedInviteCode } from '@sevenish/core/invites/codes';
import { createURL } from 'expo-linking';
import { MEMBER_ROUTES, TAB_ROUTES } from './routes';

const mapPathsByName = (routes) => Object.fromEntries(routes.map(({ name, path }) => [name, path]));

/** Maps paths under /app to `routes`. With `hasHome`, a deep link opens above the tabs, so Back leads to them. */
function createPathConfig(routes, hasHome) {
    const homeScreens = hasHome ? { Home: { screens: mapPathsByName(TAB_ROUTES) } } : {};
    return {
        path: 'app',
        initialRouteName: hasHome ? 'Home' : routes[0].name,
        screens: { ...homeScreens, ...mapPathsByName(routes) },
    };
}

/** A universal link or app link carries the landing page's path, /i/<code>, which opens the Invite screen. */
function getStateFromLinkPath(path, config) {
    const inviteCode = findLinkedInviteCode(`/${path}`);
    return getStateFromPath(inviteCode ? `/app/invites/${inviteCode}` : path, config);
}

export function createLinking({ apiUrl, routes, hasHome, isLaunchUrlHandled }) {
    const linking = {
        prefixes: [createURL('/'), apiUrl],
        config: createPathConfig(routes, hasHome),
        getStateFromPath: getStateFromLinkPath,
    };
    return isLaunchUrlHandled ? { ...linking, getInitialURL: () => null } : linking;
}

/** Returns the path in `url`, from "/app/" on, if it belongs to a member's screen, and otherwise null. */
export function findMemberPath(url) {
    const path = url.match(/\/app\/[^#]+/)?.[0];
    return path && getStateFromPath(path, createPathConfig(MEMBER_ROUTES, true)) ? path : null;
}
