const ignoreNotification = () => {};

export const chatFeature = {
    busTopics: { 'chat.changes': ignoreNotification, 'chat.thread': ignoreNotification },
};
