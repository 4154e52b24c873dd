import { useLinkTo } from '@react-navigation/native';
import { useEffect, useEffectEvent } from 'react';
import { usePendingLink } from '../contexts/PendingLinkContext';

/** Opens what PendingLinkRecorder stored. The invite screen clears the code once the server has answered. */
export const PendingLinkOpener = () => {
    const { pendingInviteCode, pendingPath, setPendingPath } = usePendingLink();
    const linkTo = useLinkTo();
    const openPath = useEffectEvent((path) => linkTo(path));

    useEffect(() => {
        if (pendingPath) {
            setPendingPath(null);
            openPath(pendingPath);
        }
    }, [pendingPath, setPendingPath]);

    useEffect(() => {
        if (pendingInviteCode) {
            openPath(`/app/invites/${pendingInviteCode}`);
        }
    }, [pendingInviteCode]);

    return null;
};
