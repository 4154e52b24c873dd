import { useNavigation } from '@react-navigation/native';
import { hasPermission } from '@sevenish/core/groups/permissions';
import { useApiQuery } from '../../../hooks/useApiQuery';
import { groupQueries } from '../../../services/groupService';
import { Button } from '../../common/Button';
import { Footer } from '../../common/Footer';

/** Leads a business owner from an event's check-in list to spending those customers' credit. */
export const EventSpendFooter = ({ event }) => {
    const navigation = useNavigation();
    const isBusinessEvent = event.group?.type === 'business';
    const { data: group } = useApiQuery(groupQueries.group(event.groupId), { enabled: isBusinessEvent });
    if (!isBusinessEvent || !hasPermission(group?.role, 'manageMoney')) {
        return null;
    }
    return (
        <Footer>
            <Button
                label="Spend their credit"
                icon="ticket-outline"
                onPress={() => navigation.navigate('EventSpend', { groupId: group.id, eventId: event.id })}
            />
        </Footer>
    );
};
