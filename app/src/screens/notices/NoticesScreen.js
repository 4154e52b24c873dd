import { useState } from 'react';
import { EmptyState } from '../../components/common/EmptyState';
import { QueryList } from '../../components/common/QueryList';
import { Screen } from '../../components/common/Screen';
import { Tabs } from '../../components/common/Tabs';
import { NoticeCard } from '../../components/notices/NoticeCard';
import { PermissionBanner } from '../../components/notices/PermissionBanner';
import { useNoticeNavigation } from '../../hooks/notices/useNoticeNavigation';
import { useApiList } from '../../hooks/useApiList';
import { useApiMutation } from '../../hooks/useApiMutation';
import { useApiQuery } from '../../hooks/useApiQuery';
import { markAllNoticesRead, noticeQueries, NOTICES_PATH } from '../../services/noticeService';

const EMPTY_STATES = {
    all: {
        icon: 'notifications-outline',
        title: 'No notices yet',
        message: 'Send a bond request or join a group. Answers, invites and changes of plan land here.',
    },
    unread: {
        icon: 'checkmark-done-outline',
        title: "You're all caught up",
    },
};

export const NoticesScreen = ({ navigation }) => {
    const [status, setStatus] = useState('all');
    const noticesQuery = useApiList(noticeQueries.list(status));
    const unreadCount = useApiQuery(noticeQueries.unreadCount).data?.count;
    const markAllRead = useApiMutation(markAllNoticesRead, { invalidates: [NOTICES_PATH] });
    const { openNotice } = useNoticeNavigation();

    const actions = [
        {
            icon: 'checkmark-done',
            label: 'Mark all as read',
            disabled: !unreadCount,
            isBusy: markAllRead.isPending,
            onPress: () => markAllRead.mutate(),
        },
        {
            icon: 'settings-outline',
            label: 'Notification settings',
            onPress: () => navigation.navigate('NoticeSettings'),
        },
    ];
    const emptyActions = {
        all: {
            label: 'Find people',
            icon: 'compass-outline',
            onPress: () => navigation.popTo('Home', { screen: 'Discover' }),
        },
        unread: { label: 'Show all notices', variant: 'tinted', onPress: () => setStatus('all') },
    };
    const tabs = [
        { value: 'all', label: 'All' },
        { value: 'unread', label: 'Unread', count: unreadCount },
    ];

    return (
        <Screen title="Notices" actions={actions}>
            <Tabs tabs={tabs} value={status} onChange={setStatus} />
            <PermissionBanner />
            <QueryList
                key={status}
                query={noticesQuery}
                renderItem={(notice) => (
                    <NoticeCard
                        notice={notice}
                        onPress={() => openNotice({ noticeId: notice.id, path: notice.path })}
                    />
                )}
                empty={<EmptyState {...EMPTY_STATES[status]} action={emptyActions[status]} />}
            />
        </Screen>
    );
};
