import { focusManager, useQueryClient } from '@tanstack/react-query';
import { randomUUID } from 'expo-crypto';
import { createContext, useContext, useEffect, useState } from 'react';
import { api } from '../services/api';
import { ChatEngine } from '../services/chat/ChatEngine';
import { chatQueries, createChatApi } from '../services/chatService';
import { uploadFile } from '../services/fileService';
import { getQueryKey, invalidatePaths } from '../services/queryCache';
import { memberStorage } from '../services/storage';
import { useLiveSocket } from './LiveSocketContext';
import { useMe } from './MeContext';
import { usePlatform } from './PlatformContext';

const ChatContext = createContext(null);

const createEngine = ({ userId, socket, platform }) =>
    new ChatEngine({
        userId,
        socket,
        api: createChatApi(api),
        storage: memberStorage,
        fileStore: platform.outboxFileStore,
        uploadFile: (file, onProgress) => uploadFile(platform, { file, purpose: 'attachment', onProgress }),
        clock: { getNow: () => new Date() },
        createId: randomUUID,
        reportError: (error) => platform.crashReporter.reportError(error),
    });

/** A thread's pins, members, files and search results are ordinary queries, outside the engine. */
function connectToQueryCache(socket, queryClient) {
    const invalidateThread = (threadId) => invalidatePaths(queryClient, [`/threads/${threadId}`]);
    const wasPinned = ({ id, threadId }) =>
        queryClient.getQueryData(getQueryKey(chatQueries.pins(threadId)))?.items.some((pin) => pin.id === id);
    return [
        socket.subscribe('thread.changed', ({ threadId }) => invalidateThread(threadId)),
        socket.subscribe('message.changed', ({ message }) => {
            if (message.deletedAt || message.pinnedAt || wasPinned(message)) {
                invalidateThread(message.threadId);
            }
        }),
    ];
}

export const ChatProvider = ({ children }) => {
    const { id: userId } = useMe();
    const socket = useLiveSocket();
    const platform = usePlatform();
    const queryClient = useQueryClient();
    const [engine] = useState(() => createEngine({ userId, socket, platform }));

    useEffect(() => {
        const unsubscribers = [
            ...connectToQueryCache(socket, queryClient),
            focusManager.subscribe((isFocused) => (isFocused ? engine.catchUp() : engine.saveCache())),
        ];
        engine.start();
        return () => {
            unsubscribers.forEach((unsubscribe) => unsubscribe());
            engine.stop();
        };
    }, [engine, queryClient, socket]);

    return <ChatContext value={engine}>{children}</ChatContext>;
};

export const useChatEngine = () => useContext(ChatContext);
