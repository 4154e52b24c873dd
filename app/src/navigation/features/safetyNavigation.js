import { FirstMeetingTip } from '../../components/safety/FirstMeetingTip';
import { MeetingSafetySection } from '../../components/safety/MeetingSafetySection';
import { ModerationRow } from '../../components/safety/moderation/ModerationRow';
import { SafetyRow } from '../../components/safety/SafetyRow';
import { ModerationScreen } from '../../screens/safety/ModerationScreen';
import { PastContactsScreen } from '../../screens/safety/PastContactsScreen';
import { ReportConversationScreen } from '../../screens/safety/ReportConversationScreen';
import { ReportScreen } from '../../screens/safety/ReportScreen';
import { ReviewReportScreen } from '../../screens/safety/ReviewReportScreen';
import { SafetyScreen } from '../../screens/safety/SafetyScreen';

export const safetyNavigation = {
    memberRoutes: [
        { name: 'Safety', path: 'safety', component: SafetyScreen },
        { name: 'PastContacts', path: 'safety/past-contacts', component: PastContactsScreen },
        {
            name: 'Report',
            path: 'report/:targetKind(user|message|group|event|document)/:targetId',
            component: ReportScreen,
        },
        { name: 'Moderation', path: 'moderation', component: ModerationScreen },
        { name: 'ReviewReport', path: 'moderation/reports/:reportId', component: ReviewReportScreen },
        {
            name: 'ReportConversation',
            path: 'moderation/reports/:reportId/conversation',
            component: ReportConversationScreen,
        },
    ],
    slots: {
        'profile.rows': [SafetyRow, ModerationRow],
        'thread.top': [FirstMeetingTip],
        'event.sections': [MeetingSafetySection],
    },
};
