import { NoticeListener } from '../../components/notices/NoticeListener';
import { deferComponent } from '../deferComponent';

export const noticeNavigation = {
    memberRoutes: [
        { name: 'Notices', path: 'notices', component: deferComponent('NoticesScreen') },
        { name: 'NoticeSettings', path: 'settings/notices', component: deferComponent('NoticeSettingsScreen') },
    ],
    companions: [NoticeListener],
    slots: { 'settings.rows': [deferComponent('NoticeSettingsRow')] },
};
