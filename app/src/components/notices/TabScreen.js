import { useNavigation } from '@react-navigation/native';
import { useApiQuery } from '../../hooks/useApiQuery';
import { noticeQueries } from '../../services/noticeService';
import { Screen } from '../common/Screen';

/** The Screen of a home tab. It has no Back button, and the bell follows its own `actions`. */
export const TabScreen = ({ leadingActions = [], actions = [], ...props }) => {
    const navigation = useNavigation();
    const unreadCountQuery = useApiQuery(noticeQueries.unreadCount);
    const bellAction = {
        icon: 'notifications-outline',
        label: 'Notices',
        count: unreadCountQuery.data?.count,
        onPress: () => navigation.navigate('Notices'),
    };
    return <Screen leadingActions={leadingActions} actions={[...actions, bellAction]} {...props} />;
};
