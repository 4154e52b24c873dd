import { ChargeForm } from '../../components/business/payments/ChargeForm';
import { QueryScreen } from '../../components/common/QueryScreen';
import { useApiQuery } from '../../hooks/useApiQuery';
import { businessQueries } from '../../services/businessService';

const TITLE = 'Charge customer';

export const ChargeCustomerScreen = ({ route }) => {
    const { groupId, customerId, customerName = 'Your customer' } = route.params;
    const initialNamesById = customerId ? { [customerId]: customerName } : {};
    return (
        <QueryScreen title={TITLE} query={useApiQuery(businessQueries.dashboard(groupId))}>
            {(dashboard) => <ChargeForm title={TITLE} dashboard={dashboard} initialNamesById={initialNamesById} />}
        </QueryScreen>
    );
};
