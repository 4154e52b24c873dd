import { useQueryClient } from '@tanstack/react-query';
import { useEffect, useEffectEvent, useRef } from 'react';
import { AppState } from 'react-native';
import { useLiveSocket } from '../../contexts/LiveSocketContext';
import { usePlatform } from '../../contexts/PlatformContext';
import { useNoticeNavigation } from '../../hooks/notices/useNoticeNavigation';
import { usePushRegistration } from '../../hooks/notices/usePushRegistration';
import { NOTICES_PATH } from '../../services/noticeService';
import { invalidatePaths } from '../../services/queryCache';

/** Displays the notices that arrive by socket or by push, and opens the ones that the member taps. */
export const NoticeListener = () => {
    const { localNotifications, pushService, crashReporter } = usePlatform();
    const liveSocket = useLiveSocket();
    const queryClient = useQueryClient();
    const { isPathFocused, openNotice, markRead } = useNoticeNavigation();
    const receivedNoticeIds = useRef(new Set());
    usePushRegistration();

    async function displayIfPermitted(notification) {
        if ((await localNotifications.getPermission()) === 'granted') {
            await localNotifications.displayNotification(notification);
        }
    }

    const handleNotification = useEffectEvent((notification) => {
        // A running app receives each notice twice: by socket and by push.
        if (receivedNoticeIds.current.has(notification.noticeId)) {
            return;
        }
        receivedNoticeIds.current.add(notification.noticeId);
        const isOnScreen = AppState.currentState === 'active' && isPathFocused(notification.path);
        if (!isOnScreen) {
            invalidatePaths(queryClient, [NOTICES_PATH]);
            displayIfPermitted(notification).catch(crashReporter.reportError);
        } else if (notification.category !== 'messages') {
            // A message notice needs no request, as the open thread's read mark withdraws it.
            markRead(notification.noticeId);
        }
    });

    const handleTap = useEffectEvent(openNotice);

    useEffect(() => {
        localNotifications.initialize().catch(crashReporter.reportError);
        const unsubscribeFromTaps = localNotifications.subscribeToTaps((tap) => handleTap(tap));
        return () => {
            unsubscribeFromTaps();
            // The component unmounts on sign-out, after which the member's notices must not stay in the tray.
            localNotifications.dismissNotifications().catch(crashReporter.reportError);
        };
    }, [localNotifications, crashReporter]);

    useEffect(
        () => liveSocket.subscribe('notice.created', (event) => handleNotification(event.notification)),
        [liveSocket],
    );

    useEffect(() => pushService?.onNotification((notification) => handleNotification(notification)), [pushService]);

    return null;
};
