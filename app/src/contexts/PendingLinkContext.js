import { createContext, useContext, useMemo, useState } from 'react';
import { useStoredState } from '../hooks/useStoredState';
import { deviceStorage } from '../services/storage';

const PendingLinkContext = createContext(null);

/** Holds the invite code or path that was opened before sign-in and setup. Both survive a restart. */
export const PendingLinkProvider = ({ children }) => {
    const [pendingInviteCode, setPendingInviteCode] = useStoredState('pendingInviteCode', null, deviceStorage);
    const [pendingPath, setPendingPath] = useStoredState('pendingPath', null, deviceStorage);
    // Phones report the launch URL for the life of the process, but only the first stack may act on it.
    const [isLaunchUrlHandled, setIsLaunchUrlHandled] = useState(false);

    const value = useMemo(
        () => ({
            pendingInviteCode,
            setPendingInviteCode,
            pendingPath,
            setPendingPath,
            isLaunchUrlHandled,
            markLaunchUrlHandled: () => setIsLaunchUrlHandled(true),
        }),
        [pendingInviteCode, setPendingInviteCode, pendingPath, setPendingPath, isLaunchUrlHandled],
    );
    return <PendingLinkContext value={value}>{children}</PendingLinkContext>;
};

export const usePendingLink = () => useContext(PendingLinkContext);
