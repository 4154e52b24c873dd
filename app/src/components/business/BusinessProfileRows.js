import { useNavigation } from '@react-navigation/native';
import { formatCount } from '@sevenish/core/common/text';
import { useMe } from '../../contexts/MeContext';
import { useApiList } from '../../hooks/useApiList';
import { paymentQueries } from '../../services/paymentService';
import { SettingsRow } from '../common/SettingsRow';

export const BusinessProfileRows = () => {
    const me = useMe();
    const navigation = useNavigation();
    const unpaidCount = useApiList(paymentQueries.ownCharges(true)).data?.items.length;
    return (
        <>
            <SettingsRow
                icon="wallet-outline"
                title="Payments"
                description={
                    unpaidCount ? `${formatCount(unpaidCount, 'request')} to pay` : 'Requests, receipts and credit'
                }
                onPress={() => navigation.navigate('MyPayments')}
            />
            {me.isMinor ? null : (
                <SettingsRow
                    icon="briefcase-outline"
                    title="Business"
                    description={
                        me.isBusiness ? 'Your dashboards and payout method' : 'Coach or teach? Set up a business'
                    }
                    onPress={() => navigation.navigate('BusinessSetup')}
                />
            )}
        </>
    );
};
