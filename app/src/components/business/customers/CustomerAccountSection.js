import { useNavigation } from '@react-navigation/native';
import { useApiMutation } from '../../../hooks/useApiMutation';
import { useApiQuery } from '../../../hooks/useApiQuery';
import { businessQueries, setCustomerListing } from '../../../services/businessService';
import { Column } from '../../common/Column';
import { Section } from '../../common/Section';
import { SettingsRow } from '../../common/SettingsRow';
import { SwitchRow } from '../../common/SwitchRow';

export const CustomerAccountSection = ({ groupId }) => {
    const navigation = useNavigation();
    const { data: privacy } = useApiQuery(businessQueries.privacy(groupId));
    const listing = useApiMutation((isListed) => setCustomerListing(groupId, isListed), {
        invalidates: [`/groups/${groupId}`],
    });
    return (
        <Section title="Your account here">
            <Column gap={0}>
                <SettingsRow
                    icon="wallet-outline"
                    title="Payments"
                    description="Requests, receipts and credit"
                    onPress={() => navigation.navigate('MyPayments')}
                />
                <SwitchRow
                    icon="eye-outline"
                    title="Show me to other customers"
                    description="When this is off, they see you only if you post in the chat."
                    value={listing.isPending ? listing.variables : privacy?.isListed}
                    disabled={!privacy || listing.isPending}
                    onChange={listing.mutate}
                />
            </Column>
        </Section>
    );
};
