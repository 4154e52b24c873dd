import { findLinkedInviteCode } from '@sevenish/core/invites/codes';
import * as Linking from 'expo-linking';
import { useEffect, useEffectEvent } from 'react';
import { usePendingLink } from '../contexts/PendingLinkContext';
import { findMemberPath } from './linking';

/** Stores each link to a member's screen that arrives before sign-in and setup are complete. */
export const PendingLinkRecorder = () => {
    const { isLaunchUrlHandled, setPendingInviteCode, setPendingPath } = usePendingLink();

    const recordUrl = useEffectEvent((url) => {
        const inviteCode = findLinkedInviteCode(url);
        const path = findMemberPath(url);
        if (inviteCode) {
            setPendingInviteCode(inviteCode);
        } else if (path) {
            setPendingPath(path);
        }
    });

    useEffect(() => {
        if (!isLaunchUrlHandled) {
            Linking.getInitialURL().then((url) => recordUrl(url ?? ''));
        }
    }, [isLaunchUrlHandled]);

    useEffect(() => {
        const subscription = Linking.addEventListener('url', ({ url }) => recordUrl(url));
        return () => subscription.remove();
    }, []);

    return null;
};
