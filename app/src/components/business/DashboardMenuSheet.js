import { useNavigation } from '@react-navigation/native';
import { ActionSheet } from '../common/ActionSheet';

export const DashboardMenuSheet = ({ dashboard: { groupId, groupName, threadId }, isOpen, onClose }) => {
    const navigation = useNavigation();
    const actions = [
        {
            icon: 'chatbubbles-outline',
            title: 'Group chat',
            onPress: () => navigation.navigate('Thread', { threadId }),
        },
        {
            icon: 'calendar-outline',
            title: 'Events',
            description: 'Plan classes and check customers in',
            onPress: () => navigation.navigate('GroupEvents', { groupId }),
        },
        {
            icon: 'people-outline',
            title: 'Group page',
            onPress: () => navigation.navigate('Group', { groupId }, { pop: true }),
        },
    ];
    return <ActionSheet title={groupName} actions={actions} isOpen={isOpen} onClose={onClose} />;
};
