import { NoticeListener } from '../../components/notices/NoticeListener';
import { NoticeSettingsRow } from '../../components/notices/NoticeSettingsRow';
import { NoticeSettingsScreen } from '../../screens/notices/NoticeSettingsScreen';
import { NoticesScreen } from '../../screens/notices/NoticesScreen';

export const noticeNavigation = {
    memberRoutes: [
        { name: 'Notices', path: 'notices', component: NoticesScreen },
        { name: 'NoticeSettings', path: 'settings/notices', component: NoticeSettingsScreen },
    ],
    companions: [NoticeListener],
    slots: { 'settings.rows': [NoticeSettingsRow] },
};
