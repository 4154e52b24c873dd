import { deferComponent } from '../deferComponent';

export const safetyNavigation = {
    memberRoutes: [
        { name: 'Safety', path: 'safety', component: deferComponent('SafetyScreen') },
        { name: 'PastContacts', path: 'safety/past-contacts', component: deferComponent('PastContactsScreen') },
        {
            name: 'Report',
            path: 'report/:targetKind(user|message|group|event|document)/:targetId',
            component: deferComponent('ReportScreen'),
        },
        { name: 'Moderation', path: 'moderation', component: deferComponent('ModerationScreen') },
        { name: 'ReviewReport', path: 'moderation/reports/:reportId', component: deferComponent('ReviewReportScreen') },
        {
            name: 'ReportConversation',
            path: 'moderation/reports/:reportId/conversation',
            component: deferComponent('ReportConversationScreen'),
        },
    ],
    slots: {
        'profile.rows': [deferComponent('SafetyRow'), deferComponent('ModerationRow')],
        'thread.top': [deferComponent('FirstMeetingTip')],
        'event.sections': [deferComponent('MeetingSafetySection')],
    },
};
