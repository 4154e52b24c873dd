export const bondNoticeKinds = {
    'bond.requested': {
        category: 'bonds',
        icon: 'person-add',
        isDigested: true,
        getText: ({ actorName }) => `${actorName} sent you a bond request`,
        getPath: () => 'bonds',
    },
    'bond.accepted': {
        category: 'bonds',
        icon: 'people',
        getText: ({ actorName }) => `${actorName} accepted your bond request. Say hello!`,
        getPath: ({ threadId }) => `threads/${threadId}`,
    },
};
