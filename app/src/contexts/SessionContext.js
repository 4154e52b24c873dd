import { useIsRestoring, useQueryClient } from '@tanstack/react-query';
import { createContext, useCallback, useContext, useEffect, useMemo, useState } from 'react';
import { accountQueries, revokeSession } from '../services/accountService';
import { setApiToken, subscribeToSessionExpiry } from '../services/api';
import { clearQueryCache, getQueryKey } from '../services/queryCache';
import { memberStorage } from '../services/storage';
import { usePlatform } from './PlatformContext';

const SessionContext = createContext(null);

/** An expired session keeps the stored outbox and drafts, so they are cleared if someone else signs in. */
async function claimMemberStorage(userId) {
    if ((await memberStorage.load('ownerId')) !== userId) {
        await memberStorage.clear();
        await memberStorage.save('ownerId', userId);
    }
}

export const SessionProvider = ({ children }) => {
    const { tokenStore } = usePlatform();
    const queryClient = useQueryClient();
    const isRestoringCache = useIsRestoring();
    // Undefined until the token store has been read; null when signed out.
    const [token, setToken] = useState(undefined);

    const applyToken = useCallback((nextToken) => {
        setApiToken(nextToken);
        setToken(nextToken);
    }, []);

    const endSession = useCallback(async () => {
        applyToken(null);
        await Promise.all([tokenStore.clear(), clearQueryCache(queryClient)]);
    }, [applyToken, queryClient, tokenStore]);

    useEffect(() => {
        tokenStore.load().then(applyToken, () => applyToken(null));
    }, [applyToken, tokenStore]);

    useEffect(() => subscribeToSessionExpiry(endSession), [endSession]);

    const session = useMemo(() => {
        const forgetMember = async () => {
            await endSession();
            await memberStorage.clear();
        };
        return {
            token,
            forgetMember,
            async startSession(signInResult) {
                await claimMemberStorage(signInResult.user.id);
                await tokenStore.save(signInResult.token);
                queryClient.clear();
                queryClient.setQueryData(getQueryKey(accountQueries.me), signInResult.user);
                applyToken(signInResult.token);
            },
            async signOut() {
                await revokeSession();
                await forgetMember();
            },
        };
    }, [applyToken, endSession, queryClient, token, tokenStore]);

    const isReady = token !== undefined && !isRestoringCache;
    return <SessionContext value={session}>{isReady ? children : null}</SessionContext>;
};

/** Returns `{ token, startSession, signOut, forgetMember }`. `forgetMember` signs out without calling the server. */
export const useSession = () => useContext(SessionContext);
