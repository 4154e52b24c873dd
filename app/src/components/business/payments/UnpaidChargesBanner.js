import { useNavigation } from '@react-navigation/native';
import { formatMoney } from '@sevenish/core/business/money';
import { useApiList } from '../../../hooks/useApiList';
import { paymentQueries } from '../../../services/paymentService';
import { Banner } from '../../common/Banner';

const describeCharges = ([charge, ...otherCharges]) =>
    otherCharges.length > 0
        ? `${otherCharges.length + 1} requests to pay`
        : `${formatMoney(charge.amountMinor, charge.currency)} to pay: ${charge.description}`;

/** Shows a customer, on a business group's page, what they have been asked to pay there. */
export const UnpaidChargesBanner = ({ group }) => {
    const navigation = useNavigation();
    const query = useApiList(paymentQueries.ownCharges(true), { enabled: group.role === 'customer' });
    const charges = query.data?.items.filter(({ groupId, status }) => groupId === group.id && status === 'requested');
    return charges?.length > 0 ? (
        <Banner
            icon="card-outline"
            color="caution"
            message={describeCharges(charges)}
            action={{ label: 'View', onPress: () => navigation.navigate('MyPayments') }}
        />
    ) : null;
};
