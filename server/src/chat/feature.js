import { attachmentPurpose } from './attachments.js';
import { registerHistoryRoutes } from './historyRoutes.js';
import { chatHooks } from './hooks.js';
import { chatBusTopics, createThreadChannels } from './live/channels.js';
import { MessageWriter } from './live/MessageWriter.js';
import { chatSocketEvents } from './live/socketEvents.js';
import { enqueueMissedMessageProcessing, processNewMessages } from './messageProcessing.js';
import { registerMessageRoutes } from './messageRoutes.js';
import { chatNoticeKinds } from './noticeKinds.js';
import { deleteExpiredRevisions } from './revisions.js';
import { registerThreadRoutes } from './threadRoutes.js';

export const chatFeature = {
    routes: [registerThreadRoutes, registerHistoryRoutes, registerMessageRoutes],
    services: { threadChannels: createThreadChannels, messageWriter: (context) => new MessageWriter(context) },
    socketEvents: chatSocketEvents,
    busTopics: chatBusTopics,
    hooks: chatHooks,
    filePurposes: { attachment: attachmentPurpose },
    noticeKinds: chatNoticeKinds,
    jobs: {
        processNewMessages: { run: processNewMessages },
        enqueueMissedMessageProcessing: { run: enqueueMissedMessageProcessing, cron: '*/10 * * * *' },
        deleteExpiredRevisions: { run: deleteExpiredRevisions, cron: '40 * * * *' },
    },
};
