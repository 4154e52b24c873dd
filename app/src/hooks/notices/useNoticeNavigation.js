import {
    findFocusedRoute,
    getStateFromPath,
    LinkingContext,
    NavigationContainerRefContext,
    StackActions,
} from '@react-navigation/native';
import { useContext } from 'react';
import { markNoticeRead, NOTICES_PATH } from '../../services/noticeService';
import { skipErrorToast } from '../../utils/toasts';
import { useApiMutation } from '../useApiMutation';

/** Returns `{ name, params, isTab }`, or null for a `path` that this version of the app has no screen for. */
function resolvePath(path, linkingConfig) {
    const state = path && getStateFromPath(`/${linkingConfig.path}/${path}`, linkingConfig);
    if (!state) {
        return null;
    }
    const { name, params = {} } = findFocusedRoute(state);
    return { name, params, isTab: state.routes.every((route) => route.name === 'Home') };
}

const matchesRoute = (target, route) =>
    target.name === route?.name && Object.entries(target.params).every(([key, value]) => route.params?.[key] === value);

export function useNoticeNavigation() {
    const navigation = useContext(NavigationContainerRefContext);
    const linkingConfig = useContext(LinkingContext).options.config;
    // On failure the notice stays unread, which needs no toast over the screen that it opened.
    const markRead = useApiMutation(markNoticeRead, { invalidates: [NOTICES_PATH], onError: skipErrorToast });

    function isPathFocused(path) {
        const target = resolvePath(path, linkingConfig);
        return target !== null && matchesRoute(target, navigation.getCurrentRoute());
    }

    function openPath(path) {
        const target = resolvePath(path, linkingConfig);
        if (target === null) {
            navigation.navigate('Notices');
        } else if (target.isTab) {
            navigation.navigate('Home', { screen: target.name, params: target.params }, { pop: true });
        } else if (!isPathFocused(path)) {
            // `navigate` would reuse a focused screen of the same name, along with its state for another record.
            navigation.dispatch(StackActions.push(target.name, target.params));
        }
    }

    function openNotice({ noticeId, path }) {
        markRead.mutate(noticeId);
        openPath(path);
    }

    return { isPathFocused, openNotice, markRead: markRead.mutate };
}
