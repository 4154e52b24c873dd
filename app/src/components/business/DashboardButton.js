import { useNavigation } from '@react-navigation/native';
import { hasPermission } from '@sevenish/core/groups/permissions';
import { Button } from '../common/Button';

export const DashboardButton = ({ group }) => {
    const navigation = useNavigation();
    if (group.type !== 'business' || !hasPermission(group.role, 'viewDashboard')) {
        return null;
    }
    return (
        <Button
            label="Business dashboard"
            icon="stats-chart"
            variant="tinted"
            onPress={() => navigation.navigate('BusinessDashboard', { groupId: group.id })}
        />
    );
};
